import { Component, computed, effect, inject, input, signal, untracked, viewChild } from '@angular/core';
import { contractsApi } from '#shared/contracts/contracts-api';
import { missingDetails } from '#shared/contracts/party-details';
import type { Deal } from '#shared/deals/deal';
import { partyName } from '#shared/deals/deal-texts';
import type { Side } from '#shared/deals/deal-workflow';
import { Api } from '../../../services/api/api';
import { Downloads } from '../../../services/api/downloads';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { ReadState } from '../../../shared/states/read-state';
import { DealRoom, seenOf } from '../deal-room';
import { contractTexts } from './contract-texts';
import { DetailsSheet } from './details-sheet';
import { DetailsView } from './details-view';

@Component({
  selector: 'kv-contract-card',
  imports: [DetailsSheet, DetailsView, ReadState, Sheet],
  host: { class: 'card' },
  templateUrl: './contract-card.html',
  styleUrl: './contract-card.scss',
})
export class ContractCard {
  readonly deal = input.required<Deal>();

  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly language = injectLanguage();
  private readonly sheet = viewChild.required(DetailsSheet);
  private readonly viewedSide = signal<Side>('owner');

  protected readonly room = inject(DealRoom);
  protected readonly t = injectTexts(contractTexts);
  protected readonly downloading = injectWrite();
  /** It holds passports, so the device keeps no copy. */
  protected readonly status = injectRead(() => this.api.call(contractsApi.status, { params: this.room.params() }));
  protected readonly isViewing = signal(false);

  protected readonly sides = computed(() => {
    const [status, deal, t] = [this.status.value(), this.deal(), this.t()];
    if (!status) return [];
    return (['owner', 'seeker'] as const).map((side) => {
      const details = status[side];
      const isMine = side === deal.party;
      const blanks = details ? missingDetails(details).length : 0;
      const given = blanks > 0 ? { state: t.blanks(blanks), tone: 'waiting' } : { state: t.complete, tone: 'done' };
      const awaited = isMine ? { state: t.enter, tone: 'action' } : { state: t.notEntered, tone: '' };
      const role = isMine ? t.yourDetails : partyName(side, deal.kind)[this.language()];
      return { side, details, isMine, role, ...(details ? given : awaited) };
    });
  });
  protected readonly viewed = computed(() => this.sides().find(({ side }) => side === this.viewedSide()));
  readonly staleness = computed(() => {
    const [first, second] = this.status.value()?.changedSinceDraft ?? [];
    return first && this.deal().stage !== 'signed' ? this.t()[second ? 'both' : first] : undefined;
  });
  protected readonly isFiled = computed(() =>
    this.deal().checklist.some(({ item, document }) => item === 'draft_contract' && document),
  );

  constructor() {
    const revision = computed(() => this.deal().revision);
    let isFirst = true;
    effect(() => {
      revision();
      if (!isFirst) untracked(() => void this.status.reload());
      isFirst = false;
    });
  }

  protected openSide(side: Side): void {
    const status = this.status.value();
    if (!status) return;
    this.viewedSide.set(side);
    if (side === this.deal().party) this.sheet().open(status[side], status.earlier);
    else this.isViewing.set(true);
  }

  protected download(): void {
    void this.downloading.run(() => this.downloads.download(contractsApi.draft, { params: this.room.params() }), {
      retry: () => this.download(),
    });
  }

  protected file(): void {
    const request = { params: this.room.params(), body: seenOf(this.deal()) };
    void this.room.change((api) => api.call(contractsApi.file, request), { done: this.t().filed });
  }
}
