import { defer, tap, type Observable } from 'rxjs';
import { randomId } from '../../utils/random-id';
import { ApiFailure } from './api-failure';

/**
 * A call that got no clear answer may still have made its record. Its key is kept, so that the same call made again,
 * by Retry or by the same button, gets that record and not a second one.
 */
export class IdempotencyKeys {
  private readonly unsettled = new Map<string | Blob, string>();

  use<T>(call: string | Blob, send: (key: string) => Observable<T>): Observable<T> {
    return defer(() => {
      const key = this.unsettled.get(call) ?? randomId();
      this.unsettled.delete(call);
      return send(key).pipe(
        tap({
          error: (error: unknown) => {
            const isSettled = error instanceof ApiFailure && error.isRefusal && ![401, 429].includes(error.status);
            if (!isSettled) this.unsettled.set(call, key);
          },
        }),
      );
    });
  }
}
