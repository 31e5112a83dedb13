import { computed, inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router, type UrlTree } from '@angular/router';
import {
  heartOutline,
  notificationsOutline,
  personCircleOutline,
  searchOutline,
  shieldCheckmarkOutline,
} from 'ionicons/icons';
import { filter, map, startWith } from 'rxjs';
import { Session } from '../../services/session/session';
import { UnreadCount } from '../../services/unread-count';
import { injectTexts } from '../../shared/language/current-language';
import { frameTexts } from './frame-texts';

const ICONS = {
  search: searchOutline,
  favourites: heartOutline,
  inbox: notificationsOutline,
  account: personCircleOutline,
  curator: shieldCheckmarkOutline,
};
const MOST_SHOWN = 99;

interface Section {
  name: string;
  url: UrlTree;
  icon: string;
  label: string;
  badge: { shown: string; spoken: string } | null;
}

/** The main sections, for the tab bar of a phone and the top bar of a wide screen. */
export function injectSections(): Signal<Section[]> {
  const t = injectTexts(frameTexts);
  const session = inject(Session);
  const unread = inject(UnreadCount).value;
  const router = inject(Router);
  // Search keeps its filters in its address.
  const lastSearch = toSignal(
    router.events.pipe(
      filter((event) => event instanceof NavigationEnd),
      startWith(undefined),
      map(() => router.url),
      filter((url) => url.startsWith('/search')),
    ),
    { initialValue: '/search' },
  );
  const badge = computed(() =>
    unread() > 0
      ? { shown: unread() > MOST_SHOWN ? `${MOST_SHOWN}+` : String(unread()), spoken: t().unread(unread()) }
      : null,
  );
  return computed(() =>
    (Object.keys(ICONS) as (keyof typeof ICONS)[])
      .filter((name) => name !== 'curator' || session.isCurator())
      .map((name) => ({
        name,
        url: router.parseUrl(name === 'search' ? lastSearch() : `/${name}`),
        icon: ICONS[name],
        label: t()[name],
        badge: name === 'inbox' ? badge() : null,
      })),
  );
}
