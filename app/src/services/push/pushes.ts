import { inject, Injectable, signal } from '@angular/core';
import { firstValueFrom, from, timeout } from 'rxjs';
import { pushApi } from '#shared/push/push-api';
import { DAY, SECOND } from '#shared/time/durations';
import { injectTexts } from '../../shared/language/current-language';
import { Toasts } from '../../shared/layout/toasts';
import { deviceZone } from '../../utils/device-zone';
import { Api } from '../api/api';
import { ApiFailure } from '../api/api-failure';
import { isNative } from '../device/is-native';
import { Settings } from '../device/settings';
import { Session } from '../session/session';
import { nativeReceiver } from './native-receiver';
import { pushTexts, type Occasion } from './push-texts';
import { webReceiver } from './web-receiver';

export type PushState = 'unavailable' | 'blocked' | 'off' | 'on';

/** One user's choice on this device. */
interface Choice {
  userId: string | null;
  /** Absent until they have chosen. */
  isOn?: boolean;
  offeredAt?: number;
}

const KEY = 'push';
const OFFER_AGAIN_AFTER = 30 * DAY;
/** A device that cannot reach its push service may never answer. */
const LONGEST_SUBSCRIBING = 20 * SECOND;
const LONGEST_UNSUBSCRIBING = 2 * SECOND;

const within = <T>(limit: number, work: Promise<T>): Promise<T> => firstValueFrom(from(work).pipe(timeout(limit)));

/** Pushes to this device, in a browser or a phone app. */
@Injectable({ providedIn: 'root' })
export class Pushes {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly settings = inject(Settings);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(pushTexts);
  private readonly receiver = isNative ? nativeReceiver : webReceiver;
  private readonly known = signal<PushState | undefined>(undefined);
  private readonly working = signal(false);

  /** Unknown until the first `refresh`. */
  readonly state = this.known.asReadonly();
  readonly busy = this.working.asReadonly();

  async refresh(): Promise<void> {
    this.known.set(await this.findState());
  }

  /** A toast comes before the system's question, which can be refused only once. */
  async offer(occasion: Occasion): Promise<void> {
    const { isOn, offeredAt = 0 } = await this.choice();
    if (isOn !== undefined || Date.now() - offeredAt < OFFER_AGAIN_AFTER || (await this.findState()) !== 'off') return;
    await this.keep({ offeredAt: Date.now() });
    this.toasts.offer(this.t()[occasion], { label: this.t().turnOn, run: () => this.turnOn() });
  }

  turnOn(): Promise<void> {
    return this.change(async () => {
      await this.receiver.askPermission();
      if ((await this.receiver.permission()) !== 'granted') {
        this.toasts.show(this.t().notAllowed);
        return;
      }
      await this.register();
      await this.keep({ isOn: true });
      this.toasts.show(this.t().turnedOn);
    });
  }

  turnOff(): Promise<void> {
    return this.change(async () => {
      await firstValueFrom(this.api.call(pushApi.unregister));
      await this.leaveDevice();
      await this.keep({ isOn: false });
    });
  }

  /** The token, the time zone, the permission or the sign-in may have changed. After a failure, the next start tries again. */
  async renew(): Promise<void> {
    if (!(await this.choice()).isOn || !(await this.receiver.isAvailable())) return;
    const isAllowed = (await this.receiver.permission()) === 'granted';
    await (isAllowed ? this.register() : firstValueFrom(this.api.call(pushApi.unregister))).catch(() => false);
  }

  /** Ends the subscription on the device itself, which works even when the server cannot be told. */
  async leaveDevice(): Promise<void> {
    const choice = await this.settings.read<Choice>(KEY);
    await this.settings.remove(KEY);
    if (choice?.isOn && (await this.receiver.isAvailable()))
      await within(LONGEST_UNSUBSCRIBING, this.receiver.unsubscribe()).catch(() => false);
  }

  onTap(open: (path: string) => void): void {
    this.receiver.onTap?.(open);
  }

  private async findState(): Promise<PushState> {
    if (!(await this.receiver.isAvailable())) return 'unavailable';
    const served = await firstValueFrom(this.api.call(pushApi.gateways)).catch(() => undefined);
    if (served?.gateways.includes(this.receiver.gateway) === false) return 'unavailable';
    const permission = await this.receiver.permission();
    if (permission === 'denied') return 'blocked';
    return permission === 'granted' && (await this.choice()).isOn ? 'on' : 'off';
  }

  private async register(): Promise<void> {
    const { webKey } = await firstValueFrom(this.api.call(pushApi.gateways));
    const address = await within(
      LONGEST_SUBSCRIBING,
      this.receiver.subscribe({ webKey, channelName: this.t().channel }),
    );
    await firstValueFrom(this.api.call(pushApi.register, { body: { address, timeZone: deviceZone() } }));
  }

  private async change(work: () => Promise<void>): Promise<void> {
    if (this.working()) return;
    this.working.set(true);
    try {
      await work();
    } catch (error) {
      const failure = error instanceof ApiFailure ? error : undefined;
      this.toasts.show(Object.values(failure?.fields ?? {})[0] ?? failure?.message ?? this.t().unreachable);
    }
    await this.refresh().finally(() => this.working.set(false));
  }

  private async choice(): Promise<Choice> {
    const [stored, userId] = [await this.settings.read<Choice>(KEY), this.session.userId()];
    return stored?.userId === userId ? stored : { userId };
  }

  private keep(choice: Omit<Choice, 'userId'>): Promise<void> {
    return this.settings.write(KEY, { ...choice, userId: this.session.userId() });
  }
}
