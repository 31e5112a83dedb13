import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Answer, RowQuestion } from '#shared/imports/import';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { TextPipe } from '../../shared/language/pipes';
import { answerNames, attentionTexts } from './attention-texts';
import { CurrentImport } from './current-import';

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
    @if (current.value()?.state === 'preview') {
      <div class="cluster">
        @for (choice of answerNames[asked.kind]; track choice.answer) {
          <button
            class="pill"
            [attr.aria-pressed]="asked.answer === choice.answer"
            [disabled]="current.disabled()"
            (click)="answer(choice.answer)"
          >
            {{ choice.one | text }}
          </button>
        }
      </div>
    } @else if (!asked.answer) {
      <p class="small">{{ t().answerNextTime }}</p>
    }
  `,
})
export class ImportQuestion {
  private readonly language = injectLanguage();
  readonly question = input.required<RowQuestion>();
  readonly index = input.required<number>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(attentionTexts);
  protected readonly answerNames = answerNames;
  protected readonly screens = screens;

  protected readonly summary = computed(() => {
    const { listing } = this.question();
    return [listingSummary({ ...EMPTY_FACTS, ...listing }, this.language()), listing.address]
      .filter(Boolean)
      .join(' · ');
  });

  protected answer(answer: Answer): void {
    void this.current.changeOptions({ answers: { ...this.current.options().answers, [this.index()]: answer } });
  }
}
