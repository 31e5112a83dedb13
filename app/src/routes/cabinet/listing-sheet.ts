import { Component, inject, input, model } from '@angular/core';
import { Router } from '@angular/router';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import type { MyListing } from '#shared/cabinet/my-listing';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { cabinetTexts } from './cabinet-texts';
import { InterestChart } from './interest-chart';

/** One listing's last 30 days, and what else can be done with it. */
@Component({
  selector: 'kv-listing-sheet',
  imports: [Sheet, InterestChart],
  styles: ':host { display: contents; }',
  template: `
    <kv-sheet [open]="!!listing()" [heading]="t().listing" (openChange)="listing.set(undefined)">
      @if (listing(); as shown) {
        <p class="user-text">{{ shown.title || t().untitled }}</p>
        <kv-interest-chart class="stack" [listingId]="shown.id" />
        @if (offersReport()) {
          <button class="btn plain" (click)="leaveFor('/cabinet/report/' + shown.id)">{{ t().ownerReport }}</button>
        }
      }
      <button slot="bar" class="btn" [disabled]="copying.disabled()" (click)="copy()">{{ t().copy }}</button>
      <button slot="bar" class="btn primary" (click)="open()">{{ t().open }}</button>
    </kv-sheet>
  `,
})
export class ListingSheet {
  private readonly api = inject(Api);
  private readonly router = inject(Router);
  readonly listing = model.required<MyListing | undefined>();
  readonly offersReport = input.required<boolean>();
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly copying = injectWrite();

  protected open(): void {
    const id = this.listing()?.id;
    if (id) this.leaveFor(screens.submission(id));
  }

  protected async copy(): Promise<void> {
    const id = this.listing()?.id;
    const copy =
      id &&
      (await this.copying.run(() => this.api.call(cabinetApi.copy, { params: { id } }), {
        retry: () => this.copy(),
        done: this.t().copied,
      }));
    if (copy) this.leaveFor(`${screens.submission(copy.id)}/edit`);
  }

  protected leaveFor(path: string): void {
    this.listing.set(undefined);
    void this.router.navigateByUrl(path);
  }
}
