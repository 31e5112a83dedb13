import { Injectable } from '@angular/core';
import type { PreloadingStrategy, Route } from '@angular/router';
import { catchError, debounceTime, EMPTY, fromEvent, startWith, switchMap, take, timer, type Observable } from 'rxjs';

/** Long enough for the first screen to get its data and pictures. */
const HEAD_START = 1400;
const STILL_FOR = 100;

/** Starting the routes' code takes a slow phone some ten frames, which a moving list would show. */
function whenStill(): Observable<unknown> {
  return fromEvent(document, 'scroll', { capture: true }).pipe(startWith(null), debounceTime(STILL_FOR), take(1));
}

/** Fetches the routes marked `preload` once the first screen has had its turn. */
@Injectable({ providedIn: 'root' })
export class IdlePreloading implements PreloadingStrategy {
  preload(route: Route, load: () => Observable<unknown>): Observable<unknown> {
    if (!route.data?.['preload']) return EMPTY;
    return timer(HEAD_START).pipe(
      switchMap(whenStill),
      switchMap(load),
      catchError(() => EMPTY),
    );
  }
}
