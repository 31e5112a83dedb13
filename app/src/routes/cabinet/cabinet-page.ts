import { NgTemplateOutlet } from '@angular/common';
import { Component, computed, effect, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add } from 'ionicons/icons';
import type { MyListing } from '#shared/cabinet/my-listing';
import { MovingIn } from '../../services/moving-in';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { ProgressBar } from '../../shared/states/progress-bar';
import { injectFrameLater } from '../../utils/frame-later';
import { CabinetCompany } from './cabinet-company';
import { CabinetList } from './cabinet-list';
import { CabinetListings } from './cabinet-listings';
import { actionNames, cabinetTexts } from './cabinet-texts';
import { IncomingRequests } from './incoming-requests';
import { InterestChart } from './interest-chart';
import { PriceChanges, takesPriceRequest } from './price-changes';
import { RepricingSheet } from './repricing-sheet';

const SECTIONS = ['listings', 'requests', 'statistics'] as const;

@Component({
  selector: 'kv-cabinet-page',
  imports: [
    NgTemplateOutlet,
    Page,
    RepricingSheet,
    RouterLink,
    IonIcon,
    ProgressBar,
    CabinetListings,
    IncomingRequests,
    InterestChart,
    NumberPipe,
    TextPipe,
  ],
  providers: [CabinetList, CabinetCompany, MovingIn, PriceChanges],
  templateUrl: './cabinet-page.html',
  styleUrl: './cabinet-page.scss',
})
export class CabinetPage {
  /** A company's id, or `none` for the listings that are in no company. */
  readonly company = input<string>();
  readonly member = input<string>();

  protected readonly list = inject(CabinetList);
  protected readonly team = inject(CabinetCompany);
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly isWide = injectIsWide();
  protected readonly section = signal<(typeof SECTIONS)[number]>('listings');
  protected readonly drawnSection = injectFrameLater(this.section);
  protected readonly repriceable = computed(() => [...this.list.selected().values()].filter(takesPriceRequest));
  protected readonly repriced = signal<MyListing[]>([]);
  protected readonly sections = SECTIONS;
  protected readonly actionNames = actionNames;
  protected readonly addIcon = add;

  constructor() {
    effect(() => {
      const companyId = this.company();
      if (companyId)
        this.list.scope.set(companyId === 'none' ? { isPrivate: 'true' } : { companyId, ownerId: this.member() });
    });
  }
}
