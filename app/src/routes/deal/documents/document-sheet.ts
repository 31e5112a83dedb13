import { LowerCasePipe } from '@angular/common';
import { Component, computed, inject, input, signal } from '@angular/core';
import { filesOf, type ItemName } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { itemNames, partyName } from '#shared/deals/deal-texts';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { FileButton } from '../../../shared/documents/file-button';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { LoadMore } from '../../../shared/states/load-more';
import { DealRoom } from '../deal-room';
import { injectSheetOpening } from '../sheets/sheet-opening';
import { documentStatuses, documentTexts, itemHints } from './document-texts';

/** One checklist item: what it is, its versions, and what the viewer can do about it. */
@Component({
  selector: 'kv-document-sheet',
  imports: [DatePipe, FileButton, LoadMore, LowerCasePipe, Sheet, TextPipe],
  templateUrl: './document-sheet.html',
  styles:
    '.version { gap: 4px; padding: 8px 12px; background: var(--kv-ground); } .row { align-items: center; } .row > kv-file-button:first-child { flex-basis: 10rem; }',
})
export class DocumentSheet {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(documentTexts);
  protected readonly words = { itemNames, itemHints, documentStatuses, partyName };
  protected readonly item = signal<ItemName>('egrn_extract');
  protected readonly isOpen = injectSheetOpening('document', ({ item }) => this.item.set(item));
  protected readonly entry = computed(() => this.deal().checklist.find(({ item }) => item === this.item()));

  protected readonly files = computed(() => {
    const entry = this.entry();
    return entry ? filesOf(entry) : [];
  });
  private readonly latestVersion = computed(() => this.entry()?.document?.version ?? 0);
  protected readonly history = injectPagedRead((cursor) =>
    this.isOpen() && this.latestVersion() > 1
      ? this.api.call(dealsApi.documents, { params: this.room.params(), query: { item: this.item(), cursor } })
      : null,
  );
  protected readonly versions = computed(() => {
    const earlier = this.history
      .items()
      .filter(({ item, version }) => item === this.item() && version < this.latestVersion());
    return [...this.files(), ...earlier];
  });
  /** A curator accepts only what they have opened. */
  protected readonly unread = computed(() =>
    this.files().find(({ id, status }) => status !== 'accepted' && !this.room.openedIds().includes(id)),
  );
  protected readonly canUpload = computed(() => {
    const { actions, party } = this.deal();
    return (
      actions.includes('upload') &&
      this.deal().stage !== 'completed' &&
      (party === 'curator' || party === this.entry()?.owedBy)
    );
  });

  protected async upload(add?: true): Promise<void> {
    if (await this.room.upload({ item: this.item(), add })) this.isOpen.set(false);
  }

  protected async accept(documentId: string): Promise<void> {
    const params = { ...this.room.params(), documentId };
    if (await this.room.change((api) => api.call(dealsApi.acceptDocument, { params }))) this.isOpen.set(false);
  }

  protected async sendBack(documentId: string): Promise<void> {
    const { returnTitle: title, reason: label, return: confirm } = this.t();
    const params = { ...this.room.params(), documentId };
    const message = this.files()
      .map(({ name }) => name)
      .join('\n');
    const question = { title, message, label, confirm, subject: `return ${this.item()} ${params.id}` };
    const isReturned = await this.room.changeWithReason(question, (api, reason) =>
      api.call(dealsApi.returnDocument, { params, body: { reason } }),
    );
    if (isReturned) this.isOpen.set(false);
  }
}
