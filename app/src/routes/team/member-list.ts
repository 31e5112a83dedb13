import { Component, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { ellipsisVertical } from 'ionicons/icons';
import { asEmailOrPhone } from '#shared/accounts/way-in';
import { companiesApi } from '#shared/companies/companies-api';
import type { Invitation, Member, Team } from '#shared/companies/company';
import type { MemberRole } from '#shared/companies/membership';
import { screens } from '#shared/site/screens';
import { Sharing } from '../../services/device/sharing';
import { Choices } from '../../services/overlays/choices';
import { Dialogs } from '../../services/overlays/dialogs';
import { Session } from '../../services/session/session';
import { roleNames } from '../../shared/companies/company-texts';
import { injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { contactOf, formatPhone } from '../../utils/format-phone';
import { CurrentTeam } from './current-team';
import { teamTexts } from './team-texts';

/** The members, and under them those who are invited. */
@Component({
  selector: 'kv-member-list',
  imports: [IonIcon, DatePipe],
  host: { class: 'stack' },
  templateUrl: './member-list.html',
  styles: `
    .list-row {
      padding-right: 8px;
    }
    .cluster {
      gap: 2px 8px;
    }
  `,
})
export class MemberList {
  private readonly choices = inject(Choices);
  private readonly dialogs = inject(Dialogs);
  private readonly router = inject(Router);
  private readonly sharing = inject(Sharing);

  readonly team = input.required<Team>();

  protected readonly current = inject(CurrentTeam);
  protected readonly myId = inject(Session).userId;
  protected readonly contactOf = contactOf;
  protected readonly formatPhone = formatPhone;
  protected readonly t = injectTexts(teamTexts);
  protected readonly roles = injectTexts(roleNames);
  protected readonly icon = ellipsisVertical;

  protected async manageMember(member: Member): Promise<void> {
    const [t, { userId, name }, { id }] = [this.t(), member, this.team()];
    const params = { id, userId };
    const role = member.role === 'admin' ? 'broker' : 'admin';
    const isMe = userId === this.myId();
    const labels: Record<string, string> = {
      listings: t.showListings,
      ...(!(isMe && this.current.isLastAdmin()) && { role: role === 'admin' ? t.makeAdmin : t.makeBroker }),
      ...(!isMe && { remove: t.remove }),
    };
    const choice = await this.choices.choose(name, labels);
    if (choice === 'listings')
      await this.router.navigate(['/cabinet'], { queryParams: { company: id, member: userId } });
    if (choice === 'role' && (await this.confirmRole(name, role, isMe))) {
      const request = { params, body: { role } } as const;
      await this.current.change((api) => api.call(companiesApi.changeRole, request), { done: t.roleChanged });
    }
    const question = { title: t.removeTitle(name), message: t.removeWarning, confirm: t.remove, danger: true };
    if (choice === 'remove' && (await this.dialogs.confirm(question))) {
      await this.current.change((api) => api.call(companiesApi.removeMember, { params }), { done: t.removed });
    }
  }

  /** Asks before the two changes that an admin may be unable to undo. */
  private async confirmRole(name: string, role: MemberRole, isMe: boolean): Promise<boolean> {
    const t = this.t();
    if (role === 'admin') return this.dialogs.confirm({ title: name, message: t.adminWarning, confirm: t.makeAdmin });
    const question = { title: t.stepDownTitle, message: t.stepDownWarning, confirm: t.stepDown, danger: true };
    return !isMe || this.dialogs.confirm(question);
  }

  protected async manageInvitation({ id, companyId, companyName, identifier, role }: Invitation): Promise<void> {
    const { sendAgain, shareLink, withdraw, sent, withdrawn } = this.t();
    const choice = await this.choices.choose(formatPhone(identifier), { sendAgain, shareLink, withdraw });
    if (choice === 'shareLink') await this.sharing.shareLink({ title: companyName, path: screens.invitation(id) });
    if (choice === 'sendAgain') {
      const request = { params: { id: companyId }, body: { ...asEmailOrPhone(identifier), role } };
      await this.current.change((api) => api.call(companiesApi.invite, request), { done: sent });
    }
    if (choice === 'withdraw') {
      await this.current.change((api) => api.call(companiesApi.dropInvitation, { params: { id } }), {
        done: withdrawn,
      });
    }
  }
}
