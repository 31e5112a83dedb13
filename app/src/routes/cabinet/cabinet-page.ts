import { Component, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add } from 'ionicons/icons';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { injectIsWide } from '../../shared/layout/viewport';
import { ProgressBar } from '../../shared/states/progress-bar';
import { CabinetList } from './cabinet-list';
import { CabinetListings } from './cabinet-listings';
import { actionNames, cabinetTexts } from './cabinet-texts';
import { IncomingRequests } from './incoming-requests';
import { InterestChart } from './interest-chart';

const SECTIONS = ['listings', 'requests', 'statistics'] as const;

/** A phone shows one section at a time, and a wide screen all three. */
@Component({
  selector: 'kv-cabinet-page',
  imports: [
    Page,
    RouterLink,
    IonIcon,
    ProgressBar,
    CabinetListings,
    IncomingRequests,
    InterestChart,
    NumberPipe,
    TextPipe,
  ],
  providers: [CabinetList],
  templateUrl: './cabinet-page.html',
  styleUrl: './cabinet-page.scss',
})
export class CabinetPage {
  protected readonly list = inject(CabinetList);
  protected readonly t = injectTexts(cabinetTexts);
  protected readonly isWide = injectIsWide();
  protected readonly section = signal<(typeof SECTIONS)[number]>('listings');
  protected readonly sections = SECTIONS;
  protected readonly actionNames = actionNames;
  protected readonly addIcon = add;
}
