import { Component, computed, effect, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { ProgressBar } from '../../shared/states/progress-bar';
import { ReadState } from '../../shared/states/read-state';
import { CurrentImport } from './current-import';
import { ImportAttention } from './import-attention';
import { ImportIntro } from './import-intro';
import { ImportRows } from './import-rows';
import { ImportSettings } from './import-settings';
import { ImportStatus } from './import-status';
import { importTexts } from './import-texts';
import { MissingListings } from './missing-listings';

@Component({
  selector: 'kv-import-page',
  imports: [
    Page,
    ReadState,
    ProgressBar,
    RouterLink,
    ImportAttention,
    ImportIntro,
    ImportStatus,
    ImportSettings,
    ImportRows,
    MissingListings,
  ],
  providers: [CurrentImport],
  templateUrl: './import-page.html',
  styleUrl: './import-page.scss',
  host: { '(dragover)': '$event.preventDefault()', '(drop)': 'takeDropped($event)' },
})
export class ImportPage {
  private readonly page = viewChild.required(Page);
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);

  protected readonly toWrite = computed(() => {
    const counts = this.current.value()?.counts;
    return counts ? counts.new + counts.changed + counts.incomplete : 0;
  });

  protected readonly finishLabel = computed(() =>
    this.current.value()?.attentionCount ? this.t().finishWithout : this.t().finish,
  );

  constructor() {
    // The bar can start a run from far down the rows, and its progress is at the top.
    effect(() => {
      if (this.current.isRunning()) this.page().scrollToTop();
    });
  }

  protected takeDropped(event: DragEvent): void {
    event.preventDefault();
    if (!this.current.disabled() && !this.current.isRunning()) void this.current.upload(event.dataTransfer?.files[0]);
  }
}
