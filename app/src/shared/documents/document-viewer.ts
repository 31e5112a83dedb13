import { Component, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { closeOutline, downloadOutline, searchOutline } from 'ionicons/icons';
import type { Texts } from '#shared/language/language';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { LoadMore } from '../states/load-more';
import { Skeleton } from '../states/skeleton';
import type { DocumentPages } from './document-pages';

export interface ViewedDocument {
  name: string;
  pages: DocumentPages;
  /** What the reader is checking the document against. */
  facts: readonly { label: string; value: string }[];
  download: () => void;
  close: () => void;
}

const texts = {
  close: commonTexts.close,
  download: { en: 'Download', ru: 'Скачать' },
  zoom: { en: 'Zoom', ru: 'Увеличить' },
  compare: { en: 'The submission says', ru: 'Указано в заявке' },
  pages: { en: 'Pages', ru: 'Страницы' },
  page: {
    en: (page: number, count: number) => `Page ${page} of ${count}`,
    ru: (page: number, count: number) => `Страница ${page} из ${count}`,
  },
  failed: {
    en: 'This file cannot be shown here. It may be damaged or have a password.',
    ru: 'Не удалось показать файл. Возможно, он повреждён или защищён паролем.',
  },
} as const satisfies Texts;

@Component({
  selector: 'kv-document-viewer',
  templateUrl: './document-viewer.html',
  styleUrl: './document-viewer.scss',
  imports: [IonIcon, LoadMore, Skeleton],
})
export class DocumentViewer {
  readonly document = input.required<ViewedDocument>();

  protected readonly t = injectTexts(texts);
  protected readonly icons = { closeOutline, downloadOutline, searchOutline };
  protected readonly isZoomed = signal(false);
}
