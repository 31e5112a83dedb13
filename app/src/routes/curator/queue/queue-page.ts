import { afterRenderEffect, Component, computed, ElementRef, inject, input, signal, viewChild } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { Router } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmarkDoneOutline, chevronDown, documentTextOutline } from 'ionicons/icons';
import { interval, map } from 'rxjs';
import { MINUTE } from '#shared/time/durations';
import { DeskCounts } from '../../../services/desk/desk-counts';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { CuratorPage } from '../../../shared/layout/curator-page';
import { injectIsWide } from '../../../shared/layout/viewport';
import { EmptyState } from '../../../shared/states/empty-state';
import { LoadMore } from '../../../shared/states/load-more';
import { ReadState } from '../../../shared/states/read-state';
import { DeskWork } from '../desk-work';
import { ReviewPanel } from '../review/review-panel';
import { useShortcuts } from '../shortcuts';
import { QueueRow } from './queue-row';
import { queueTexts } from './queue-texts';
import { QueueTools } from './queue-tools';
import { WaitingBuildings } from './waiting-buildings';

@Component({
  selector: 'kv-queue-page',
  templateUrl: './queue-page.html',
  styleUrl: './queue-page.scss',
  imports: [IonIcon, CuratorPage, ReadState, EmptyState, LoadMore, QueueRow, QueueTools, ReviewPanel, WaitingBuildings],
})
export class QueuePage {
  private readonly router = inject(Router);
  /** The submission beside the queue. It is a query parameter, so the screen and its scroll position stay. */
  readonly open = input<string>();

  protected readonly t = injectTexts({ ...commonTexts, ...queueTexts });
  protected readonly icons = { checkmarkDoneOutline, chevronDown, documentTextOutline };
  protected readonly counts = inject(DeskCounts).value;
  protected readonly isWide = injectIsWide();
  protected readonly work = new DeskWork();
  protected readonly queue = this.work.submissions;
  protected readonly rechecks = this.work.rechecks;
  protected readonly isGrouped = signal(false);
  protected readonly refresh = (): Promise<unknown> =>
    Promise.all([this.queue.list.reload(), this.rechecks.list.reload()]);
  protected readonly next = computed(() => this.work.nextFree(this.open()));
  protected readonly now = toSignal(interval(MINUTE).pipe(map(() => Date.now())), { initialValue: Date.now() });
  private readonly rows = viewChild<ElementRef<HTMLElement>>('rows');

  constructor() {
    useShortcuts({
      j: () => this.moveTo(this.work.listOf(this.open()).neighbour(this.open(), 1)),
      k: () => this.moveTo(this.work.listOf(this.open()).neighbour(this.open(), -1)),
      n: () => this.moveTo(this.next()),
    });
    afterRenderEffect(() => {
      const row = this.open() ? this.rows()?.nativeElement.querySelector('.selected') : undefined;
      row?.closest('details')?.toggleAttribute('open', true);
      row?.scrollIntoView({ block: 'nearest' });
    });
  }

  protected moveTo(id: string | undefined): void {
    if (id && this.isWide()) this.show(id);
  }

  protected show(open: string | undefined): void {
    void this.router.navigate(['/curator'], { queryParams: { open }, replaceUrl: true });
  }
}
