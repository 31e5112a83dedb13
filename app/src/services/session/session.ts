import { computed, inject, Injectable, signal } from '@angular/core';
import type { User } from '#shared/accounts/user';
import { Settings } from '../device/settings';
import { OfflineStore } from '../offline/offline-store';
import { SignInTrip } from './sign-in-trip';

const KEY = 'session';

/** The user's id outlives an ended sign-in, so that their drafts are kept for them and from anybody else. */
type Stored = { token: string; user: User } | { token: null; user: Pick<User, 'id'> };

@Injectable({ providedIn: 'root' })
export class Session {
  private readonly settings = inject(Settings);
  private readonly store = inject(OfflineStore);
  private readonly trip = inject(SignInTrip);
  private readonly stored = signal<Stored | undefined>(undefined);

  private readonly holder = computed(() => {
    const stored = this.stored();
    return stored?.token ? stored.user : null;
  });

  readonly token = computed(() => this.stored()?.token ?? null);
  /** Until a curator has done this, the token opens nothing and the app treats them as a guest. */
  readonly secondFactorDue = computed(() => this.holder()?.secondFactorDue ?? null);
  readonly user = computed(() => (this.secondFactorDue() ? null : this.holder()));
  readonly userId = computed(() => this.user()?.id ?? null);
  readonly isCurator = computed(() => this.user()?.role === 'curator');
  /** A user whom an older version stored has none. */
  readonly memberships = computed(() => this.user()?.memberships ?? []);
  /** Signed in, with Profile setup done and the present consent given. */
  readonly isReady = computed(() => !!this.user()?.consentAt && !this.user()?.isConsentDue);

  worksAt(companyId: string | null | undefined): boolean {
    return this.memberships().some((each) => each.companyId === companyId);
  }

  async restore(): Promise<void> {
    this.stored.set(await this.settings.read<Stored>(KEY));
  }

  /** Says whether somebody else was using this device, whose screens may still be open. */
  async begin(token: string, user: User): Promise<{ replacedAnother: boolean }> {
    const previous = this.stored()?.user;
    const replacedAnother = !!previous && previous.id !== user.id;
    if (replacedAnother) await this.store.clearAll();
    await this.keep({ token, user });
    return { replacedAnother };
  }

  setUser(user: User): void {
    const token = this.token();
    if (token && user.id === this.holder()?.id) void this.keep({ token, user });
  }

  noteConsentDue(): void {
    const user = this.user();
    if (user) this.setUser({ ...user, isConsentDue: true });
  }

  /** Takes the token that was refused, since a late 401 must not end a newer sign-in. */
  expire(token: string | null): void {
    const stored = this.stored();
    if (!token || stored?.token !== token) return;
    void this.keep({ token: null, user: { id: stored.user.id } });
    void this.store.clearPrivateCopies();
  }

  async erase(): Promise<void> {
    this.stored.set(undefined);
    await this.settings.remove(KEY);
    await this.store.clearAll();
  }

  /** Goes through Sign-in and Profile setup if they are due, and comes back. False when the user gave up. */
  async requireUser(): Promise<boolean> {
    if (!this.isReady()) await this.trip.make(this.dueScreen());
    return this.isReady();
  }

  dueScreen(): string {
    return this.user() ? '/profile-setup' : '/sign-in';
  }

  private keep(stored: Stored): Promise<void> {
    this.stored.set(stored);
    return this.settings.write(KEY, stored);
  }
}
