import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { DealSummary } from '#shared/deals/deal';
import { DELETED_ACCOUNT, kindNames, stageNames } from '#shared/deals/deal-texts';
import { SIDES, type DealStage } from '#shared/deals/deal-workflow';
import { headlineMove } from '#shared/deals/whose-move';
import { formatArea } from '#shared/language/numbers';
import { formatPrice } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { Photo } from '../photos/photo';
import { MoveLabel } from './move-label';

const texts = {
  reserved: { en: 'Reserved', ru: 'Бронь' },
  unread: { en: 'Unread messages:', ru: 'Непрочитанных сообщений:' },
};

const TONES: Partial<Record<DealStage, string>> = {
  requested: 'waiting',
  signed: 'done',
  completed: 'done',
  cancelled: '',
};

/** A deal in a list, with its stage and whose move it is. It belongs in a `card flush`. */
@Component({
  selector: 'kv-deal-row',
  imports: [RouterLink, Photo, MoveLabel],
  styleUrl: './deal-row.scss',
  template: `
    @let row = shown();
    <a class="list-row" [routerLink]="row.link">
      <span class="cover">
        @if (deal().listing.photos[0]; as photoId) {
          <kv-photo [photoId]="photoId" sizes="64px" private />
        }
      </span>
      <span class="lines">
        <span class="what">
          <b class="clamped">{{ deal().listing.title }}</b>
          <span class="muted small clamped">{{ row.summary }}</span>
        </span>
        <span class="progress">
          <span class="cluster"
            ><span class="chip" [class]="row.tone">{{ row.stage }}</span>
            @if (deal().isReserved) {
              <span class="chip done">{{ t().reserved }}</span>
            }
          </span>
          @if (row.move; as move) {
            <kv-move-label [deal]="deal()" [move]="move" withTask />
          }
        </span>
      </span>
      @if (deal().unreadCount; as count) {
        <span class="count"
          ><span class="visually-hidden">{{ t().unread }} </span>{{ count }}</span
        >
      }
    </a>
  `,
})
export class DealRow {
  readonly deal = input.required<DealSummary>();

  private readonly language = injectLanguage();

  protected readonly t = injectTexts(texts);
  protected readonly shown = computed(() => {
    const [deal, language] = [this.deal(), this.language()];
    const others = SIDES.filter((side) => side !== deal.party).map(
      (side) => deal[side].name || DELETED_ACCOUNT[language],
    );
    const price = formatPrice(deal.terms.price, deal.listing.dealKind, language);
    const part = deal.terms.areaM2 ? [formatArea(deal.terms.areaM2, language)] : [];
    return {
      link: screens.deal(deal.id),
      summary: [kindNames[deal.kind][language], ...part, price, others.join(', ')].join(' · '),
      stage: stageNames[deal.stage][language],
      tone: TONES[deal.stage] ?? 'action',
      move: headlineMove(deal.moves, deal.party),
    };
  });
}
