import { Injectable, signal } from '@angular/core';
import { Network } from '@capacitor/network';
import { Subject } from 'rxjs';
import { pathOf } from '#shared/http/endpoint';
import { siteApi } from '#shared/site/site-api';
import { SECOND } from '#shared/time/durations';
import type { OnlineStatus } from '../../shared/layout/online-status';
import { apiUrl, BYPASS_WORKER } from './api-url';

const PROBE_TIMEOUT = 8 * SECOND;
const PROBE_PAUSE = 5 * SECOND;

/** Online means that our server answers. The network plugin is only a hint: on a VPN it errs both ways. */
@Injectable({ providedIn: 'root' })
export class Connectivity implements OnlineStatus {
  private readonly isOnline = signal(true);
  private isProbing = false;
  private nextProbe?: ReturnType<typeof setTimeout>;

  readonly online = this.isOnline.asReadonly();
  readonly restored = new Subject<void>();

  constructor() {
    const takeHint = ({ connected }: { connected: boolean }): void => {
      if (!connected) this.isOnline.set(false);
      if (!this.isOnline()) this.doubt();
    };
    void Network.addListener('networkStatusChange', takeHint);
    void Network.getStatus().then(takeHint);
  }

  noteAnswer(): void {
    clearTimeout(this.nextProbe);
    if (this.isOnline()) return;
    this.isOnline.set(true);
    this.restored.next();
  }

  /** Asks the server whether it is there, and keeps asking until it is. */
  doubt(): void {
    if (!this.isProbing) void this.probe();
  }

  private async probe(): Promise<void> {
    clearTimeout(this.nextProbe);
    this.isProbing = true;
    const options = { headers: BYPASS_WORKER, cache: 'no-store', signal: AbortSignal.timeout(PROBE_TIMEOUT) } as const;
    const reply = await fetch(apiUrl(pathOf(siteApi.health, {})), options).catch(() => undefined);
    this.isProbing = false;
    if (reply && reply.status < 500) {
      this.noteAnswer();
    } else {
      this.isOnline.set(false);
      this.nextProbe = setTimeout(() => this.doubt(), PROBE_PAUSE);
    }
  }
}
