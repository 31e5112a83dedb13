import { computed, inject, signal, type Signal } from '@angular/core';
import { lastValueFrom, type Observable } from 'rxjs';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { Connectivity } from '../connectivity';
import { Toasts } from '../overlays/toasts';
import { Session } from '../session/session';
import { asFailure, type ApiFailure } from './api-failure';

interface WriteOptions {
  /** Is shown what the server found wrong with each field. */
  form?: { showProblems(problems: Record<string, string>): void };
  /** The call needs no signed-in user. */
  guest?: boolean;
  /** A toast for success. */
  done?: string;
  /** Returns true when it has dealt with the refusal, so that no toast is due. */
  onRefusal?: (failure: ApiFailure) => boolean;
}

export interface Write {
  readonly busy: Signal<boolean>;
  /** Busy or offline. */
  readonly disabled: Signal<boolean>;
  /** The reply, or undefined once the user has been told why there is none. */
  run<T>(request: () => Observable<T>, options?: WriteOptions): Promise<T | undefined>;
}

/** Sends a change to the server, with sign-in before it and the app's one way of handling a failure after it. */
export function injectWrite(): Write {
  const session = inject(Session);
  const toasts = inject(Toasts);
  const { online } = inject(Connectivity);
  const t = injectTexts(commonTexts);
  const busy = signal(false);

  async function shouldRetry(failure: ApiFailure, { form, guest, onRefusal }: WriteOptions): Promise<boolean> {
    if (!failure.isRefusal) return toasts.offer(failure.message, t().retry, run);
    if (failure.status === 401 && !guest) return true;
    if (onRefusal?.(failure)) return false;
    if (failure.fields) form?.showProblems(failure.fields);
    // The message ends with the fields' API names, which say nothing to a user who sees each problem in its place.
    const causes = Object.values(failure.fields ?? {}).join('; ');
    toasts.show(causes ? `${failure.message.replace(/ \(.*\)$/s, '')}: ${causes}` : failure.message);
    return false;
  }

  async function run<T>(request: () => Observable<T>, options: WriteOptions = {}): Promise<T | undefined> {
    if (!online()) {
      toasts.show(t().needsConnection);
      return undefined;
    }
    if (!options.guest && !(await session.requireUser())) return undefined;
    if (busy()) return undefined;

    busy.set(true);
    toasts.withdrawOffer(run);
    let failure: ApiFailure;
    try {
      const reply = await lastValueFrom(request());
      if (options.done) toasts.show(options.done);
      return reply;
    } catch (error) {
      failure = asFailure(error);
    } finally {
      busy.set(false);
    }
    return (await shouldRetry(failure, options)) ? run(request, options) : undefined;
  }

  return { busy, disabled: computed(() => busy() || !online()), run };
}
