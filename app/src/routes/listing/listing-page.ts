import { Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { eyeOffOutline, flagOutline, printOutline, shareOutline } from 'ionicons/icons';
import { readMarket } from '#shared/investment/market';
import type { Listing } from '#shared/listings/listing';
import { listingName, listingSummary } from '#shared/listings/listing-texts';
import { mayManage } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { Sharing } from '../../services/device/sharing';
import { Favourites } from '../../services/favourites';
import { injectListing } from '../../services/listings/listing-read';
import { Session } from '../../services/session/session';
import { commonTexts } from '../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { replaceFirstPaint } from '../../shared/layout/first-paint';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { CheckedBadge } from '../../shared/listings/checked-badge';
import { ChecksCard } from '../../shared/listings/checks-card';
import { FavouriteButton } from '../../shared/listings/favourite-button';
import { ListingCardView } from '../../shared/listings/listing-card';
import { StatusChip } from '../../shared/listings/status-chip';
import { Gallery } from '../../shared/photos/gallery';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { injectRenderSteps } from '../../utils/render-steps';
import { AskCard } from './ask-card';
import { ListingHeadline } from './headline/listing-headline';
import { ListingActions } from './listing-actions';
import { ListingParticulars } from './listing-particulars';
import { listingTexts } from './listing-texts';
import { NearbyListings } from './nearby-listings';
import { ReportSheet } from './report-sheet';

@Component({
  selector: 'kv-listing-page',
  templateUrl: './listing-page.html',
  styleUrl: './listing-page.scss',
  imports: [
    AskCard,
    CheckedBadge,
    ChecksCard,
    DatePipe,
    EmptyState,
    FavouriteButton,
    Gallery,
    IonIcon,
    ListingActions,
    ListingCardView,
    ListingHeadline,
    ListingParticulars,
    NearbyListings,
    Page,
    ReadState,
    ReportSheet,
    RouterLink,
    StatusChip,
  ],
})
export class ListingPage {
  private readonly api = inject(Api);
  private readonly sharing = inject(Sharing);
  private readonly language = injectLanguage();
  private readonly session = inject(Session);
  private readonly favourites = inject(Favourites);

  readonly id = input.required<string>();

  protected readonly t = injectTexts({ ...listingTexts, retry: commonTexts.retry });
  protected readonly icons = { eyeOffOutline, flagOutline, printOutline, shareOutline };
  protected readonly isWide = injectIsWide();
  protected readonly source = injectListing(this.id);
  protected readonly listing = this.source.listing;
  /** Stands in for a favourite whose page cannot be fetched. */
  protected readonly savedCard = computed(() => this.source.read.failure() && this.favourites.cardOf(this.id()));
  protected readonly isReporting = signal(false);
  protected readonly lastStep = 7;
  protected readonly step = injectRenderSteps(this.lastStep, this.listing);

  protected readonly isPublished = computed(() => this.listing()?.status === 'published');
  protected readonly isOwn = computed(
    () => mayManage(this.listing()) || this.session.worksAt(this.listing()?.companyId),
  );
  protected readonly market = injectRead(() =>
    this.isPublished() ? this.api.call(readMarket, { params: { id: this.id() } }) : null,
  );
  protected readonly heading = computed(() => {
    const listing = this.listing();
    const name =
      listing &&
      (this.isWide()
        ? listingName(listing, this.language())
        : listingSummary({ ...listing, type: null, minAreaM2: null }, this.language()));
    return name || this.t().premises;
  });

  constructor() {
    replaceFirstPaint();
  }

  protected share({ id, title }: Listing): void {
    void this.sharing.shareLink({ title, path: screens.listing(id) });
  }
}
