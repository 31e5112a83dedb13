import { Component, computed, inject, input } from '@angular/core';
import { OUTCOMES, type Import, type SourceChoices } from '#shared/imports/import';
import type { ImportRun } from '#shared/imports/import-source';
import { importsApi } from '#shared/imports/imports-api';
import { formatNumber } from '#shared/language/numbers';
import { allPages } from '../../services/api/all-pages';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { fieldOf } from '../../shared/forms/field-of';
import { SelectField } from '../../shared/forms/select-field';
import { outcomeNames } from '../../shared/imports/row-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { formatDate } from '../../shared/language/dates';
import { DatePipe } from '../../shared/language/pipes';
import { CurrentImport } from './current-import';
import { choiceNames, sourceTexts } from './source-texts';

const RUNS_SHOWN = 3;

/** Which earlier file this one follows, and what it inherits. Whoever imports for the first time never sees it. */
@Component({
  selector: 'kv-import-source',
  imports: [SelectField, DatePipe],
  styles: ':host { display: contents; }',
  template: `
    @if (choices().length > 1) {
      <section class="card">
        <h2>{{ t().source }}</h2>
        @if (remembered(); as names) {
          <span class="chip done">{{ t().remembered(names) }}</span>
        }
        <kv-select-field [field]="source" [label]="t().versionOf" [hint]="t().hint" [options]="choices()" />
        @if (runs.value()?.items?.length) {
          <h3 class="small">{{ t().runs }}</h3>
          @for (run of runs.value()?.items; track run.id) {
            <p class="muted small">{{ run.startedAt | date }} · {{ resultOf(run) }}</p>
          }
        }
      </section>
    }
  `,
})
export class ImportSourceCard {
  private readonly api = inject(Api);
  private readonly current = inject(CurrentImport);
  private readonly language = injectLanguage();
  readonly import = input.required<Import>();
  protected readonly t = injectTexts(sourceTexts);

  private readonly sourceId = computed(() => this.import().source?.id);
  private readonly sources = injectRead(() =>
    allPages((cursor) => this.api.call(importsApi.sources, { query: { cursor, limit: 100 } })),
  );
  protected readonly runs = injectRead(() => {
    const id = this.sourceId();
    return id ? this.api.call(importsApi.runs, { params: { id }, query: { limit: RUNS_SHOWN } }) : null;
  });

  protected readonly source = fieldOf<unknown>(
    () => this.current.options().source ?? this.sourceId() ?? 'new',
    (source) => void this.current.chooseSource(String(source)),
  );

  protected readonly choices = computed(() => [
    ...(this.sources.value() ?? []).map(({ id, name, usedAt }) => ({
      value: id,
      label: `${name || this.t().unnamed} · ${formatDate(usedAt, this.language(), 'day')}`,
    })),
    { value: 'new', label: this.t().newSource },
  ]);

  protected readonly remembered = computed(() => {
    const { choices = {} } = this.import().remembered ?? {};
    const nameOf = (name: keyof SourceChoices): string =>
      // The city has no field on this screen, so its value is shown here.
      choiceNames[name][this.language()] + (name === 'city' ? ` ${choices.city ?? ''}` : '');
    return (Object.keys(choices) as (keyof SourceChoices)[]).map(nameOf).join(', ');
  });

  protected resultOf({ counts, problem }: ImportRun): string {
    const language = this.language();
    const totals = OUTCOMES.filter((each) => counts[each] > 0).map(
      (each) => `${outcomeNames[each].many[language].toLowerCase()}: ${formatNumber(counts[each], language)}`,
    );
    return [totals.join(', '), problem?.[language]].filter(Boolean).join(' · ');
  }
}
