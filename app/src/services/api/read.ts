import { computed, DestroyRef, effect, inject, signal, untracked, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { EMPTY, filter, finalize, Subscription, type Observable } from 'rxjs';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { StrayTaps } from '../../shared/layout/stray-taps';
import { showOnScreen } from '../../shared/states/screen-reads';
import { OfflineStore, type StoreEntry } from '../offline/offline-store';
import { Session } from '../session/session';
import { ApiFailure, asFailure } from './api-failure';
import { injectScreenPresence } from './screen-presence';

export interface ReadOptions {
  /** Where the last reply is kept on the device, to show before the next one comes. */
  cache?: () => StoreEntry | null;
  /** Leaves the old value on screen while a changed request is under way. */
  keepPrevious?: boolean;
  /** False stops the rereads on returning to the screen, resuming the app and reconnecting. */
  rereads?: false | (() => boolean);
}

export interface Read<T> {
  readonly value: Signal<T | undefined>;
  readonly loading: Signal<boolean>;
  readonly failure: Signal<ApiFailure | undefined>;
  /** When the value was stored, while it comes from the device and not from the server. */
  readonly savedAt: Signal<string | undefined>;
  /** The value is a stored one, or answers an earlier request, and its replacement is on its way. */
  readonly isOutdated: Signal<boolean>;
  readonly reload: () => Promise<void>;
  readonly set: (value: T) => void;
}

/** Keeps the reply to a request, and asks again when the request's signals or the user change. The latest reply wins. */
export function injectRead<T>(request: () => Observable<T> | null, options: ReadOptions = {}): Read<T> {
  const session = inject(Session);
  const store = inject(OfflineStore);
  const strayTaps = inject(StrayTaps);
  const t = injectTexts(commonTexts);
  const screen = injectScreenPresence();

  const source = computed(request);
  const value = signal<T | undefined>(undefined);
  const loading = signal(true);
  const failure = signal<ApiFailure | undefined>(undefined);
  const savedAt = signal<string | undefined>(undefined);
  let running = Subscription.EMPTY;
  const isAnswered = signal(false);
  let wasAnsweredForUser = false;

  function accept(reply: T): void {
    if (untracked(value) !== undefined && untracked(() => isAnswered() || savedAt())) strayTaps.watchNextRender();
    isAnswered.set(true);
    wasAnsweredForUser = !!untracked(session.userId);
    value.set(reply);
    failure.set(undefined);
    savedAt.set(undefined);
    const entry = untracked(() => options.cache?.());
    if (entry) void store.write(entry, reply);
  }

  function fail(reported: ApiFailure): void {
    // A guest is told that a private record does not exist, which is not so for the user whose sign-in has ended.
    const hasLostAccess = reported.status === 404 && wasAnsweredForUser && !session.userId();
    const cause = hasLostAccess ? new ApiFailure(401, { code: 'signed_out', message: t().signInToContinue }) : reported;
    failure.set(cause);
    const isWithdrawn = [401, 403, 404].includes(cause.status);
    if (isWithdrawn || (!isAnswered() && savedAt() === undefined)) value.set(undefined);
    if (isWithdrawn) {
      isAnswered.set(true);
      savedAt.set(undefined);
      const entry = options.cache?.();
      if (entry) void store.remove(entry);
    }
    // A request that is made only for a signed-in user has gone with the token, and browsing goes on.
    if (cause.status === 401 && source() && screen.isShown()) void session.requireUser();
  }

  function reload(): Promise<void> {
    return new Promise((resolve) => {
      running.unsubscribe();
      const reply = untracked(source);
      loading.set(true);
      failure.set(undefined);
      const finish = (): void => {
        loading.set(false);
        resolve();
      };
      running = untracked(() =>
        (reply ?? EMPTY)
          .pipe(finalize(finish))
          .subscribe({ next: accept, error: (error: unknown) => fail(asFailure(error)) }),
      );
    });
  }

  function set(newer: T): void {
    // A reply that is already on its way may be older, and would undo this. A change to an old value is still old.
    const needsReread = !running.closed || untracked(() => !isAnswered() || !!failure());
    accept(newer);
    if (needsReread) void reload();
  }

  async function showStored(isCurrent: () => boolean): Promise<void> {
    const entry = source() && options.cache?.();
    const stored = entry && (await store.read<T>(entry));
    if (!stored || !isCurrent() || isAnswered()) return;
    value.set(stored.value);
    savedAt.set(stored.savedAt);
  }

  let lastSource: Observable<T> | null = null;
  effect((onCleanup) => {
    const isNewRequest = source() !== lastSource;
    lastSource = source();
    const isGuest = !session.userId();
    let isCurrent = true;
    onCleanup(() => (isCurrent = false));
    untracked(() => {
      // Not left to the reply: by then Sign-in may have covered this screen, which is then no longer drawn.
      if (isGuest && (wasAnsweredForUser || savedAt()) && options.cache?.()?.scope === 'private') {
        value.set(undefined);
        savedAt.set(undefined);
      }
      if (isNewRequest) {
        isAnswered.set(false);
        wasAnsweredForUser = false;
        savedAt.set(undefined);
        if (!options.keepPrevious || !source()) value.set(undefined);
        void showStored(() => isCurrent);
      }
      void reload();
    });
  });

  const { rereads = (): boolean => true } = options;
  if (rereads) screen.revisited.pipe(filter(rereads), takeUntilDestroyed()).subscribe(() => void reload());
  inject(DestroyRef).onDestroy(() => running.unsubscribe());

  const isOutdated = computed(() => value() !== undefined && !isAnswered() && loading());
  const read = { value, loading, failure, savedAt, isOutdated, reload, set };
  showOnScreen(read);
  return read;
}
