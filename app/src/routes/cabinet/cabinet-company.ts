import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { forkJoin, map } from 'rxjs';
import type { MyListing } from '#shared/cabinet/my-listing';
import { companiesApi } from '#shared/companies/companies-api';
import { Api } from '../../services/api/api';
import { inParts } from '../../services/api/in-parts';
import { injectRead } from '../../services/api/read';
import { MovingIn } from '../../services/moving-in';
import { Choices } from '../../services/overlays/choices';
import { rereadOnChange } from '../../services/reread-on-change';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { Toasts } from '../../shared/layout/toasts';
import { hasManyListings } from '../../shared/listings/many-listings';
import { CabinetList } from './cabinet-list';

const texts = {
  responsible: { en: 'Responsible', ru: 'Ответственный' },
  assign: { en: 'Assign', ru: 'Поручить' },
  assignTo: { en: 'Assign to', ru: 'Кому поручить' },
  assigned: { en: (name: string) => `Now responsible: ${name}`, ru: (name: string) => `Теперь отвечает ${name}` },
  moveIn: { en: 'Move to company', ru: 'Передать компании' },
  private: { en: 'My own', ru: 'Личное' },
};

/** What the cabinet adds for a member of a company: who is responsible, assigning, and moving listings in. */
@Injectable()
export class CabinetCompany {
  private readonly api = inject(Api);
  private readonly choices = inject(Choices);
  private readonly list = inject(CabinetList);
  private readonly moving = inject(MovingIn);
  private readonly memberships = inject(Session).memberships;
  private readonly toasts = inject(Toasts);

  readonly t = injectTexts(texts);
  /** Joined, so that a profile which was only read again is no change. */
  private readonly ids = computed(() =>
    this.memberships()
      .map(({ companyId }) => companyId)
      .join(),
  );
  readonly isMember = computed(() => this.ids() !== '');
  /** Stays so while typed words narrow the counts. */
  private readonly hasMany = linkedSignal<boolean, boolean>({
    source: () => hasManyListings(this.list.read.value()),
    computation: (hasMany, previous) => hasMany || !!previous?.value,
  });
  /** A private owner is spared imports, ids and reports for clients. */
  readonly isSupplier = computed(() => this.isMember() || this.hasMany());
  private readonly read = injectRead(() => {
    return this.isMember()
      ? forkJoin(
          this.ids()
            .split(',')
            .map((id) => this.api.call(companiesApi.team, { params: { id } })),
        )
      : null;
  });
  readonly teams = computed(() => this.read.value() ?? []);
  private readonly names = computed(
    () => new Map(this.teams().flatMap(({ members }) => members.map(({ userId, name }) => [userId, name]))),
  );

  /** One company's at a time, since each has its own members. */
  readonly assignable = computed(() => {
    const all = [...this.list.selected().values()].filter(({ actions }) => actions.includes('assign'));
    return all.filter(({ companyId }) => companyId === all[0]?.companyId);
  });
  readonly movable = computed(() =>
    this.isMember() ? [...this.list.selected().values()].filter(({ companyId }) => !companyId) : [],
  );

  constructor() {
    rereadOnChange(['company'], this.read.reload);
  }

  responsibleFor({ companyId, ownerId }: MyListing): string {
    return companyId ? (this.names().get(ownerId) ?? '…') : this.t().private;
  }

  async assign(listings: MyListing[]): Promise<void> {
    const team = this.teams().find(({ id }) => id === listings[0]?.companyId);
    if (!team) return this.read.reload();
    const active = team.members.filter(({ isSuspended }) => !isSuspended);
    const names = Object.fromEntries(active.map(({ userId, name }) => [userId, name]));
    const userId = await this.choices.choose(this.t().assignTo, names);
    if (userId) await this.send(team.id, listings, userId);
  }

  async moveIn(listings: MyListing[]): Promise<void> {
    const all = this.memberships();
    const names = Object.fromEntries(all.map(({ companyId, name }) => [companyId, name]));
    const chosenId = all.length > 1 ? await this.choices.choose(this.t().moveIn, names) : all[0]?.companyId;
    const company = all.find(({ companyId }) => companyId === chosenId);
    if (company && (await this.moving.moveChosen(company, listings))) await this.list.read.reload();
  }

  private async send(id: string, listings: MyListing[], userId: string): Promise<void> {
    const sending = inParts(listings, (part) =>
      this.api
        .call(companiesApi.assign, { params: { id }, body: { listingIds: part.map((each) => each.id), userId } })
        .pipe(map(({ count }) => ({ doneCount: count, refused: [] }))),
    );
    const result = await this.list.runOn(listings, sending, () => this.send(id, listings, userId));
    if (result) this.toasts.show(this.t().assigned(this.names().get(userId) ?? ''));
  }
}
