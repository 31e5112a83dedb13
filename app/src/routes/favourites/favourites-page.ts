import { Component, computed, inject, signal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { eyeOffOutline, heartOutline } from 'ionicons/icons';
import type { Favourite } from '#shared/favourites/favourites-api';
import { Connectivity } from '../../services/device/connectivity';
import { Favourites } from '../../services/favourites';
import { Dialogs } from '../../services/overlays/dialogs';
import { Session } from '../../services/session/session';
import { MAX_COMPARED } from '../../shared/investment/comparison';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { ListingCardView } from '../../shared/listings/listing-card';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { showOnScreen } from '../../shared/states/screen-reads';
import { SignInInvite } from '../../shared/states/sign-in-invite';
import { favouritesTexts } from './favourites-texts';

@Component({
  selector: 'kv-favourites-page',
  templateUrl: './favourites-page.html',
  styleUrl: './favourites-page.scss',
  imports: [EmptyState, IonIcon, ListingCardView, LoadMore, Page, ReadState, RouterLink, SignInInvite],
})
export class FavouritesPage {
  private readonly dialogs = inject(Dialogs);
  private readonly router = inject(Router);
  private readonly favourites = inject(Favourites);
  protected readonly session = inject(Session);

  protected readonly t = injectTexts(favouritesTexts);
  protected readonly icons = { eyeOffOutline, heartOutline };
  protected readonly maxCompared = MAX_COMPARED;
  protected readonly online = inject(Connectivity).online;
  protected readonly list = this.favourites.list;
  protected readonly reload = (): Promise<void> => this.favourites.reload();

  protected readonly isChoosing = signal(false);
  private readonly ticked = signal<string[]>([]);
  protected readonly availableIds = computed(() => this.list.items().flatMap(({ listing }) => listing?.id ?? []));
  protected readonly chosen = computed(() => this.ticked().filter((id) => this.availableIds().includes(id)));

  constructor() {
    showOnScreen(this.list);
  }

  ionViewWillEnter(): void {
    if (!this.list.loading()) void this.reload();
  }

  protected toggleChoosing(): void {
    this.isChoosing.update((isChoosing) => !isChoosing);
    this.ticked.set([]);
  }

  protected tick(id: string): void {
    const chosen = this.chosen();
    this.ticked.set(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  }

  protected async compare(): Promise<void> {
    await this.router.navigate(['/compare'], { queryParams: { listings: this.chosen().join() } });
  }

  /** An unpublished listing cannot be saved again, so removing one that is likely to come back is asked about. */
  protected async remove({ listingId, title, isBeingChecked }: Favourite): Promise<void> {
    const question = { title: this.t().askRemove, message: title, confirm: this.t().remove, danger: true };
    if (!isBeingChecked || (await this.dialogs.confirm(question))) await this.favourites.mark(listingId, false);
  }
}
