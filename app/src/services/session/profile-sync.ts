import { effect, inject, untracked } from '@angular/core';
import { accountsApi } from '#shared/accounts/accounts-api';
import { injectLanguage } from '../../shared/language/current-language';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { injectRead } from '../api/read';
import { Session } from './session';

/** Learns of a changed role or a suspension, and tells the server in which language to write to the user. */
export function syncProfile(): void {
  const api = inject(Api);
  const session = inject(Session);
  const language = injectLanguage();
  const profile = injectRead(() => (session.isReady() ? api.call(accountsApi.me) : null));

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
