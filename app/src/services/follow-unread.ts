import type { Injector } from '@angular/core';
import {
  auditTime,
  catchError,
  EMPTY,
  map,
  merge,
  startWith,
  switchMap,
  tap,
  type Observable,
  type Subject,
} from 'rxjs';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { Api } from './api/api';
import { AppLifecycle } from './device/app-lifecycle';
import { LiveUpdates } from './live-updates';

/** A bulk action can send hundreds of events at once. */
const GATHER_FOR = 150;

/** The unread count now, and after each change. */
export function followUnread(
  injector: Injector,
  { changed, recount }: Record<'changed' | 'recount', Subject<void>>,
): Observable<number> {
  const [api, live] = [injector.get(Api), injector.get(LiveUpdates)];
  return merge(live.on('notification'), injector.get(AppLifecycle).resumed, recount).pipe(
    auditTime(GATHER_FOR),
    tap(() => changed.next()),
    startWith(undefined),
    switchMap(() => api.call(notificationsApi.unread).pipe(catchError(() => EMPTY))),
    map(({ unread }) => unread),
  );
}
