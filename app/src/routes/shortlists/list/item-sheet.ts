import { Component, computed, effect, inject, model, untracked } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { trashOutline } from 'ionicons/icons';
import { itemStatusNames, Vote, type ItemNote, type ItemStatus } from '#shared/shortlists/shortlist';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { ItemChange, shortlistsApi } from '#shared/shortlists/shortlists-api';
import { Api } from '../../../services/api/api';
import { Drafts } from '../../../services/offline/drafts';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Session } from '../../../services/session/session';
import { ChipsField } from '../../../shared/forms/chips-field';
import { fieldOf } from '../../../shared/forms/field-of';
import { createForm } from '../../../shared/forms/form';
import { optionsOf } from '../../../shared/forms/options';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { AgoPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { Gallery } from '../../../shared/photos/gallery';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { OpenShortlist } from './open-shortlist';

/** One item's status, votes and notes. A note that is typed and not saved waits on the device. */
@Component({
  selector: 'kv-item-sheet',
  imports: [IonIcon, Sheet, ChipsField, TextField, Gallery, AgoPipe],
  templateUrl: './item-sheet.html',
  styles: `
    :host {
      display: contents;
    }

    .note {
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      align-items: start;
      padding: 4px 4px 4px 12px;
      border-radius: var(--kv-radius-control);
      background: var(--kv-field);
    }

    .note .stack {
      gap: 4px;
      padding: 6px 8px 6px 0;
    }

    kv-gallery {
      aspect-ratio: 3 / 2;
      border-radius: 8px;
    }
  `,
})
export class ItemSheet {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly drafts = inject(Drafts);
  private readonly session = inject(Session);
  protected readonly list = inject(OpenShortlist);
  /** It is open while there is one. */
  readonly listingId = model.required<string | undefined>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly trashIcon = trashOutline;
  protected readonly noteLength = SHORTLIST_LIMITS.noteLength;
  protected readonly statuses = optionsOf(itemStatusNames);
  protected readonly item = computed(() => this.list.items().find(({ listingId }) => listingId === this.listingId()));
  protected readonly otherNotes = computed(() =>
    this.item()?.notes.filter(({ isMain, userId }) => !isMain || userId !== this.session.userId()),
  );
  protected readonly voters = computed(() =>
    Vote.options.flatMap((vote) => {
      const names = this.item()?.votes.flatMap((each) => (each.vote === vote ? each.name : [])) ?? [];
      return names.length > 0 ? { label: this.t()[vote], names: names.join(', ') } : [];
    }),
  );
  protected readonly status = fieldOf<unknown>(
    () => this.item()?.status,
    (status) => void this.setStatus(status as ItemStatus),
  );
  private readonly form = createForm(ItemChange, { note: '' });
  protected readonly note = fieldOf<string | null | undefined>(
    this.form.fields.note.value,
    (note) => this.type(note ?? ''),
    this.form.fields.note.problem,
  );

  constructor() {
    effect(() => {
      const listingId = this.listingId();
      if (listingId) untracked(() => void this.showNote(listingId));
    });
    // A colleague may have removed it.
    effect(() => {
      if (!this.item()) this.listingId.set(undefined);
    });
  }

  protected async save(): Promise<void> {
    const [listingId, change] = [this.listingId(), this.form.validate()];
    if (!listingId || !change) return;
    const options = { retry: () => this.save(), form: this.form };
    if (this.form.dirty() && !(await this.list.change(listingId, change, options))) return;
    this.drafts.remove(this.draftKey(listingId));
    if (this.listingId() === listingId) this.listingId.set(undefined);
  }

  protected async deleteNote(note: ItemNote): Promise<void> {
    const [listingId, t] = [this.listingId(), this.t()];
    if (!listingId || !(await this.dialogs.confirm({ title: t.deleteNote, confirm: t.delete, danger: true }))) return;
    const params = { id: this.list.id, listingId, noteId: note.id };
    await this.list.send(() => this.api.call(shortlistsApi.deleteNote, { params }), {
      retry: () => this.deleteNote(note),
    });
  }

  protected async remove(): Promise<void> {
    const [listingId, t] = [this.listingId(), this.t()];
    const question = { title: t.askRemoveItem, message: t.removeItemText, confirm: t.remove, danger: true };
    if (!listingId || !(await this.dialogs.confirm(question))) return;
    const params = { id: this.list.id, listingId };
    const options = { retry: () => this.remove() };
    if (await this.list.send(() => this.api.call(shortlistsApi.removeItem, { params }), options)) {
      this.drafts.remove(this.draftKey(listingId));
    }
  }

  private draftKey(listingId = this.listingId()): string {
    return `shortlist note ${this.list.id} ${listingId ?? ''}`;
  }

  private async showNote(listingId: string): Promise<void> {
    this.form.reset({ note: this.item()?.note ?? '' });
    const unsent = await this.drafts.load<string>(this.draftKey(listingId));
    if (unsent && this.listingId() === listingId && !this.form.dirty()) this.form.patch({ note: unsent });
  }

  private type(note: string): void {
    this.form.patch({ note });
    if (this.form.dirty()) this.drafts.save(this.draftKey(), note);
    else this.drafts.remove(this.draftKey());
  }

  private async setStatus(status: ItemStatus): Promise<void> {
    const listingId = this.listingId();
    if (listingId) await this.list.change(listingId, { status }, { retry: () => this.setStatus(status) });
  }
}
