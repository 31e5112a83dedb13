import { Component, computed, effect, inject, input, linkedSignal, signal, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { calculatorOutline } from 'ionicons/icons';
import { basicResult } from '#shared/investment/basic-result';
import { investmentApi, MAX_SCENARIO_NAME, type Scenario } from '#shared/investment/investment-api';
import { irrProblems, LEFT_OUT, NO_LONGER_ON_SALE, type Figure } from '#shared/investment/investment-texts';
import { BasicInputs } from '#shared/investment/scenario-inputs';
import { scenarioResult, type ScenarioResult } from '#shared/investment/scenario-result';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { Downloads } from '../../services/api/downloads';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { injectListing } from '../../services/listings/listing-read';
import { TextField } from '../../shared/forms/text-field';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { AreaPipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { afterPaint } from '../../utils/after-paint';
import { injectDebounced } from '../../utils/render-steps';
import { calculatorTexts } from './calculator-texts';
import { CashFlow } from './cash-flow';
import { EmptyYear } from './empty-year';
import { FigureList } from './figure-list';
import { KnownCosts } from './known-costs';
import { RentSuggestion } from './rent-suggestion';
import { RunningResult } from './running-result';
import { SaveChoice, type SaveAs } from './save-choice';
import { ScenarioFields } from './scenario-fields';
import { ScenarioForm } from './scenario-form';
import { Sensitivity } from './sensitivity';
import { Verdict } from './verdict';

@Component({
  selector: 'kv-calculator-page',
  imports: [
    AreaPipe,
    CashFlow,
    EmptyState,
    EmptyYear,
    FigureList,
    KnownCosts,
    Page,
    ReadState,
    RentSuggestion,
    RouterLink,
    RunningResult,
    SaveChoice,
    ScenarioFields,
    Sensitivity,
    TextField,
    TextPipe,
    Verdict,
  ],
  templateUrl: './calculator-page.html',
  styleUrl: './calculator-page.scss',
})
export class CalculatorPage {
  readonly listing = input<string>();
  readonly scenario = input<string>();

  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  protected readonly t = injectTexts({ ...commonTexts, ...calculatorTexts });
  protected readonly saving = injectWrite();
  protected readonly exporting = injectWrite();
  protected readonly icon = calculatorOutline;
  protected readonly leftOut = LEFT_OUT;
  protected readonly noLongerOnSale = NO_LONGER_ON_SALE;
  protected readonly maxName = MAX_SCENARIO_NAME;

  protected readonly saved = injectRead(
    () => {
      const id = this.scenario();
      return id ? this.api.call(investmentApi.get, { params: { id } }) : null;
    },
    { cache: () => ({ key: `scenario/${this.scenario()}`, scope: 'private' }), rereads: false },
  );
  private readonly listingId = computed(() => this.listing() ?? this.saved.value()?.listingId);
  protected readonly premises = injectListing(this.listingId);
  protected readonly source = computed(() => (this.scenario() ? this.saved : this.premises.read));
  protected readonly hasNoSale = computed(
    () => !this.scenario() && (!this.listing() || this.premises.listing()?.dealKind === 'rent'),
  );
  protected readonly subject = computed(() => {
    if (this.hasNoSale()) return undefined;
    const saved = this.saved.value();
    return saved ? { title: saved.listingTitle, areaM2: saved.areaM2 } : this.premises.listing();
  });
  protected readonly back = computed(() => {
    const listing = this.listing();
    return listing ? screens.listing(listing) : this.scenario() ? '/scenarios' : '/search';
  });

  private readonly address = computed(() => this.scenario() ?? this.listing());
  protected readonly form = computed(() => (this.address(), new ScenarioForm()));
  protected readonly isFullPressed = linkedSignal(() => this.form().isFull());
  private readonly lastSaved = linkedSignal({
    source: this.address,
    computation: (): Scenario | undefined => undefined,
  });
  /** The scenario that Update would overwrite. */
  protected readonly existing = computed(() => this.lastSaved() ?? this.saved.value());
  protected readonly isChoosing = signal(false);
  /** The basic mode hides a saved scenario's loan, which may be too large for a lower price. */
  protected readonly loweredLoan = computed(() => {
    const inputs = this.form().inputs();
    if (!inputs || this.form().isFull()) return undefined;
    const purchase = inputs.price + inputs.oneTimeCosts;
    return (this.existing()?.loanAmount ?? 0) > purchase ? purchase : undefined;
  });
  protected readonly isListingGone = computed(
    () => this.existing()?.isOnSale === false || (!!this.existing() && this.premises.isGone()),
  );

  protected readonly result = computed((): Partial<ScenarioResult> | undefined => {
    const inputs = this.form().inputs();
    return inputs && (this.form().isFull() ? scenarioResult(inputs) : basicResult(inputs));
  });
  protected readonly analysed = injectDebounced(
    computed(() => (this.form().isFull() ? this.form().inputs() : undefined)),
  );
  protected readonly hasDepositRate = computed(() => (this.form().inputs()?.depositRatePct ?? 0) > 0);
  private readonly yieldFigure = computed((): Figure =>
    this.form().fields.taxRegime.value() === 'none' ? 'netYieldPct' : 'afterTaxYieldPct',
  );
  protected readonly running = computed((): Figure[] => [
    'irrPct',
    this.hasDepositRate() ? 'walkAwayPrice' : this.yieldFigure(),
  ]);
  protected readonly headline = computed((): Figure[] => {
    if (!this.form().isFull()) return ['grossYieldPct', 'netYieldPct', 'paybackYears', 'netIncome', 'profit'];
    return ['irrPct', this.yieldFigure(), 'ownPaybackYears', this.hasDepositRate() ? 'npv' : 'netIncome'];
  });
  protected readonly note = computed(() => {
    const problem = this.result()?.irrProblem;
    if (!this.result()) return this.form().hasProblems() ? this.t().fixInputs : this.t().enterRent;
    if (problem) return irrProblems[problem];
    if (!this.form().isFull()) return this.t().profitNote;
    return this.hasDepositRate() ? undefined : this.t().enterDepositRate;
  });

  constructor() {
    effect(() => {
      const [saved, listing] = [this.saved.value(), this.premises.listing()];
      const form = this.form();
      untracked(() => {
        if (saved) form.fillFromScenario(saved);
        else if (listing && !this.scenario()) form.fillFromListing(listing);
      });
    });
  }

  /** The pill answers in the tap's own frame, and the mode's many fields are drawn after it. */
  protected async chooseMode(mode: 'basic' | 'full'): Promise<void> {
    const form = this.form();
    this.isFullPressed.set(mode === 'full');
    await afterPaint();
    form.chosenMode.set(mode);
  }

  protected async save(): Promise<void> {
    if (!this.existing()) await this.saveAs('new');
    else if (this.form().insist()) this.isChoosing.set(true);
  }

  protected async saveAs(choice: SaveAs): Promise<void> {
    const form = this.form();
    const [inputs, listingId, name] = [form.insist(), this.listingId(), form.name().trim()];
    if (!inputs || !listingId) return;
    // The basic mode hides a saved scenario's extras, and must not wipe them.
    const body = { ...(form.isFull() ? inputs : BasicInputs.parse(inputs)), name };
    const id = choice === 'update' ? this.existing()?.id : undefined;
    const saved = await this.saving.run(
      () =>
        id
          ? this.api.call(investmentApi.change, { params: { id }, body: { loanAmount: this.loweredLoan(), ...body } })
          : this.api.call(investmentApi.save, { body: { ...body, listingId } }),
      { retry: () => this.saveAs(choice), done: this.t().saved },
    );
    if (!saved) return;
    this.lastSaved.set(saved);
    if (saved.id === this.scenario()) this.saved.set(saved);
  }

  protected async exportWorkbook(): Promise<void> {
    const inputs = this.form().insist();
    if (!inputs) return;
    const body = {
      ...inputs,
      name: this.form().name() || this.subject()?.title.slice(0, MAX_SCENARIO_NAME).toWellFormed(),
    };
    await this.exporting.run(() => this.downloads.download(investmentApi.workbook, { body }), {
      retry: () => this.exportWorkbook(),
      guest: true,
    });
  }
}
