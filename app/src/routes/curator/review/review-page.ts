import { Component, computed, inject, input } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { injectTexts } from '../../../shared/language/current-language';
import { Page } from '../../../shared/layout/page';
import { DeskWork } from '../desk-work';
import { ReviewPanel } from './review-panel';
import { reviewTexts } from './review-texts';

/** A submission on a screen of its own: on a phone, or from a link. */
@Component({
  selector: 'kv-review-page',
  template: `
    <kv-page back="/curator" width="full" fill [heading]="t().submission">
      <kv-review-panel
        [listingId]="id()"
        [nextId]="next()"
        (decided)="show(work.finish($event))"
        (skipped)="show(next())"
      />
    </kv-page>
  `,
  imports: [Page, ReviewPanel],
})
export class ReviewPage {
  private readonly navigation = inject(NavController);
  readonly id = input.required<string>();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly work = new DeskWork();
  protected readonly next = computed(() => this.work.nextFree(this.id()));

  protected show(id: string | undefined): void {
    if (id) void this.navigation.navigateForward(['/curator/submissions', id], { replaceUrl: true });
    else void this.navigation.navigateBack('/curator');
  }
}
