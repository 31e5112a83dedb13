import { Component, inject, input, model } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { close } from 'ionicons/icons';
import { deskApi } from '#shared/desk/desk-api';
import type { Supplier, SupplierGroup } from '#shared/desk/supplier';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { rereadOnChange } from '../../../services/reread-on-change';
import { QueueFilter } from '../../../services/desk/queue-filter';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { NumberPipe } from '../../../shared/language/pipes';
import { ReadState } from '../../../shared/states/read-state';
import { formatSpan } from '../format-span';
import { queueTexts } from './queue-texts';

/** Searches the queue, and lists its suppliers in place of its submissions. */
@Component({
  selector: 'kv-queue-tools',
  imports: [RouterLink, IonIcon, ReadState, NumberPipe],
  styles: `
    .tools {
      padding-bottom: 12px;
    }
    .control {
      min-height: 44px;
      background-color: var(--kv-surface);
    }
    @media (min-width: 992px) {
      .tools {
        padding: 12px;
        border-bottom: 1px solid var(--kv-line);
      }
      .card {
        border-radius: 0;
      }
    }
  `,
  template: `
    <div class="stack tools">
      <input
        #words
        class="control"
        type="search"
        maxlength="200"
        [value]="filter.words()"
        [placeholder]="t().search"
        [attr.aria-label]="t().search"
        (input)="filter.words.set(words.value)"
      />
      <div class="cluster">
        @if (filter.supplier(); as supplier) {
          <button class="pill selected" (click)="choose(undefined)">
            <span class="visually-hidden">{{ t().dropSupplier }}</span>
            <span class="truncate">{{ supplier.name }}</span>
            <ion-icon aria-hidden="true" [icon]="closeIcon" />
          </button>
        } @else {
          <button class="pill" [attr.aria-pressed]="grouped()" (click)="grouped.set(!grouped())">
            {{ t().bySupplier }}
          </button>
        }
        <a class="pill" routerLink="/curator/sheet">{{ t().sheet }}</a>
      </div>
    </div>
    @if (grouped()) {
      <kv-read-state [read]="groups" />
      <div class="card flush">
        @for (group of groups.value()?.items; track group.id) {
          <button class="list-row" (click)="choose(group)">
            <span class="grow">
              <b class="clamped">{{ group.name }}</b>
              <span class="muted small">{{ waitOf(group) }}</span>
            </span>
            <b>{{ group.count | number }}</b>
          </button>
        }
      </div>
    }
  `,
})
export class QueueTools {
  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  readonly grouped = model.required<boolean>();
  readonly now = input.required<number>();

  protected readonly t = injectTexts(queueTexts);
  protected readonly filter = inject(QueueFilter);
  protected readonly closeIcon = close;
  protected readonly groups = injectRead(
    () => (this.grouped() ? this.api.call(deskApi.suppliers, { query: { q: this.filter.q() } }) : null),
    { keepPrevious: true },
  );

  constructor() {
    rereadOnChange(['listing'], this.groups.reload);
  }

  protected waitOf({ oldestSubmittedAt }: SupplierGroup): string {
    return this.t().waits(formatSpan(this.now() - Date.parse(oldestSubmittedAt), this.language()));
  }

  protected choose(supplier: Supplier | undefined): void {
    this.filter.supplier.set(supplier);
    this.grouped.set(!supplier);
  }
}
