import { Component, computed, inject, input, signal } from '@angular/core';
import type { Conversation } from '#shared/conversations/conversation';
import { conversationsApi } from '#shared/conversations/conversations-api';
import { Answers, ASKED_FACTS, type AskedFact } from '#shared/conversations/fact-questions';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels, factUnits } from '#shared/listings/fact-texts';
import { listingsApi } from '#shared/listings/listings-api';
import { Dialogs } from '../../services/overlays/dialogs';
import { ChipsField } from '../../shared/forms/chips-field';
import { createForm, type Field } from '../../shared/forms/form';
import { NumberField } from '../../shared/forms/number-field';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CHOICES } from '../../shared/listings/fact-controls';
import { OpenConversation } from './open-conversation';

const texts = {
  missing: { en: 'Your listing does not say', ru: 'Этого нет в объявлении' },
  addTitle: { en: 'Save the next seeker from asking', ru: 'Чтобы об этом больше не спрашивали' },
  answer: { en: 'Answer', ru: 'Ответить' },
  change: { en: 'Change', ru: 'Изменить' },
  send: { en: 'Send the answer', ru: 'Отправить ответ' },
  add: { en: 'Add to the listing', ru: 'Добавить в объявление' },
  review: {
    en: 'Like any edit, it goes to a curator, and the listing is out of search until they approve it. Your conversations go on.',
    ru: 'Как и любую правку, её проверит куратор, а до тех пор объявления не будет в поиске. Переписка продолжится.',
  },
  added: { en: 'The edit is sent for review', ru: 'Правка отправлена на проверку' },
};

const BLANK = Object.fromEntries(ASKED_FACTS.map((name) => [name, null])) as Required<Answers>;

const givenIn = (answers: Answers): AskedFact[] => ASKED_FACTS.filter((name) => (answers[name] ?? null) !== null);
const only = (answers: Answers, names: AskedFact[]): Answers =>
  Object.fromEntries(names.map((name) => [name, answers[name]]));

/** For the owner: answers what was asked in one tap, and offers each answer as an edit. */
@Component({
  selector: 'kv-asked-facts',
  imports: [ChipsField, NumberField, Sheet],
  templateUrl: './asked-facts.html',
  styles:
    ':host { display: contents; } .card { gap: 6px; } h2 { color: var(--kv-muted); font-size: 0.8125rem; font-weight: 600; }',
})
export class AskedFacts {
  readonly conversation = input.required<Conversation>();

  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  private readonly form = createForm(Answers, BLANK);

  protected readonly room = inject(OpenConversation);
  protected readonly t = injectTexts(texts);
  protected readonly isOpen = signal(false);
  protected readonly names = computed(() => ASKED_FACTS.filter((name) => name in this.conversation().questions));
  protected readonly answered = computed(() => givenIn(this.conversation().questions));
  protected readonly waiting = computed(() =>
    this.names()
      .filter((name) => !this.answered().includes(name))
      .map((name) => factLabels[name][this.language()])
      .join(' · '),
  );
  protected readonly cannotSend = computed(
    () => this.room.writes.disabled() || givenIn(this.form.value()).length === 0,
  );
  protected readonly fields = computed(() =>
    this.names().map((name) => ({
      name,
      label: factLabels[name][this.language()],
      unit: factUnits[name]?.[this.language()],
      options: CHOICES[name],
      choice: this.form.fields[name],
      number: this.form.fields[name] as Field<number | null>,
    })),
  );

  protected inWords(answers: Answers, names: AskedFact[]): string[] {
    const language = this.language();
    return names.map((name) => `${factLabels[name][language]}: ${formatFact(name, answers, language)}`);
  }

  protected open(): void {
    if (!this.form.dirty()) this.form.reset({ ...BLANK, ...this.conversation().questions });
    this.isOpen.set(true);
  }

  /** What was answered before is said again only if nothing else is. */
  protected async send(): Promise<void> {
    const typed = this.form.validate();
    if (!typed) return;
    const changed = givenIn(this.form.touchedOf(typed));
    const names = changed.length > 0 ? changed : givenIn(typed);
    const body = { text: this.inWords(typed, names).join('\n'), answers: only(typed, names) };
    const isSent = await this.room.writes.change(
      (api) => api.call(conversationsApi.sendMessage, { params: this.room.params(), body }),
      { retry: () => this.send() },
    );
    if (isSent) this.close();
  }

  protected async addTyped(): Promise<void> {
    const typed = this.form.validate();
    if (typed && (await this.addToListing(typed))) this.close();
  }

  protected async addToListing(answers: Answers): Promise<boolean> {
    const [{ add, review, added }, names] = [this.t(), givenIn(answers)];
    const message = `${this.inWords(answers, names).join('\n')}\n\n${review}`;
    if (!(await this.dialogs.confirm({ title: `${add}?`, message, confirm: add }))) return false;
    const request = { params: { id: this.conversation().listingId }, body: only(answers, names) };
    return this.room.writes.change((api) => api.call(listingsApi.change, request), { done: added });
  }

  private close(): void {
    this.form.reset(BLANK);
    this.isOpen.set(false);
  }
}
