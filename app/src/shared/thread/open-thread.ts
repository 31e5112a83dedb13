import type { Signal } from '@angular/core';
import type { DealMessage } from '#shared/deals/deal-message';
import type { Party } from '#shared/deals/deal-workflow';
import type { Deal } from '#shared/deals/deal';
import type { Reading } from '../states/screen-reads';

/** What the words of a thread depend on. */
export interface ThreadSetting {
  kind: Deal['kind'];
  party: Party;
  offeredBy?: Deal['listing']['offeredBy'];
  timeZone?: string;
}

export interface ThreadLines extends Reading {
  /** Newest first. */
  readonly items: Signal<DealMessage[]>;
  readonly savedAt: Signal<string | undefined>;
  readonly hasEarlier: Signal<boolean>;
  readonly cannotLoadEarlier: Signal<boolean>;
  readonly loadEarlier: () => Promise<void>;
}

export interface Typed {
  text: string;
  isNote: boolean;
}

/** A deal's or a conversation's thread, as `kv-thread` and `kv-composer` need it. `injectThread` makes one. */
export interface OpenThread {
  readonly lines: ThreadLines;
  readonly draft: { readonly value: Signal<Typed>; change(part: Partial<Typed>): void };
  readonly userId: Signal<string | null | undefined>;
  /** The app is in front of its user. */
  readonly isWatched: Signal<boolean>;
  readonly online: Signal<boolean>;
  readonly canSend: Signal<boolean>;
  send(isNote: boolean): Promise<void>;
  markRead(messageId: string): void;
}

/** For a thread that takes files. */
export interface Attaching {
  readonly uploadProgress: Signal<number | undefined>;
  readonly cannotUpload: Signal<boolean>;
  upload(): unknown;
}
