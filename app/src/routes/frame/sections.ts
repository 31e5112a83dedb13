import { computed, inject, type Signal } from '@angular/core';
import {
  heartOutline,
  notificationsOutline,
  personCircleOutline,
  searchOutline,
  shieldCheckmarkOutline,
} from 'ionicons/icons';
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
  icon: string;
  label: string;
  badge: { shown: string; spoken: string } | null;
}

/** The main sections, for the tab bar of a phone and the top bar of a wide screen. */
export function injectSections(): Signal<Section[]> {
  const t = injectTexts(frameTexts);
  const session = inject(Session);
  const unread = inject(UnreadCount).value;
  const badge = computed(() =>
    unread() > 0
      ? { shown: unread() > MOST_SHOWN ? `${MOST_SHOWN}+` : String(unread()), spoken: t().unread(unread()) }
      : null,
  );
  return computed(() =>
    (Object.keys(ICONS) as (keyof typeof ICONS)[])
      .filter((name) => name !== 'curator' || session.isCurator())
      .map((name) => ({ name, icon: ICONS[name], label: t()[name], badge: name === 'inbox' ? badge() : null })),
  );
}
