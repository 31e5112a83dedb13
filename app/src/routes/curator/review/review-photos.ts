import { Component, input } from '@angular/core';
import { Photo } from '../../../shared/photos/photo';

/** Thumbnails, to take in a set of photos at a glance. */
@Component({
  selector: 'kv-review-photos',
  template: `
    @for (id of photoIds(); track id) {
      <kv-photo private sizes="64px" [photoId]="id" [alt]="label() + ' ' + ($index + 1)" />
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: 4px;
    }
    kv-photo {
      width: 4rem;
      height: 3rem;
      overflow: hidden;
      border-radius: 0.375rem;
    }
  `,
  imports: [Photo],
})
export class ReviewPhotos {
  readonly photoIds = input.required<readonly string[]>();
  readonly label = input.required<string>();
}
