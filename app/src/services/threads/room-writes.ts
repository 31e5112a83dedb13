import { inject, type Signal } from '@angular/core';
import type { Observable } from 'rxjs';
import { Api } from '../api/api';
import { injectWrite, type WriteOptions } from '../api/write';

/**
 * Rereads the room after a refusal too, since the usual cause is that somebody else moved first.
 * A request that holds anything typed needs its own `retry`.
 */
type Change = (request: (api: Api) => Observable<unknown>, options?: Partial<WriteOptions>) => Promise<boolean>;

export function injectRoomWrites(reload: () => unknown): { disabled: Signal<boolean>; change: Change } {
  const api = inject(Api);
  const writing = injectWrite();
  const change: Change = async (request, options = {}) => {
    const reply = await writing.run(() => request(api), { retry: () => change(request, options), ...options });
    void reload();
    return reply !== undefined;
  };
  return { disabled: writing.disabled, change };
}
