import { computed, inject, Injectable } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { EMPTY, filter, merge, Observable, repeat, retry, share, Subject, switchMap, timer } from 'rxjs';
import { pathOf } from '#shared/http/endpoint';
import { liveApi, type LiveEvent } from '#shared/live/live-api';
import { SECOND } from '#shared/time/durations';
import { readEventStream } from '../utils/event-stream';
import { apiUrl } from './device/api-url';
import { RequestHeaders } from './api/request-headers';
import { Connectivity } from './device/connectivity';
import { AppLifecycle } from './device/app-lifecycle';
import { Session } from './session/session';

const LONGEST_PAUSE = 10 * SECOND;

const ID_OF: Partial<Record<LiveEvent['topic'], keyof LiveEvent>> = { deal: 'dealId', conversation: 'conversationId' };

/** Grows with each failure, and is spread out so that a restarted server is not met by everyone at once. */
function pause(failures: number): Observable<unknown> {
  return timer(Math.min(SECOND * 2 ** failures, LONGEST_PAUSE) * (0.5 + Math.random() / 2));
}

/** What has changed on the server for the signed-in user. One stream serves every listener. */
@Injectable({ providedIn: 'root' })
export class LiveUpdates {
  private readonly session = inject(Session);
  private readonly headers = inject(RequestHeaders);
  private readonly online = inject(Connectivity).online;
  private readonly isActive = inject(AppLifecycle).isActive;
  private readonly opened = new Subject<void>();

  // A hidden tab gives up its stream: a browser allows only six connections to a server.
  private readonly events = toObservable(
    computed(() => this.online() && this.isActive() && !this.session.secondFactorDue() && this.session.token()),
  ).pipe(
    switchMap((token) =>
      token
        ? this.stream(token).pipe(
            repeat({ delay: () => pause(0) }),
            retry({ delay: (_, failures) => pause(failures), resetOnSuccess: true }),
          )
        : EMPTY,
    ),
    share(),
  );

  /** Fires on a change to the topic, or to its one record with this id, and when the stream opens: until then a change goes unheard. */
  on(topic: LiveEvent['topic'], id?: () => string | undefined): Observable<unknown> {
    const changes = this.events.pipe(
      filter((event) => event?.topic === topic && (!id || event[ID_OF[topic] ?? 'listingId'] === id())),
    );
    return merge(changes, this.opened);
  }

  /** Gives `null` on opening, so that even a quiet stream ends the run of failures. */
  private stream(token: string): Observable<LiveEvent | null> {
    return new Observable((subscriber) => {
      const stop = new AbortController();
      const listen = async (): Promise<void> => {
        const reply = await fetch(apiUrl(pathOf(liveApi.events, {})), {
          headers: this.headers.current(),
          signal: stop.signal,
        });
        if (reply.status === 401) this.session.expire(token);
        if (!reply.ok || !reply.body) throw new Error(`The event stream was refused with ${reply.status}`);
        this.opened.next();
        subscriber.next(null);
        await readEventStream(reply.body, (data) => subscriber.next(JSON.parse(data) as LiveEvent));
      };
      listen().then(
        () => subscriber.complete(),
        (error: unknown) => subscriber.error(error),
      );
      return (): void => stop.abort();
    });
  }
}
