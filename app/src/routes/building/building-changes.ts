import { Component, computed, inject, input, output } from '@angular/core';
import type { Building } from '#shared/buildings/building';
import { changedBuildingFacts } from '#shared/buildings/building-facts';
import { buildingLabels, formatBuildingFact } from '#shared/buildings/building-texts';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { MIN_REMARK } from '#shared/listings/listings-api';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Dialogs } from '../../services/overlays/dialogs';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { buildingPageTexts } from './building-page-texts';

/** An edit that is not approved yet, with what its owner or a curator can do about it. */
@Component({
  selector: 'kv-building-changes',
  host: { class: 'card accent' },
  template: `
    @let actions = building().actions;
    <h2>{{ building().status === 'returned' ? t().returned : t().inReview }}</h2>
    @if (building().curatorRemark; as remark) {
      <p class="user-text text-danger">{{ remark }}</p>
    }
    @for (change of changes(); track change.label) {
      <p class="user-text">
        <b>{{ change.label }}: </b><del class="muted">{{ change.before }}</del> → {{ change.after }}
      </p>
    }
    <p class="muted small">{{ t().meanwhile }}</p>
    <div class="cluster">
      @if (actions.includes('withdraw')) {
        <button type="button" class="btn soft" [disabled]="writing.disabled()" (click)="withdraw()">
          {{ t().withdraw }}
        </button>
      }
      @if (actions.includes('approve')) {
        <button type="button" class="btn soft" [disabled]="writing.disabled()" (click)="giveBack(building())">
          {{ t().return }}
        </button>
        <button type="button" class="btn primary" [disabled]="writing.disabled()" (click)="approve(building())">
          {{ t().approve }}
        </button>
      }
    </div>
  `,
})
export class BuildingChanges {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();

  readonly building = input.required<Building>();
  /** Also after a refusal, which says that the building is no longer as shown. */
  readonly outdated = output();

  protected readonly t = injectTexts(buildingPageTexts);
  protected readonly writing = injectWrite();
  protected readonly changes = computed(() => {
    const [after, language] = [this.building(), this.language()];
    const before = after.approvedFacts ?? after;
    return changedBuildingFacts(before, after).map((name) => ({
      label: buildingLabels[name][language],
      before: formatBuildingFact(name, before, language),
      after: formatBuildingFact(name, after, language),
    }));
  });

  protected async withdraw(): Promise<void> {
    const { withdrawTitle: title, withdraw: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, confirm, danger: true }))) return;
    const params = { id: this.building().id };
    await this.writing.run(() => this.api.call(buildingsApi.withdraw, { params }), { retry: () => this.withdraw() });
    this.outdated.emit();
  }

  protected async approve(shown: Building): Promise<void> {
    const request = { params: { id: shown.id }, body: { revision: shown.revision } };
    await this.writing.run(() => this.api.call(buildingsApi.approve, request), {
      retry: () => this.approve(shown),
      done: this.t().approved,
    });
    this.outdated.emit();
  }

  protected async giveBack({ id, revision }: Building): Promise<void> {
    const { returnTitle: title, return: confirm, remark: label } = this.t();
    await this.dialogs.withReason(
      { title, confirm, label, subject: `return ${id}`, minLength: MIN_REMARK },
      (remark, options) =>
        this.writing.run(
          () => this.api.call(buildingsApi.return, { params: { id }, body: { revision, remark } }),
          options,
        ),
    );
    this.outdated.emit();
  }
}
