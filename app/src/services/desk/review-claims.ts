import { inject, Injectable } from '@angular/core';
import { catchError, concatMap, EMPTY, filter, fromEvent, Observable, Subject } from 'rxjs';
import { deskApi } from '#shared/desk/desk-api';
import { pathOf } from '#shared/http/endpoint';
import { Api } from '../api/api';
import { apiUrl } from '../device/api-url';
import { RequestHeaders } from '../api/request-headers';
import { Session } from '../session/session';

/** Tells colleagues which listing this curator has on screen. */
@Injectable({ providedIn: 'root' })
export class ReviewClaims {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly headers = inject(RequestHeaders);
  private readonly steps = new Subject<{ step: 'take' | 'leave'; id: string }>();

  constructor() {
    // One at a time, or leaving could overtake taking. It is only a courtesy, so a failure is not shown.
    this.steps
      .pipe(
        filter(() => this.session.isCurator()),
        concatMap(({ step, id }) => this.api.call(deskApi[step], { params: { id } }).pipe(catchError(() => EMPTY))),
      )
      .subscribe();
  }

  /** The listing is taken for as long as this is subscribed to. */
  hold(id: string): Observable<never> {
    return new Observable(() => {
      this.steps.next({ step: 'take', id });
      const held = fromEvent(window, 'pagehide').subscribe(() => this.leaveWithPage(id));
      held.add(() => this.steps.next({ step: 'leave', id }));
      return held;
    });
  }

  /** Only a `keepalive` request outlives its tab. */
  private leaveWithPage(id: string): void {
    const request = { method: deskApi.leave.method, headers: this.headers.current(), keepalive: true };
    fetch(apiUrl(pathOf(deskApi.leave, { params: { id } })), request).catch(() => undefined);
  }
}
