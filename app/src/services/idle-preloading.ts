import { Injectable } from '@angular/core';
import type { PreloadingStrategy, Route } from '@angular/router';
import { catchError, EMPTY, switchMap, timer, type Observable } from 'rxjs';

/** Long enough for the first screen to get its data and pictures. */
const HEAD_START = 1500;

/** Fetches the routes marked `preload` once the first screen has had its turn. */
@Injectable({ providedIn: 'root' })
export class IdlePreloading implements PreloadingStrategy {
  preload(route: Route, load: () => Observable<unknown>): Observable<unknown> {
    if (!route.data?.['preload']) return EMPTY;
    return timer(HEAD_START).pipe(
      switchMap(load),
      catchError(() => EMPTY),
    );
  }
}
