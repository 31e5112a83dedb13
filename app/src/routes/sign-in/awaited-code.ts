import { inject, Injectable, signal } from '@angular/core';
import type { CodeSent } from '#shared/accounts/accounts-api';
import { SECOND } from '#shared/time/durations';
import { Settings } from '../../services/device/settings';

const KEY = 'awaited-code';

interface Awaited {
  identifier: string;
  sentAt: number;
  digits: number;
  expiresAt: number;
}

/** The code that is on its way. It outlasts the app, which the system may close while the user reads their mail. */
@Injectable()
export class AwaitedCode {
  private readonly settings = inject(Settings);
  private readonly awaited = signal<Awaited | undefined>(undefined);

  readonly value = this.awaited.asReadonly();

  constructor() {
    void this.settings.read<Awaited>(KEY).then((stored) => {
      if (stored?.identifier && stored.expiresAt > Date.now()) this.awaited.set(stored);
      else void this.settings.remove(KEY);
    });
  }

  expect(identifier: string, { digits, expiresInSeconds }: CodeSent): void {
    const sentAt = Date.now();
    this.awaited.set({ identifier, digits, sentAt, expiresAt: sentAt + expiresInSeconds * SECOND });
    void this.settings.write(KEY, this.awaited());
  }

  /** The screen keeps its step, since it is about to be left. */
  markUsed(): Promise<void> {
    return this.settings.remove(KEY);
  }

  giveUp(): void {
    this.awaited.set(undefined);
    void this.markUsed();
  }
}
