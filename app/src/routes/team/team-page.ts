import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { albumsOutline, chevronForward, createOutline, globeOutline, peopleOutline, syncOutline } from 'ionicons/icons';
import { companiesApi } from '#shared/companies/companies-api';
import { MAX_COMPANIES, type Team } from '#shared/companies/company';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Memberships } from '../../services/memberships';
import { MovingIn } from '../../services/moving-in';
import { Dialogs } from '../../services/overlays/dialogs';
import { rereadOnChange } from '../../services/reread-on-change';
import { Session } from '../../services/session/session';
import { RegistryRows } from '../../shared/companies/registry-rows';
import { VerifiedChip } from '../../shared/companies/verified-chip';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { CompanySheet } from './company-sheet';
import { CurrentTeam } from './current-team';
import { InvitationCard } from './invitation-card';
import { InviteSheet } from './invite-sheet';
import { MemberList } from './member-list';
import { teamTexts } from './team-texts';
import { VerificationCard } from './verification-card';

@Component({
  selector: 'kv-team-page',
  templateUrl: './team-page.html',
  styleUrl: './team-page.scss',
  providers: [CurrentTeam, MovingIn],
  imports: [
    CompanySheet,
    EmptyState,
    InvitationCard,
    InviteSheet,
    IonIcon,
    MemberList,
    Page,
    ReadState,
    RegistryRows,
    RouterLink,
    VerificationCard,
    VerifiedChip,
  ],
})
export class TeamPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly memberships = inject(Memberships);

  /** For a member of several. */
  readonly company = input<string>();

  protected readonly t = injectTexts(teamTexts);
  protected readonly icons = { albumsOutline, chevronForward, createOutline, globeOutline, peopleOutline, syncOutline };
  protected readonly screens = screens;
  protected readonly session = inject(Session);
  protected readonly current = inject(CurrentTeam);
  protected readonly moving = inject(MovingIn);
  protected readonly leaving = injectWrite();
  protected readonly isCreating = signal(false);
  protected readonly isEditing = signal(false);
  protected readonly isInviting = signal(false);
  protected readonly mayCreate = computed(() => this.session.memberships().length < MAX_COMPANIES);
  protected readonly invitations = injectRead(() => this.api.call(companiesApi.invitations));
  protected readonly refresh = (): Promise<unknown> =>
    Promise.all([this.current.read.reload(), this.invitations.reload()]);

  constructor() {
    rereadOnChange(['notification'], this.invitations.reload);
    effect(() => {
      const id = this.company();
      untracked(() => this.current.chosenId.set(id));
    });
  }

  protected async moveAllIn({ id: companyId, name, privateListingCount }: Team): Promise<void> {
    await this.moving.moveAll({ companyId, name }, privateListingCount);
    await this.current.read.reload();
  }

  /** Whoever is alone in a company closes it by leaving. */
  protected async leave(team: Team): Promise<void> {
    const [t, id, isAlone] = [this.t(), team.id, team.members.length === 1];
    const question = isAlone
      ? { title: t.closeTitle, message: t.closeWarning, confirm: t.closeCompany }
      : { title: t.leaveTitle, message: t.leaveWarning, confirm: t.leave };
    if (!(await this.dialogs.confirm({ ...question, danger: true }))) return;
    const reply = await this.leaving.run(
      () =>
        isAlone
          ? this.api.call(companiesApi.close, { params: { id } })
          : this.api.call(companiesApi.removeMember, { params: { id, userId: this.session.userId() ?? '' } }),
      { retry: () => this.leave(team), done: isAlone ? t.closed : t.left },
    );
    if (reply !== undefined) this.memberships.drop(id);
  }
}
