import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Duplicate, Flag } from '#shared/desk/flags';
import { factLabels } from '#shared/listings/fact-texts';
import type { Listing } from '#shared/listings/listing';
import { statusNames } from '#shared/listings/listing-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { NumberPipe, PricePerM2Pipe, TextPipe } from '../../../shared/language/pipes';
import { reviewTexts } from './review-texts';

@Component({
  selector: 'kv-review-flags',
  templateUrl: './review-flags.html',
  styles: `
    ul {
      margin: 0;
      padding: 0;
      list-style: none;
    }
    a {
      display: inline-block;
      margin-block: -12px;
      padding-block: 12px;
    }
    p {
      margin: 0;
      overflow-wrap: anywhere;
    }
  `,
  imports: [RouterLink, NumberPipe, PricePerM2Pipe, TextPipe],
})
export class ReviewFlags {
  readonly flags = input.required<Flag[]>();
  readonly listing = input.required<Listing>();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly labels = factLabels;
  protected readonly statusNames = statusNames;

  protected reasonsOf({ reasons, distanceM, isSameOwner }: Duplicate): string {
    const t = this.t();
    const worded = reasons.map((reason) => (reason === 'place' ? t.samePlace(distanceM ?? 0) : t[reason]));
    return [...worded, isSameOwner ? t.sameOwner : t.otherOwner].join(' · ');
  }
}
