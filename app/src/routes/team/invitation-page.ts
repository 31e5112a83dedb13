import { Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { mailOpenOutline } from 'ionicons/icons';
import { waysInOf } from '#shared/accounts/way-in';
import { companiesApi } from '#shared/companies/companies-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { Session } from '../../services/session/session';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { formatPhone } from '../../utils/format-phone';
import { InvitationCard } from './invitation-card';
import { teamTexts } from './team-texts';

/** Where an invitation's mail leads. */
@Component({
  selector: 'kv-invitation-page',
  imports: [Page, RouterLink, EmptyState, ReadState, InvitationCard],
  template: `
    @let failure = read.failure();
    <kv-page [heading]="t().invitation" back="/account" width="narrow">
      @if (read.value(); as invitation) {
        <kv-invitation-card [invitation]="invitation" (answered)="goOn($event)" />
      } @else if (failure?.status === 404) {
        <kv-empty-state
          [icon]="icon"
          [heading]="t().notForYou"
          [text]="failure?.message + '. ' + t().signedInAs(waysIn())"
        >
          <a class="btn primary" routerLink="/account">{{ t().toAccount }}</a>
        </kv-empty-state>
      } @else {
        <kv-read-state [read]="read" [count]="1" />
      }
    </kv-page>
  `,
})
export class InvitationPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);

  readonly id = input.required<string>();

  protected readonly t = injectTexts(teamTexts);
  protected readonly icon = mailOpenOutline;
  private readonly user = inject(Session).user;
  protected readonly waysIn = computed(() => waysInOf(this.user()).map(formatPhone).join(', '));
  protected readonly read = injectRead(() => this.api.call(companiesApi.invitation, { params: { id: this.id() } }));

  protected goOn(company: string | undefined): void {
    void this.router.navigate([company ? screens.team : '/account'], { queryParams: { company }, replaceUrl: true });
  }
}
