import { computed, inject, type Signal } from '@angular/core';
import { catchError, EMPTY, type Observable } from 'rxjs';
import type { conversationsApi } from '#shared/conversations/conversations-api';
import { MAX_MESSAGE } from '#shared/deals/deal-message';
import type { dealsApi } from '#shared/deals/deals-api';
import type { OpenThread } from '../../shared/thread/open-thread';
import { Api } from '../api/api';
import { injectWrite } from '../api/write';
import { AppLifecycle } from '../device/app-lifecycle';
import { Connectivity } from '../device/connectivity';
import { injectPushOffer } from '../push/push-offer';
import { Session } from '../session/session';
import { MessageDraft } from './message-draft';
import { injectThreadRead } from './thread-read';

interface ThreadSource {
  /** Empty until there is a thread to read. */
  id: Signal<string>;
  endpoints: typeof dealsApi | typeof conversationsApi;
  /** Where the unsent words are kept. Empty until that is known. */
  draftKey: Signal<string>;
  post: (text: string, options: { isNote: boolean; idempotencyKey: string }) => Observable<unknown>;
  /** Rereads the whole room. */
  reload: () => Promise<unknown>;
}

export function injectThread({ id, endpoints, draftKey, post, reload }: ThreadSource): OpenThread {
  const api = inject(Api);
  const sending = injectWrite();
  const offerPush = injectPushOffer('reply');
  const lines = injectThreadRead(id, endpoints.messages);
  const draft = new MessageDraft(draftKey, lines);
  const canSend = computed(() => {
    const { length } = draft.value().text.trim();
    return length > 0 && length <= MAX_MESSAGE && !sending.disabled();
  });

  async function send(isNote: boolean): Promise<void> {
    const { idempotencyKey } = draft.value();
    const text = draft.dispatch();
    const sent = await sending.run(() => post(text, { isNote, idempotencyKey }), {
      retry: () => canSend() && send(isNote),
    });
    if (sent) draft.confirm();
    if (sent && !isNote) offerPush();
    await reload();
  }

  return {
    lines,
    draft,
    canSend,
    send,
    userId: inject(Session).userId,
    isWatched: inject(AppLifecycle).isActive,
    online: inject(Connectivity).online,
    // If this fails, the messages only stay unread.
    markRead: (messageId) =>
      api
        .call(endpoints.markRead, { params: { id: id() }, body: { messageId } })
        .pipe(catchError(() => EMPTY))
        .subscribe(),
  };
}
