import { Component, input, model, output } from '@angular/core';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe } from '../../shared/language/pipes';
import { Sheet } from '../../shared/layout/sheet';
import { calculatorTexts } from './calculator-texts';

export type SaveAs = 'update' | 'new';

/** Asked whenever Save could overwrite a scenario. */
@Component({
  selector: 'kv-save-choice',
  imports: [MoneyPipe, Sheet],
  template: `
    <kv-sheet [(open)]="open" [heading]="t().howToSave">
      <p class="user-text">{{ t().alreadySaved(name()) }}</p>
      @if (loweredLoan(); as loan) {
        <p class="card waiting small">{{ t().loanLowered(loan | money) }}</p>
      }
      <button slot="bar" type="button" class="btn soft" (click)="choose('update')">{{ t().update }}</button>
      <button slot="bar" type="button" class="btn primary" (click)="choose('new')">{{ t().saveAsNew }}</button>
    </kv-sheet>
  `,
})
export class SaveChoice {
  readonly open = model.required<boolean>();
  readonly name = input.required<string>();
  readonly loweredLoan = input.required<number | undefined>();
  readonly chosen = output<SaveAs>();

  protected readonly t = injectTexts(calculatorTexts);

  protected choose(choice: SaveAs): void {
    // The sheet takes a moment to slide away.
    if (!this.open()) return;
    this.open.set(false);
    this.chosen.emit(choice);
  }
}
