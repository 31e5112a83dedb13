import { Component, computed, input, output } from '@angular/core';
import type { Question } from '#shared/conversations/conversations-api';
import { FACT_QUESTIONS, factsToAsk } from '#shared/conversations/fact-questions';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { injectLanguage, injectTexts } from '../language/current-language';

const texts = {
  label: { en: 'The listing does not say. Ask in one tap', ru: 'Этого нет в объявлении. Спросите одним нажатием' },
};

/** What a listing leaves out, as questions that are ready to send. */
@Component({
  selector: 'kv-fact-questions',
  styles: `
    :host {
      display: contents;
    }
    .stack {
      gap: 8px;
    }
    .pill {
      color: var(--kv-action);
    }
    .pills {
      scrollbar-width: thin;
    }
  `,
  template: `
    @if (questions().length) {
      <div class="stack" role="group" [attr.aria-label]="t().label">
        @if (!isCompact()) {
          <p class="small muted" aria-hidden="true">{{ t().label }}</p>
        }
        <div [class]="isCompact() ? 'pills' : 'cluster'">
          @for (question of questions(); track question.fact) {
            <button type="button" class="pill" [disabled]="disabled()" (click)="picked.emit(question)">
              {{ question.text }}
            </button>
          }
        </div>
      </div>
    }
  `,
})
export class FactQuestions {
  readonly facts = input.required<ListingFacts>();
  /** The words that have been sent already. */
  readonly asked = input<readonly string[]>([]);
  readonly most = input(Infinity);
  /** One row that scrolls, under a thread that has begun. */
  readonly isCompact = input(false);
  readonly disabled = input.required<boolean>();
  readonly picked = output<Question>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly questions = computed(() =>
    factsToAsk(this.facts())
      .filter((fact) => !Object.values(FACT_QUESTIONS[fact]).some((words) => this.asked().includes(words)))
      .slice(0, this.most())
      .map((fact) => ({ fact, text: FACT_QUESTIONS[fact][this.language()] })),
  );
}
