import { Component, computed, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Answer, RowQuestion } from '#shared/imports/import';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { TextPipe } from '../language/pipes';
import { answerNames, rowTexts } from './row-texts';

/** The listing that a row may be, or whose later edit it would undo, and the owner's answer. */
@Component({
  selector: 'kv-import-question',
  imports: [RouterLink, TextPipe],
  host: { class: 'card waiting' },
  styles: ':host { gap: 6px; padding: 12px; }',
  template: `
    @let asked = question();
    @if (asked.kind === 'same_listing') {
      <b class="small">{{ t().isItThis }}</b>
      <a class="link truncate" [routerLink]="screens.submission(asked.listingId)">{{
        asked.listing.title || t().untitled
      }}</a>
      <p class="small user-text">{{ summary() }}</p>
    }
    @if (isOpen()) {
      <div class="cluster">
        @for (choice of answerNames[asked.kind]; track choice.answer) {
          <button
            class="pill"
            [attr.aria-pressed]="asked.answer === choice.answer"
            [disabled]="disabled()"
            (click)="answered.emit(choice.answer)"
          >
            {{ choice.one | text }}
          </button>
        }
      </div>
    }
    <ng-content />
  `,
})
export class ImportQuestion {
  private readonly language = injectLanguage();
  readonly question = input.required<RowQuestion>();
  readonly isOpen = input(true);
  readonly disabled = input.required<boolean>();
  readonly answered = output<Answer>();
  protected readonly t = injectTexts(rowTexts);
  protected readonly answerNames = answerNames;
  protected readonly screens = screens;

  protected readonly summary = computed(() => {
    const { listing } = this.question();
    return [listingSummary({ ...EMPTY_FACTS, ...listing }, this.language()), listing.address]
      .filter(Boolean)
      .join(' · ');
  });
}
