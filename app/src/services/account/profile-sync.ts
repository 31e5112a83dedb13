import { computed, effect, inject, untracked } from '@angular/core';
import { takeUntilDestroyed, toObservable } from '@angular/core/rxjs-interop';
import { EMPTY, skip, switchMap } from 'rxjs';
import { accountsApi } from '#shared/accounts/accounts-api';
import { injectLanguage } from '../../shared/language/current-language';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { injectRead } from '../api/read';
import { LiveUpdates } from '../live-updates';
import { Session } from '../session/session';

/** Learns of a changed role or membership, or a suspension, and tells the server in which language to write to the user. */
export function syncProfile(): void {
  const api = inject(Api);
  const session = inject(Session);
  const language = injectLanguage();
  const profile = injectRead(() => (session.isReady() ? api.call(accountsApi.me) : null));

  // The lifting of a suspension comes with a notification.
  const live = inject(LiveUpdates);
  const notified = live.on('notification');
  toObservable(computed(() => Boolean(profile.value()?.suspendedReason)))
    .pipe(
      switchMap((isSuspended) => (isSuspended ? notified : EMPTY)),
      takeUntilDestroyed(),
    )
    .subscribe(() => void profile.reload());

  // A change of membership ends the stream, and the topic fires when it opens again.
  toObservable(computed(() => session.memberships().length > 0))
    .pipe(
      switchMap((isMember) => (isMember ? live.on('company') : EMPTY)),
      takeUntilDestroyed(),
    )
    .subscribe(() => void profile.reload());

  // A profile that was on its way as the user joined or left a company would undo that.
  toObservable(computed(() => session.memberships().length))
    .pipe(skip(1), takeUntilDestroyed())
    .subscribe(() => void profile.reload());

  effect(() => {
    const user = profile.value();
    if (user) untracked(() => session.setUser(user));
  });

  effect((onCleanup) => {
    const user = profile.value();
    if (!user || user.language === language()) return;
    const change = api.call(accountsApi.changeMe, { body: { language: language() } });
    // After a failure, the next reread of the profile tries again.
    const sending = untracked(() => change.subscribe({ next: profile.set, error: asFailure }));
    onCleanup(() => sending.unsubscribe());
  });
}
