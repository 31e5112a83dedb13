import type { WebKeys } from '#shared/push/push-api';
import { DAY, SECOND } from '#shared/time/durations';

export interface Push {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** A later push with the same tag replaces this one. At most 32 letters and digits. */
  tag: string;
  /** Worth waking a sleeping phone for. */
  isUrgent: boolean;
}

export interface Recipient {
  token: string;
  keys: WebKeys | null;
}

export interface Gateway {
  /** Gives `dead` for a token that will never work again. Rejects with `PushFailure`, or when there is no answer. */
  send(recipient: Recipient, push: Push): Promise<'sent' | 'dead'>;
  close?(): void;
}

export const TIMEOUT = 5 * SECOND;

/** How long a gateway keeps a push for a device that is switched off. */
export const LIFE_SECONDS = DAY / SECOND;

interface Particulars {
  /** The same push would be refused again. */
  isFinal: boolean;
  /** The header of that name. */
  retryAfter?: string | null;
}

export class PushFailure extends Error {
  readonly isFinal: boolean;
  readonly waitSeconds: number;

  constructor(message: string, { isFinal, retryAfter }: Particulars) {
    super(message);
    this.isFinal = isFinal;
    this.waitSeconds = Math.min(Number(/^\d+$/.exec(retryAfter ?? '')?.[0] ?? 0), LIFE_SECONDS);
  }
}

export const isBusy = (status: number): boolean => status === 429 || status >= 500;
