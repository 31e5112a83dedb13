import { computed, inject } from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import { Router } from '@angular/router';
import {
  auditTime,
  catchError,
  combineLatest,
  concatMap,
  distinctUntilChanged,
  EMPTY,
  filter,
  map,
  merge,
  mergeMap,
} from 'rxjs';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { TAPPED } from '#shared/push/push-names';
import { SECOND } from '#shared/time/durations';
import { Api } from '../api/api';
import { AppLifecycle } from '../device/app-lifecycle';
import { Session } from '../session/session';
import { Pushes } from './pushes';

const RENEW_AT_MOST_EVERY = 15 * SECOND;

/** Keeps this device registered, opens a tapped push, and marks its notification read. */
export function followPushes(): void {
  const [api, pushes, router, session] = [inject(Api), inject(Pushes), inject(Router), inject(Session)];
  // A curator has a token before their second factor, and nothing can be done with it until then.
  const token = toObservable(computed(() => (session.isReady() ? session.token() : null)));

  merge(token, inject(AppLifecycle).resumed.pipe(auditTime(RENEW_AT_MOST_EVERY)))
    .pipe(
      filter(() => session.isReady()),
      concatMap(() => pushes.renew()),
      takeUntilDestroyed(),
    )
    .subscribe();

  pushes.onTap((path) => void router.navigateByUrl(path));

  combineLatest([router.routerState.root.fragment, token])
    .pipe(
      map(([fragment, signIn]) => (signIn && fragment?.startsWith(TAPPED) ? fragment.slice(TAPPED.length) : '')),
      distinctUntilChanged(),
      filter(Boolean),
      mergeMap((id) => api.call(notificationsApi.read, { params: { id } }).pipe(catchError(() => EMPTY))),
      takeUntilDestroyed(),
    )
    .subscribe();
}
