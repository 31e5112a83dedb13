import { LowerCasePipe } from '@angular/common';
import { Component, computed, inject, input, signal } from '@angular/core';
import type { ItemName } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { itemNames, partyName } from '#shared/deals/deal-texts';
import { dealsApi } from '#shared/deals/deals-api';
import { Api } from '../../../services/api/api';
import { injectPagedRead } from '../../../services/api/paged-read';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { LoadMore } from '../../../shared/states/load-more';
import { DealRoom } from '../deal-room';
import { injectSheetOpening } from '../sheets/sheet-opening';
import { documentStatuses, documentTexts, itemHints } from './document-texts';
import { FileButton } from './file-button';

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
  private readonly dialogs = inject(Dialogs);

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(documentTexts);
  protected readonly words = { itemNames, itemHints, documentStatuses, partyName };
  protected readonly item = signal<ItemName>('egrn_extract');
  protected readonly isOpen = injectSheetOpening('document', ({ item }) => this.item.set(item));
  protected readonly entry = computed(() => this.deal().checklist.find(({ item }) => item === this.item()));

  private readonly latestVersion = computed(() => this.entry()?.document?.version ?? 0);
  protected readonly history = injectPagedRead((cursor) =>
    this.isOpen() && this.latestVersion() > 1
      ? this.api.call(dealsApi.documents, { params: this.room.params(), query: { item: this.item(), cursor } })
      : null,
  );
  protected readonly versions = computed(() => {
    const latest = this.entry()?.document;
    return latest ? [latest, ...this.history.items().filter(({ version }) => version < latest.version)] : [];
  });
  protected readonly canUpload = computed(() => {
    const { actions, party } = this.deal();
    return actions.includes('upload') && (party === 'curator' || party === this.entry()?.owedBy);
  });

  protected async upload(): Promise<void> {
    if (await this.room.upload(this.item())) this.isOpen.set(false);
  }

  protected async accept(documentId: string): Promise<void> {
    const params = { ...this.room.params(), documentId };
    if (await this.room.change((api) => api.call(dealsApi.acceptDocument, { params }))) this.isOpen.set(false);
  }

  protected async sendBack(documentId: string): Promise<void> {
    const { returnTitle: title, reason: label, return: confirm } = this.t();
    const reason = await this.dialogs.askReason({ title, label, confirm });
    if (!reason) return;
    const request = { params: { ...this.room.params(), documentId }, body: { reason } };
    if (await this.room.change((api) => api.call(dealsApi.returnDocument, request))) this.isOpen.set(false);
  }
}
