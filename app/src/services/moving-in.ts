import { inject, Injectable } from '@angular/core';
import { EMPTY, expand, last, map, reduce, type Observable } from 'rxjs';
import { companiesApi, MAX_TRANSFERRED, type MoveIn } from '#shared/companies/companies-api';
import type { Membership } from '#shared/companies/membership';
import type { BulkResult } from '#shared/http/bulk-result';
import { countEn, countRu } from '#shared/language/plural';
import { injectTexts } from '../shared/language/current-language';
import { Toasts } from '../shared/layout/toasts';
import { Api } from './api/api';
import { inParts } from './api/in-parts';
import { injectWrite } from './api/write';
import { Choices } from './overlays/choices';
import { Dialogs } from './overlays/dialogs';

type Target = Pick<Membership, 'companyId' | 'name'>;
type Send = (body: Omit<MoveIn, 'offeredBy'>) => Observable<BulkResult>;

const texts = {
  whose: {
    en: 'How does the company offer these premises?',
    ru: 'В каком качестве компания предлагает эти помещения?',
  },
  agent: { en: 'As an agent', ru: 'Как агент' },
  owner: { en: 'As their owner', ru: 'Как собственник' },
  title: {
    en: (count: number, name: string) => `Move ${countEn(count, 'listing')} to ${name}?`,
    ru: (count: number, name: string) =>
      `Передать ${countRu(count, 'объявление', 'объявления', 'объявлений')} компании ${name}?`,
  },
  warning: {
    en: 'You stay responsible for them. They and their deals will belong to the company, even if you leave it.',
    ru: 'Вы останетесь ответственным. Объявления и сделки по ним будут принадлежать компании, даже если вы из неё уйдёте.',
  },
  confirm: { en: 'Move in', ru: 'Передать' },
  moved: { en: (count: number) => `Moved in: ${count}`, ru: (count: number) => `Передано: ${count}` },
  someLeft: {
    en: 'Those on which a colleague has an open deal stay yours.',
    ru: 'Те, по которым у коллеги открыта сделка, остались у вас.',
  },
};

/** Gives the user's own listings to their company, after asking. A screen provides it. */
@Injectable()
export class MovingIn {
  private readonly api = inject(Api);
  private readonly choices = inject(Choices);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(texts);
  private readonly writing = injectWrite();

  readonly disabled = this.writing.disabled;

  moveAll(to: Target, count: number): Promise<boolean> {
    return this.move(to, count, (send) =>
      send({ all: true }).pipe(
        expand(({ doneCount }) => (doneCount === MAX_TRANSFERRED ? send({ all: true }) : EMPTY)),
        reduce((sum, { doneCount }) => sum + doneCount, 0),
      ),
    );
  }

  moveChosen(to: Target, listings: { id: string }[]): Promise<boolean> {
    const ids = listings.map(({ id }) => id);
    return this.move(to, ids.length, (send) =>
      inParts(ids, (listingIds) => send({ listingIds })).pipe(
        last(),
        map(({ doneCount }) => doneCount),
      ),
    );
  }

  private async move(to: Target, count: number, calls: (send: Send) => Observable<number>): Promise<boolean> {
    const { whose, agent, owner, title, warning: message, confirm, moved, someLeft } = this.t();
    const offeredBy = await this.choices.choose(whose, { agent, owner });
    if (!offeredBy || !(await this.dialogs.confirm({ title: title(count, to.name), message, confirm }))) return false;
    const send: Send = (body) =>
      this.api
        .call(companiesApi.moveIn, { params: { id: to.companyId }, body: { ...body, offeredBy } })
        .pipe(map((part) => ({ doneCount: part.count, refused: [] })));
    const total = await this.writing.run(() => calls(send), {
      retry: () => this.move(to, count, calls),
    });
    if (total !== undefined) this.toasts.show(total < count ? `${moved(total)}. ${someLeft}` : moved(total));
    return total !== undefined;
  }
}
