import { inject, Injectable } from '@angular/core';
import type { Team } from '#shared/companies/company';
import type { Membership } from '#shared/companies/membership';
import { Session } from './session/session';

/** Brings the signed-in user level with a reply about their team, ahead of the next read of the profile. */
@Injectable({ providedIn: 'root' })
export class Memberships {
  private readonly session = inject(Session);

  keep({ id: companyId, name, myRole: role }: Team): void {
    const all = this.session.memberships();
    const place = all.findIndex((each) => each.companyId === companyId);
    this.set(all.toSpliced(place < 0 ? all.length : place, 1, { companyId, name, role }));
  }

  drop(companyId: string): void {
    this.set(this.session.memberships().filter((each) => each.companyId !== companyId));
  }

  private set(memberships: Membership[]): void {
    const user = this.session.user();
    if (user) this.session.setUser({ ...user, memberships });
  }
}
