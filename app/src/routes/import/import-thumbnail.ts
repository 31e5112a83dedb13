import { Component, effect, inject, input, signal } from '@angular/core';
import { catchError, EMPTY } from 'rxjs';
import { importsApi } from '#shared/imports/imports-api';
import { Api } from '../../services/api/api';

/** A picture from the import's archive. An `<img>` sends no token, so it is fetched. One that fails leaves its box empty. */
@Component({
  selector: 'kv-import-thumbnail',
  styles: 'img { display: block; width: 100%; height: 100%; object-fit: cover; }',
  template: `
    @if (url(); as src) {
      <img [src]="src" [alt]="alt()" />
    }
  `,
})
export class ImportThumbnail {
  private readonly api = inject(Api);
  readonly importId = input.required<string>();
  readonly key = input.required<string>();
  readonly alt = input.required<string>();
  protected readonly url = signal('');

  constructor() {
    effect((onCleanup) => {
      const reading = this.api
        .file(importsApi.thumbnail, { params: { id: this.importId(), key: this.key() } })
        .pipe(catchError(() => EMPTY))
        .subscribe((file) => this.url.set(URL.createObjectURL(file)));
      onCleanup(() => {
        reading.unsubscribe();
        URL.revokeObjectURL(this.url());
      });
    });
  }
}
