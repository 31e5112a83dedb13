import { Component, computed, DestroyRef, inject, input, model, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { documentAttachOutline } from 'ionicons/icons';
import type { Review } from '#shared/desk/review';
import { CHECK_KINDS, isOldCheck, type CheckKind } from '#shared/listings/checks';
import { checkNames } from '#shared/listings/fact-texts';
import type { Approval } from '#shared/listings/listings-api';
import { evidenceKindNames, type Evidence } from '#shared/trust/evidence';
import { trustApi } from '#shared/trust/trust-api';
import { injectWrite } from '../../../services/api/write';
import { Documents } from '../../../services/overlays/documents';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { DatePipe, TextPipe } from '../../../shared/language/pipes';
import { useShortcuts } from '../shortcuts';
import { factsToVerify } from './facts-to-verify';
import { reviewTexts } from './review-texts';

/** What the curator has ticked or unticked now. An earlier tick that is left alone keeps its date. */
export type Ticks = Partial<Record<CheckKind, boolean>>;

export function approvalOf({ listing, evidence, newBuilding }: Review, ticks: Ticks): Approval {
  return {
    revision: listing.revision,
    buildingRevision: newBuilding?.revision,
    evidenceIds: evidence.map(({ id }) => id),
    checks: CHECK_KINDS.filter((kind) => ticks[kind] === true),
    dropChecks: CHECK_KINDS.filter((kind) => ticks[kind] === false),
  };
}

@Component({
  selector: 'kv-review-checks',
  templateUrl: './review-checks.html',
  styleUrl: './review-checks.scss',
  host: { class: 'card' },
  imports: [IonIcon, DatePipe, TextPipe],
})
export class ReviewChecks {
  private readonly documents = inject(Documents);
  private readonly language = injectLanguage();
  private readonly life = inject(DestroyRef);
  readonly review = input.required<Review>();
  readonly unread = input.required<Evidence[]>();
  readonly disabled = input(false);
  readonly ticks = model.required<Ticks>();
  readonly opened = output<Evidence>();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly fileIcon = documentAttachOutline;
  protected readonly kindNames = evidenceKindNames;
  private lastOpenedId: string | undefined;
  protected readonly opening = injectWrite();
  protected readonly rows = computed(() =>
    CHECK_KINDS.map((kind) => {
      const keptAt = this.ticks()[kind] === undefined ? this.review().listing.checks[kind] : undefined;
      const isOld = keptAt !== undefined && isOldCheck(kind, keptAt, new Date());
      return { kind, name: checkNames[kind], isTicked: this.isTicked(kind), keptAt, isOld };
    }),
  );

  constructor() {
    useShortcuts(Object.fromEntries(CHECK_KINDS.map((kind, index) => [index + 1, (): void => this.toggle(kind)])));
    useShortcuts({ e: () => this.openNext() });
  }

  private isTicked(kind: CheckKind): boolean {
    return this.ticks()[kind] ?? kind in this.review().listing.checks;
  }

  protected toggle(kind: CheckKind): void {
    this.set(kind, !this.isTicked(kind));
  }

  protected set(kind: CheckKind, isTicked: boolean): void {
    if (!this.disabled()) this.ticks.set({ ...this.ticks(), [kind]: isTicked });
  }

  private openNext(): void {
    const { evidence } = this.review();
    const next =
      this.unread()[0] ?? evidence[evidence.findIndex(({ id }) => id === this.lastOpenedId) + 1] ?? evidence[0];
    if (next) void this.open(next);
  }

  async open(document: Evidence): Promise<void> {
    const { id, listingId, kind } = document;
    const facts = factsToVerify(kind, this.review(), this.language());
    const params = { id: listingId, evidenceId: id };
    const isShown = await this.opening.run(() => this.documents.open(trustApi.downloadEvidence, { params }, facts), {
      retry: () => this.open(document),
    });
    if (!isShown || this.life.destroyed) return;
    this.lastOpenedId = id;
    this.opened.emit(document);
  }
}
