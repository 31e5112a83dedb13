import { booleanAttribute, Component, effect, ElementRef, inject, input, viewChild } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack } from 'ionicons/icons';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { BackNavigation } from './back-navigation';
import { FreshnessBanner } from './freshness-banner';
import { PullToRefresh } from './pull-to-refresh';

/** The frame of every screen: header, Offline banner, content and bottom bar. */
@Component({
  selector: 'kv-page',
  imports: [IonContent, IonIcon, FreshnessBanner, PullToRefresh],
  templateUrl: './page.html',
  styleUrl: './page.scss',
  host: { class: 'ion-page', '[attr.data-width]': 'width()', '(document:ionViewDidEnter)': 'nameDocument()' },
})
export class Page {
  readonly heading = input.required<string>();
  /** Shows the back button, which leads here when the screen was opened by a link. */
  readonly back = input<string>();
  readonly width = input<'narrow' | 'column' | 'wide' | 'full'>('column');
  /** Turns on pull to refresh. */
  readonly refresh = input<() => Promise<unknown>>();
  /** The screen lays out and scrolls the content area itself. */
  readonly fill = input(false, { transform: booleanAttribute });
  /** A keyboard would never pass the content, so it is offered a way to the bar. */
  readonly endless = input(false);
  readonly hideHeading = input(false, { transform: booleanAttribute });

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly content = viewChild.required(IonContent);

  protected readonly t = injectTexts(commonTexts);
  protected readonly navigation = inject(BackNavigation);
  protected readonly backIcon = chevronBack;

  constructor() {
    effect(() => this.nameDocument());
  }

  scrollToTop(): void {
    void this.content().scrollToTop();
  }

  scrollToBottom(): void {
    void this.content().scrollToBottom();
  }

  protected nameDocument(): void {
    const title = `${this.heading()} · ${this.t().appName}`;
    if (!this.host.closest('.ion-page-hidden')) document.title = title;
  }
}
