import { Component, computed, inject, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { eyeOffOutline, heartOutline } from 'ionicons/icons';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { Favourites } from '../../services/favourites';
import { Session } from '../../services/session/session';
import { MAX_COMPARED } from '../../shared/investment/comparison';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { ListingCardView } from '../../shared/listings/listing-card';
import { EmptyState } from '../../shared/states/empty-state';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { SignInInvite } from '../../shared/states/sign-in-invite';
import { favouritesTexts } from './favourites-texts';

/** Large, because the first page is what the device keeps for offline use. */
const PAGE_SIZE = 100;

@Component({
  selector: 'kv-favourites-page',
  templateUrl: './favourites-page.html',
  styleUrl: './favourites-page.scss',
  imports: [EmptyState, IonIcon, ListingCardView, LoadMore, Page, ReadState, RouterLink, SignInInvite],
})
export class FavouritesPage {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly favourites = inject(Favourites);
  protected readonly session = inject(Session);

  protected readonly t = injectTexts(favouritesTexts);
  protected readonly icons = { eyeOffOutline, heartOutline };
  protected readonly maxCompared = MAX_COMPARED;
  protected readonly removing = injectWrite();
  protected readonly list = injectPagedRead(
    (cursor) =>
      this.session.userId() ? this.api.call(favouritesApi.list, { query: { cursor, limit: PAGE_SIZE } }) : null,
    { cache: () => ({ key: 'favourites', scope: 'private' }) },
  );

  protected readonly isChoosing = signal(false);
  private readonly ticked = signal<string[]>([]);
  protected readonly availableIds = computed(() => this.list.items().flatMap(({ listing }) => listing?.id ?? []));
  protected readonly chosen = computed(() => this.ticked().filter((id) => this.availableIds().includes(id)));

  constructor() {
    this.favourites.changed.pipe(takeUntilDestroyed()).subscribe(() => void this.list.reload());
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

  protected remove(listingId: string): Promise<void> {
    return this.favourites.toggle(listingId);
  }
}
