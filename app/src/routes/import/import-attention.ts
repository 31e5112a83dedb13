import { Component, computed, inject, input, output } from '@angular/core';
import type { Import } from '#shared/imports/import';
import { describeSweepingChange } from '#shared/imports/second-look';
import { optionsOf } from '../../shared/forms/options';
import { SelectField } from '../../shared/forms/select-field';
import { FactChanges } from '../../shared/imports/fact-changes';
import { injectTexts } from '../../shared/language/current-language';
import { NumberPipe, TextPipe } from '../../shared/language/pipes';
import { answerAllNames, attentionTexts } from './attention-texts';
import { CurrentImport } from './current-import';

/** What the owner should see before anything else. */
@Component({
  selector: 'kv-import-attention',
  imports: [FactChanges, SelectField, NumberPipe, TextPipe],
  styles: ':host { display: contents; }',
  templateUrl: './import-attention.html',
})
export class ImportAttention {
  readonly import = input.required<Import>();
  readonly rowsWanted = output();
  protected readonly current = inject(CurrentImport);
  protected readonly t = injectTexts(attentionTexts);
  protected readonly describe = describeSweepingChange;
  protected readonly answers = optionsOf(answerAllNames);
  protected readonly answerAll = this.current.option('answerAll');
  protected readonly isPreview = computed(() => this.import().state === 'preview');

  protected readonly unmatchedNames = computed(() => {
    const { count, names } = this.import().unmatchedPhotos;
    return names.join(', ') + (count > names.length ? '…' : '');
  });
}
