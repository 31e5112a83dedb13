import { afterNextRender, Component, inject, Injector, input, signal, viewChild, type ElementRef } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { closeOutline, downloadOutline } from 'ionicons/icons';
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

  private readonly injector = inject(Injector);
  private readonly reading = viewChild.required<ElementRef<HTMLElement>>('reading');
  private readonly sheets = viewChild.required<ElementRef<HTMLElement>>('sheets');
  protected readonly t = injectTexts(texts);
  protected readonly icons = { closeOutline, downloadOutline };
  protected readonly isZoomed = signal(false);

  /** What was under the double tap, or else in the view's top left corner, stays there. */
  protected toggleZoom(tap?: MouseEvent): void {
    const [reading, sheets] = [this.reading().nativeElement, this.sheets().nativeElement];
    const { x, y } = tap ?? reading.getBoundingClientRect();
    const before = sheets.getBoundingClientRect();
    const [across, down] = [Math.max(0, x - before.x), Math.max(0, y - before.y)];
    this.isZoomed.update((isZoomed) => !isZoomed);
    afterNextRender(
      () => {
        const after = sheets.getBoundingClientRect();
        reading.scrollBy(
          after.x - before.x + across * (after.width / before.width - 1),
          after.y - before.y + down * (after.height / before.height - 1),
        );
      },
      { injector: this.injector },
    );
  }
}
