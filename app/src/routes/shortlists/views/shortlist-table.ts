import { Component, computed, input, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowDown, arrowUp } from 'ionicons/icons';
import { countVotes, ITEM_STATUSES, type ShortlistItem, type ShownItem } from '#shared/shortlists/shortlist';
import { columnsFor, PRICE_CHANGE, type ShortlistColumn } from '#shared/shortlists/shortlist-columns';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { Photo } from '../../../shared/photos/photo';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { ItemStatusChip } from './item-status-chip';

const STATUS: ShortlistColumn = {
  name: shortlistTexts.status,
  valueOf: ({ status }) => (status ? ITEM_STATUSES.indexOf(status) : null),
  textOf: () => '',
};

const VOTES: ShortlistColumn = {
  name: shortlistTexts.votes,
  valueOf: (item) => (item.votes?.length ? countVotes(item, 'for') - countVotes(item, 'against') : null),
  textOf: (item) => `+${countVotes(item, 'for')} −${countVotes(item, 'against')}`,
};

const NOTES: ShortlistColumn = {
  name: shortlistTexts.notes,
  valueOf: ({ notes }) => notes?.map(({ name, text }) => `${name}: ${text}`).join('\n') || null,
  textOf: (item) => String(NOTES.valueOf(item)),
};

/** The price, its change and the area come first, so that a phone shows them without scrolling far. */
const LEADING = 3;

/** A row for each listing. The headings and the first column stay in view. */
@Component({
  selector: 'kv-shortlist-table',
  imports: [RouterLink, IonIcon, Photo, ItemStatusChip, TextPipe],
  host: { role: 'region', tabindex: '0', '[attr.aria-label]': 't().table' },
  templateUrl: './shortlist-table.html',
  styleUrls: ['../../../shared/layout/data-table.scss', './shortlist-table.scss'],
})
export class ShortlistTable {
  readonly items = input.required<readonly ShownItem[]>();
  readonly gone = input.required<readonly ShortlistItem[]>();
  readonly isEditable = input.required<boolean>();
  readonly opened = output<string>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly language = injectLanguage();
  protected readonly screens = screens;
  protected readonly special = { STATUS, NOTES, PRICE_CHANGE };
  protected readonly icons = { ascending: arrowUp, descending: arrowDown };
  protected readonly sorting = signal<{ column: ShortlistColumn; order: 'ascending' | 'descending' } | undefined>(
    undefined,
  );

  protected readonly columns = computed(() => {
    const facts = columnsFor(this.items());
    const own = columnsFor(this.items(), [STATUS, VOTES, NOTES]);
    return [...facts.slice(0, LEADING), ...own, ...facts.slice(LEADING)];
  });

  /** What is not stated comes last in either order. */
  protected readonly rows = computed(() => {
    const sorting = this.sorting();
    if (!sorting) return this.items();
    const sign = sorting.order === 'ascending' ? 1 : -1;
    return this.items().toSorted((one, other) => {
      const [a, b] = [sorting.column.valueOf(one), sorting.column.valueOf(other)];
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return sign * (typeof a === 'string' ? a.localeCompare(String(b)) : Number(a) - Number(b));
    });
  });

  protected sortBy(column: ShortlistColumn): void {
    const before = this.sorting();
    const turns = before?.column === column && before.order === 'ascending';
    this.sorting.set({ column, order: turns ? 'descending' : 'ascending' });
  }
}
