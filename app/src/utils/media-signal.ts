import { signal, type Signal } from '@angular/core';

/** Whether a media query matches, for the life of the page. */
export function mediaSignal(query: string): Signal<boolean> {
  const media = matchMedia(query);
  const matches = signal(media.matches);
  media.addEventListener('change', (event) => matches.set(event.matches));
  return matches.asReadonly();
}
