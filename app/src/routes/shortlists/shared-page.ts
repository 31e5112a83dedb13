import { Component, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { eyeOffOutline, printOutline } from 'ionicons/icons';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectTexts } from '../../shared/language/current-language';
import { replaceFirstPaint } from '../../shared/layout/first-paint';
import { Page } from '../../shared/layout/page';
import { shortlistTexts } from '../../shared/shortlists/shortlist-texts';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { ShortlistView } from './views/shortlist-view';
import { ViewSwitch, type View } from './views/view-switch';

/** What a link shows, with or without an account. */
@Component({
  selector: 'kv-shared-shortlist-page',
  imports: [RouterLink, IonIcon, Page, EmptyState, ReadState, ShortlistView, ViewSwitch],
  template: `
    @let items = read.value()?.items ?? [];
    <kv-page
      back="/search"
      [heading]="read.value()?.name ?? t().shortlist"
      [width]="view() === 'cards' ? 'wide' : 'full'"
      [fill]="items.length > 0 && view() !== 'cards'"
      [refresh]="view() === 'cards' ? read.reload : undefined"
    >
      @if (items.length > 0) {
        <a slot="actions" class="icon-btn" routerLink="print" [attr.aria-label]="t().toPresentation">
          <ion-icon aria-hidden="true" [icon]="icons.printOutline" />
        </a>
      }
      <!-- It holds its place during the wait, so that the content does not jump. -->
      @if (items.length > 0 || !(read.value() || read.failure())) {
        <kv-view-switch slot="header" [style.visibility]="items.length > 0 ? null : 'hidden'" [(view)]="view" />
      }
      @if (items.length > 0) {
        <kv-shortlist-view [view]="view()" [items]="items" />
      } @else if (read.value() || read.failure()?.status === 404) {
        <kv-empty-state
          [icon]="icons.eyeOffOutline"
          [heading]="read.value() ? t().nothingShared : t().linkEnded"
          [text]="read.value() ? undefined : t().linkEndedText"
        >
          <a class="btn primary" [routerLink]="screens.search">{{ t().toSearch }}</a>
        </kv-empty-state>
      } @else {
        <kv-read-state shape="cards" [read]="read" />
      }
    </kv-page>
  `,
})
export class SharedPage {
  private readonly api = inject(Api);
  readonly key = input.required<string>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly screens = screens;
  protected readonly icons = { eyeOffOutline, printOutline };
  protected readonly view = signal<View>('cards');
  protected readonly read = injectRead(() => this.api.call(shortlistsApi.shared, { params: { key: this.key() } }));

  constructor() {
    replaceFirstPaint(() => this.read.loading() || !!this.read.value()?.items.length);
  }
}
