import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { cloudUploadOutline } from 'ionicons/icons';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { Downloads } from '../../services/api/downloads';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { CurrentImport } from './current-import';
import { importTexts } from './import-texts';

@Component({
  selector: 'kv-import-intro',
  imports: [IonIcon, RouterLink],
  host: { class: 'stack' },
  styleUrl: './import-intro.scss',
  template: `
    <section class="card drop">
      <ion-icon aria-hidden="true" [icon]="uploadIcon" />
      <h2>{{ t().introTitle }}</h2>
      <p class="muted">{{ t().introText }}</p>
      <button class="btn primary" [disabled]="current.disabled()" (click)="current.chooseFile()">
        {{ t().chooseFile }}
      </button>
      <span class="muted small wide-only">{{ t().orDrop }}</span>
    </section>
    <section class="card">
      <h2>{{ t().feedTitle }}</h2>
      <p class="muted">{{ t().feedText }}</p>
      <a class="btn" routerLink="/feeds">{{ t().connectFeed }}</a>
    </section>
    <ol class="card">
      <li>
        <b>{{ t().stepPreview }}</b><span class="muted">{{ t().stepPreviewText }}</span>
      </li>
      <li>
        <b>{{ t().stepPhotos }}</b><span class="muted">{{ t().stepPhotosText }}</span>
      </li>
      <li>
        <b>{{ t().stepSubmit }}</b><span class="muted">{{ t().stepSubmitText }}</span>
      </li>
    </ol>
    <button class="btn plain" [disabled]="saving.disabled()" (click)="saveTemplate()">{{ t().template }}</button>
  `,
})
export class ImportIntro {
  private readonly downloads = inject(Downloads);
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);
  protected readonly saving = injectWrite();
  protected readonly uploadIcon = cloudUploadOutline;

  protected saveTemplate(): void {
    void this.saving.run(() => this.downloads.download(cabinetApi.template, {}), { retry: () => this.saveTemplate() });
  }
}
