import { Component, computed, inject, input } from '@angular/core';
import { OUTCOMES, type Import } from '#shared/imports/import';
import { leftOutOf } from '#shared/imports/left-out';
import { outcomeNames } from '../../shared/imports/row-texts';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { ProgressBar } from '../../shared/states/progress-bar';
import { CurrentImport } from './current-import';
import { formatNames, importTexts } from './import-texts';

/** The file, and how far its import has come. */
@Component({
  selector: 'kv-import-status',
  imports: [ProgressBar, NumberPipe, TextPipe],
  host: { class: 'stack' },
  templateUrl: './import-status.html',
  styles: 'summary { display: list-item; align-content: center; min-height: 44px; cursor: pointer }',
})
export class ImportStatus {
  readonly import = input.required<Import>();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(importTexts);
  protected readonly formatNames = formatNames;
  protected readonly leftOut = computed(() => leftOutOf(this.import()));
  protected readonly rowCount = computed(() => Object.values(this.import().counts).reduce((sum, count) => sum + count));

  protected readonly outcomes = computed(() =>
    OUTCOMES.map((each) => ({ name: outcomeNames[each].many, count: this.import().counts[each] })).filter(
      ({ count }) => count > 0,
    ),
  );

  protected readonly totals = computed(() => {
    const { readyCount, submittedCount, priceRequestCount, counts } = this.import();
    const lines = [
      { name: this.t().sent, count: submittedCount },
      { name: this.t().priceRequests, count: priceRequestCount },
      { name: this.t().ready, count: readyCount },
      { name: this.t().needWork, count: counts.incomplete },
      ...(['changed', 'unchanged', 'skipped'] as const).map((each) => ({
        name: outcomeNames[each].many,
        count: counts[each] - (each === 'changed' ? priceRequestCount : 0),
      })),
    ];
    return lines.filter(({ count }) => count > 0);
  });
}
