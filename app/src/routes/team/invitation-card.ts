import { Component, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { companiesApi } from '#shared/companies/companies-api';
import type { Invitation } from '#shared/companies/company';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Memberships } from '../../services/memberships';
import { Dialogs } from '../../services/overlays/dialogs';
import { injectTexts } from '../../shared/language/current-language';
import { roleHints, teamTexts } from './team-texts';

@Component({
  selector: 'kv-invitation-card',
  imports: [RouterLink],
  host: { class: 'card accent' },
  template: `
    @let shown = invitation();
    <div>
      <p class="muted user-text">{{ t().invitedBy(shown.inviterName) }}</p>
      <h2 class="user-text">{{ shown.companyName }}</h2>
    </div>
    @if (shown.isAccepted) {
      <a class="btn primary" [routerLink]="screens.team" [queryParams]="{ company: shown.companyId }">{{
        t().toTeam
      }}</a>
    } @else if (shown.isExpired) {
      <p class="text-danger">{{ t().askAgain }}</p>
    } @else {
      <p>{{ hints()[shown.role] }}</p>
      <p class="muted small">{{ t().whatIsShared }}</p>
      <div class="cluster">
        <button type="button" class="btn primary" [disabled]="writing.disabled()" (click)="accept()">
          {{ t().accept }}
        </button>
        <button type="button" class="btn plain" [disabled]="writing.disabled()" (click)="decline()">
          {{ t().decline }}
        </button>
      </div>
    }
  `,
})
export class InvitationCard {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly memberships = inject(Memberships);

  readonly invitation = input.required<Invitation>();
  /** With the company's id, if it was joined. */
  readonly answered = output<string | undefined>();

  protected readonly t = injectTexts(teamTexts);
  protected readonly hints = injectTexts(roleHints);
  protected readonly screens = screens;
  protected readonly writing = injectWrite();

  protected async accept(): Promise<void> {
    const params = { id: this.invitation().id };
    const team = await this.writing.run(() => this.api.call(companiesApi.accept, { params }), {
      retry: () => this.accept(),
      done: this.t().joined,
    });
    if (!team) return;
    this.memberships.keep(team);
    this.answered.emit(team.id);
  }

  protected async decline(): Promise<void> {
    const { id, companyName: message } = this.invitation();
    const { declineTitle: title, decline: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message, confirm, danger: true }))) return;
    const reply = await this.writing.run(() => this.api.call(companiesApi.dropInvitation, { params: { id } }), {
      retry: () => this.decline(),
    });
    if (reply !== undefined) this.answered.emit(undefined);
  }
}
