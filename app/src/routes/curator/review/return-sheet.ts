import {
  afterNextRender,
  Component,
  computed,
  effect,
  inject,
  input,
  output,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import { fromEvent } from 'rxjs';
import type { Review } from '#shared/desk/review';
import { suitsListing } from '#shared/listings/fact-groups';
import { factLabels } from '#shared/listings/fact-texts';
import type { Listing } from '#shared/listings/listing';
import { FACT_NAMES, type FactName } from '#shared/listings/listing-facts';
import { listingsApi, Return } from '#shared/listings/listings-api';
import { Api } from '../../../services/api/api';
import { injectWrite } from '../../../services/api/write';
import { Drafts } from '../../../services/offline/drafts';
import { createForm } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { injectIsWide } from '../../../shared/layout/viewport';
import { REMARK_TEMPLATES, type RemarkTemplate } from './remark-templates';
import { returnTexts } from './return-texts';
import { typeInto } from './type-into';

/** The owner's form shows the point with the address, so it is remarked on there. */
const PART_OF_ADDRESS: FactName[] = ['lat', 'lon', 'pointSource'];

interface Draft {
  remark: string;
  notes: [FactName, string][];
}

@Component({
  selector: 'kv-return-sheet',
  templateUrl: './return-sheet.html',
  styleUrl: './return-sheet.scss',
  host: { '(document:ionModalDidPresent)': 'focusRemark()' },
  imports: [Sheet, TextField, IonIcon, TextPipe],
})
export class ReturnSheet {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);
  private readonly language = injectLanguage();
  private readonly isWide = injectIsWide();
  private readonly fields = viewChild.required<ElementRef<HTMLElement>>('fields');
  readonly review = input.required<Review>();
  /** What has happened since the curator began, and now stands in the way of sending. */
  readonly hindrance = input<string>();
  /** The returned listing, or nothing after a refusal. */
  readonly finished = output<Listing | undefined>();

  protected readonly t = injectTexts(returnTexts);
  protected readonly open = signal(false);
  protected readonly labels = factLabels;
  protected readonly closeIcon = close;
  protected readonly form = createForm(Return.pick({ remark: true }), { remark: '' });
  protected readonly notes = signal<ReadonlyMap<FactName, string>>(new Map());
  protected readonly sending = injectWrite();

  private readonly ownersLanguage = computed(() => this.review().owner.language);
  protected readonly hint = computed(() => {
    const { hint, readsIn } = this.t();
    return this.ownersLanguage() === this.language() ? hint : `${hint} ${readsIn}`;
  });
  protected readonly templates = computed(() => {
    const isFlagged = ({ flag }: RemarkTemplate): number =>
      Number(this.review().flags.some(({ kind }) => kind === flag));
    return REMARK_TEMPLATES.toSorted((a, b) => isFlagged(b) - isFlagged(a));
  });
  protected readonly freeFields = computed(() =>
    FACT_NAMES.filter(
      (name) => !PART_OF_ADDRESS.includes(name) && !this.notes().has(name) && suitsListing(name, this.review().listing),
    ),
  );

  private readonly draftKey = computed(() => `remark ${this.review().listing.id}`);
  private readonly keepsDraft = signal(false);

  constructor() {
    // Until the sheet has opened, the desk would take these keys for its shortcuts.
    fromEvent<KeyboardEvent>(document, 'keydown', { capture: true })
      .pipe(takeUntilDestroyed())
      .subscribe((event) => {
        const field = this.open() && this.remarkField();
        if (field) typeInto(field, event);
      });
    // A curator may close the sheet to look at a duplicate, and come back.
    afterNextRender(() => void this.restoreDraft());
    effect(() => {
      const draft: Draft = { remark: this.form.value().remark, notes: [...this.notes()] };
      if (!this.keepsDraft()) return;
      if (draft.remark || draft.notes.length > 0) this.drafts.save(this.draftKey(), draft);
      else if (this.open()) this.drafts.remove(this.draftKey());
    });
  }

  private async restoreDraft(): Promise<void> {
    const draft = await this.drafts.load<Draft>(this.draftKey());
    if (draft) {
      this.form.patch({ remark: draft.remark + this.form.value().remark });
      this.notes.set(new Map(draft.notes));
    }
    this.keepsDraft.set(true);
  }

  show(): void {
    this.open.set(true);
  }

  private remarkField(): HTMLTextAreaElement | null {
    return this.fields().nativeElement.querySelector('textarea');
  }

  /** On a phone the keyboard would cover the templates. */
  protected focusRemark(): void {
    if (this.open() && this.isWide()) this.remarkField()?.focus();
  }

  protected isUsed({ remark }: RemarkTemplate): boolean {
    return this.form.value().remark.includes(remark[this.ownersLanguage()]);
  }

  protected toggle(template: RemarkTemplate): void {
    const field = this.fieldOf(template);
    const [typed, sentence] = [this.form.value().remark, template.remark[this.ownersLanguage()]];
    const isUsed = this.isUsed(template);
    const remark = isUsed ? typed.replace(sentence, '').replace(/\n+/g, '\n') : `${typed}\n${sentence}`;
    this.form.patch({ remark: remark.trim() });
    if (!field) return;
    if (!isUsed && !this.notes().get(field)) this.note(field, sentence);
    if (isUsed && this.notes().get(field) === sentence) this.removeNote(field);
  }

  /** Contacts may be in any text, and the flag knows which. */
  private fieldOf({ field, flag }: RemarkTemplate): FactName | undefined {
    const raised = this.review().flags.find(({ kind }) => kind === flag);
    return raised?.kind === 'contacts_in_text' ? raised.field : field;
  }

  protected addNote(select: HTMLSelectElement): void {
    this.note(select.value as FactName, '');
    select.value = '';
  }

  protected note(field: FactName, text: string): void {
    this.notes.update((notes) => new Map(notes).set(field, text));
  }

  protected removeNote(field: FactName): void {
    this.notes.update((notes) => new Map([...notes].filter(([name]) => name !== field)));
  }

  protected async send(): Promise<void> {
    const valid = this.form.validate();
    if (!valid || this.hindrance() || this.sending.disabled()) return;
    const { id, revision, title } = this.review().listing;
    const evidenceIds = this.review().evidence.map((document) => document.id);
    const fieldRemarks = Object.fromEntries([...this.notes()].filter(([, text]) => text.trim()));
    const request = { params: { id }, body: { ...valid, revision, fieldRemarks, evidenceIds } };
    const options = { retry: () => this.send(), form: this.form, done: this.t().done(title) };
    const returned = await this.sending.run(() => this.api.call(listingsApi.return, request), options);
    if (returned) {
      this.keepsDraft.set(false);
      this.drafts.remove(this.draftKey());
      // An open sheet holds the focus, which the next submission is about to take.
      await this.fields().nativeElement.closest('ion-modal')?.dismiss();
    }
    this.finished.emit(returned);
  }
}
