import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { personCircleOutline } from 'ionicons/icons';
import { switchMap } from 'rxjs';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { dealsApi } from '#shared/deals/deals-api';
import { leasesApi } from '#shared/leases/leases-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { DeviceDrafts } from '../../services/listings/device-drafts';
import { rereadOnChange } from '../../services/reread-on-change';
import { Dialogs } from '../../services/overlays/dialogs';
import { Session } from '../../services/session/session';
import { SignOut } from '../../services/account/sign-out';
import { rereadOnDealChange } from '../../services/deal-changes';
import { DealRow } from '../../shared/deals/deal-row';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { hasManyListings } from '../../shared/listings/many-listings';
import { MyListingRow } from '../../shared/listings/my-listing-row';
import { ReadState } from '../../shared/states/read-state';
import { SignInInvite } from '../../shared/states/sign-in-invite';
import { AccountLinks } from './account-links';
import { accountTexts } from './account-texts';
import { DeviceDraftRow } from './device-draft-row';
import { DevicePreferences } from './device-preferences';
import { ProfileCard } from './profile-card';

/** The latest few; each section links to its whole list. */
const LATEST = { query: { limit: 4 } };

@Component({
  selector: 'kv-account-page',
  imports: [
    Page,
    RouterLink,
    ReadState,
    SignInInvite,
    DeviceDraftRow,
    MyListingRow,
    DealRow,
    ProfileCard,
    AccountLinks,
    DevicePreferences,
  ],
  templateUrl: './account-page.html',
  styleUrl: './account-page.scss',
})
export class AccountPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly drafts = inject(DeviceDrafts);
  private readonly exit = inject(SignOut);

  protected readonly t = injectTexts(accountTexts);
  protected readonly session = inject(Session);
  protected readonly hasManyListings = hasManyListings;
  protected readonly inviteIcon = personCircleOutline;

  protected readonly submissions = injectRead(
    () =>
      this.session.userId()
        ? this.api.call(cabinetApi.listings, LATEST).pipe(switchMap((page) => this.drafts.withTypedTitles(page)))
        : null,
    {
      cache: () => ({ key: 'latest-submissions', scope: 'private' }),
    },
  );
  protected readonly deals = injectRead(() => (this.session.userId() ? this.api.call(dealsApi.mine, LATEST) : null), {
    cache: () => ({ key: 'latest-deals', scope: 'private' }),
  });
  private readonly hasDealings = computed(() => {
    const [submissions, deals] = [this.submissions.value(), this.deals.value()];
    return submissions && deals && submissions.items.length + deals.items.length > 0;
  });
  /** Without a listing or a deal, only a lease that was added by hand calls for My premises. */
  private readonly addedLeases = injectRead(() =>
    this.hasDealings() === false ? this.api.call(leasesApi.list, { query: { limit: 1 } }) : null,
  );
  protected readonly showsPremises = computed(() => !!this.hasDealings() || !!this.addedLeases.value()?.items.length);
  protected readonly refresh = (): Promise<unknown> => Promise.all([this.submissions.reload(), this.deals.reload()]);

  constructor() {
    rereadOnChange(['listing'], this.submissions.reload);
    rereadOnDealChange(this.deals.reload);
  }

  protected async signOut(): Promise<void> {
    const { signOutQuestion: title, signOutWarning: message, signOut: confirm } = this.t();
    if (await this.dialogs.confirm({ title, message, confirm, danger: true })) await this.exit.signOut();
  }
}
