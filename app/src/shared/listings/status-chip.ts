import { Component, input } from '@angular/core';
import { statusNames } from '#shared/listings/listing-texts';
import type { ListingStatus } from '#shared/listings/listing-workflow';
import { TextPipe } from '../language/pipes';

const TONES: Record<ListingStatus, string> = {
  draft: '',
  in_review: 'waiting',
  returned: 'danger',
  published: 'done',
  archived: '',
};

@Component({
  selector: 'kv-status-chip',
  imports: [TextPipe],
  host: { class: 'chip', '[class]': 'tones[status()]' },
  template: '{{ names[status()] | text }}',
})
export class StatusChip {
  readonly status = input.required<ListingStatus>();

  protected readonly names = statusNames;
  protected readonly tones = TONES;
}
