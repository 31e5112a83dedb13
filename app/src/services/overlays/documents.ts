import { inject, Injectable, Injector } from '@angular/core';
import { ModalController } from '@ionic/angular/modal-controller';
import { switchMap, type Observable } from 'rxjs';
import type { Endpoint, Sent } from '#shared/http/endpoint';
import { canDraw, DocumentPages } from '../../shared/documents/document-pages';
import { DocumentViewer, type ViewedDocument } from '../../shared/documents/document-viewer';
import { Api } from '../api/api';
import { Downloads } from '../api/downloads';

/** Shows a PDF or an image on the whole screen. Any other kind of document is handed over as a download. */
@Injectable({ providedIn: 'root' })
export class Documents {
  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly injector = Injector.create({ providers: [ModalController], parent: inject(Injector) });

  open<E extends Endpoint>(endpoint: E, request: Sent<E>, facts: ViewedDocument['facts'] = []): Observable<true> {
    return this.api
      .file(endpoint, request)
      .pipe(switchMap((file) => (canDraw(file) ? this.show(file, facts) : this.downloads.save(file))));
  }

  private async show(file: File, facts: ViewedDocument['facts']): Promise<true> {
    const document: ViewedDocument = {
      name: file.name,
      pages: new DocumentPages(file),
      facts,
      download: () => void this.downloads.save(file),
      close: () => void viewer.dismiss(),
    };
    const viewer = await this.injector.get(ModalController).create({
      component: DocumentViewer,
      componentProps: { document },
      htmlAttributes: { 'aria-label': file.name },
    });
    viewer.style.cssText += '--width: 100%; --height: 100%; --border-radius: 0';
    void viewer.onDidDismiss().then(() => document.pages.close());
    await viewer.present();
    viewer.querySelector<HTMLElement>('.reading')?.focus();
    return true;
  }
}
