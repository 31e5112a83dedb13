import { computed, DestroyRef, inject, Injector, signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Router } from '@angular/router';
import { fromEvent, lastValueFrom, merge, type Observable } from 'rxjs';
import { screens } from '#shared/site/screens';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { Connectivity } from '../device/connectivity';
import { Toasts } from '../../shared/layout/toasts';
import { Session } from '../session/session';
import { asFailure, type ApiFailure } from './api-failure';

export interface WriteOptions {
  /**
   * What Retry does: the screen's own action, from its start, so that it reads the fields as they are by then.
   * The record that the action decides on is passed as it was shown.
   */
  retry: () => unknown;
  /** Is shown what the server found wrong with each field. */
  form?: { showProblems(problems: Record<string, string>): void };
  /** The call needs no signed-in user. */
  guest?: boolean;
  /** A toast for success. */
  done?: string;
  /** Puts an Undo button on that toast. */
  undo?: () => unknown;
  /** Returns true when it has dealt with the refusal, so that no toast is due. */
  onRefusal?: (failure: ApiFailure) => boolean;
}

export interface Write {
  readonly busy: Signal<boolean>;
  /** Busy or offline. */
  readonly disabled: Signal<boolean>;
  /** The reply, or undefined as soon as the user has been told why there is none. */
  run<T>(request: () => Observable<T>, options: WriteOptions): Promise<T | undefined>;
}

/** Sends a change to the server, with sign-in before it and the app's one way of handling a failure after it. */
export function injectWrite(): Write {
  const session = inject(Session);
  const toasts = inject(Toasts);
  const injector = inject(Injector);
  const life = inject(DestroyRef);
  const { online } = inject(Connectivity);
  const t = injectTexts(commonTexts);
  const busy = signal(false);

  // Retry belongs to the screen or sheet that failed, and must not send it once it is out of sight.
  let departures = 0;
  const depart = (): void => {
    departures++;
    toasts.withdrawOffer(run);
  };
  merge(fromEvent(document, 'ionViewWillLeave', { capture: true }), fromEvent(document, 'ionModalWillDismiss'))
    .pipe(takeUntilDestroyed())
    .subscribe(depart);
  life.onDestroy(depart);

  function explainRefusal(failure: ApiFailure, { form, onRefusal }: WriteOptions): void {
    if (onRefusal?.(failure)) return;
    if (failure.code === 'phone_not_proved') {
      toasts.offer(
        failure.message,
        { label: t().open, run: () => injector.get(Router).navigateByUrl(screens.privacy) },
        run,
      );
      return;
    }
    if (failure.fields) form?.showProblems(failure.fields);
    // The message ends with the fields' API names, which say nothing to a user who sees each problem in its place.
    const causes = Object.values(failure.fields ?? {}).join('; ');
    toasts.show(causes ? `${failure.message.replace(/ \(.*\)$/s, '')}: ${causes}` : failure.message);
  }

  async function run<T>(request: () => Observable<T>, options: WriteOptions): Promise<T | undefined> {
    if (!online()) {
      toasts.show(t().needsConnection);
      return undefined;
    }
    if (!options.guest && !(await session.requireUser())) return undefined;
    if (busy()) return undefined;

    busy.set(true);
    toasts.withdrawOffer(run);
    const departuresBefore = departures;
    let failure: ApiFailure;
    try {
      const reply = await lastValueFrom(request());
      if (options.done) toasts.show(options.done, options.undo);
      return reply;
    } catch (error) {
      failure = asFailure(error);
    } finally {
      busy.set(false);
    }

    const isConsentDue = failure.code === 'consent_due';
    if (isConsentDue) session.noteConsentDue();
    if ((failure.status === 401 || isConsentDue) && !options.guest) return run(request, options);
    if (failure.isRefusal) explainRefusal(failure, options);
    else if (departures > departuresBefore) toasts.show(failure.message);
    else toasts.offer(failure.message, { label: t().retry, run: options.retry }, run);
    return undefined;
  }

  return { busy, disabled: computed(() => busy() || !online()), run };
}
