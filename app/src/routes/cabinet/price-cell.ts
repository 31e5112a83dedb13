import {
  afterRenderEffect,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark, closeCircleOutline, timeOutline } from 'ionicons/icons';
import type { MyListing } from '#shared/cabinet/my-listing';
import { formatNumber } from '#shared/language/numbers';
import { readTypedNumber } from '#shared/language/typed-number';
import { CompleteFacts } from '#shared/listings/listing-facts';
import { check } from '#shared/validation/field-problems';
import type { Problem } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { MoneyPipe, PricePipe, TextPipe } from '../../shared/language/pipes';
import { afterPaint } from '../../utils/after-paint';
import { cabinetTexts } from './cabinet-texts';
import { PriceChanges } from './price-changes';

/** A price that is edited where it stands: Enter sends it, and Escape leaves it. */
@Component({
  selector: 'kv-price-cell',
  imports: [IonIcon, MoneyPipe, PricePipe, TextPipe],
  styleUrl: './price-cell.scss',
  template: `
    @let shown = listing();
    @if (edited(); as seen) {
      <form (submit)="$event.preventDefault(); save(seen, line.value)" (keydown.escape)="close()">
        <input
          #line
          inputmode="decimal"
          autocomplete="off"
          [value]="writtenPrice(seen)"
          [attr.aria-label]="(seen.dealKind === 'rent' ? t().newRent : t().newPrice) + ': ' + seen.title"
          [attr.aria-invalid]="!!problem()"
          (input)="problem.set(undefined)"
          (blur)="line.value === writtenPrice(seen) && edited.set(undefined)"
        />
        <button [attr.aria-label]="t().save"><ion-icon aria-hidden="true" [icon]="icons.checkmark" /></button>
      </form>
      @if (problem()) {
        <p class="small text-danger" role="alert">{{ problem() | text }}</p>
      }
    } @else if (shown.actions.includes('edit')) {
      <button #opener class="sum" [title]="note() ?? t().changePrice" (click)="edited.set(shown)">
        <span class="visually-hidden">{{ t().changePrice }}: {{ shown.title }}.</span>
        @if (note()) {
          <ion-icon
            role="img"
            [attr.aria-label]="note()"
            [class]="isRefused() ? 'text-danger' : 'text-waiting'"
            [icon]="isRefused() ? icons.closeCircleOutline : icons.timeOutline"
          />
        }
        @if (waitingPrice(shown); as waiting) {
          <span class="muted small">{{ shown.price | money }} →</span>
          <b class="text-waiting">{{ waiting | price: shown.dealKind }}</b>
        } @else {
          {{ shown.price | price: shown.dealKind }}
        }
      </button>
    } @else {
      <span class="sum">{{ shown.price | price: shown.dealKind }}</span>
    }
  `,
})
export class PriceCell {
  private readonly changes = inject(PriceChanges);
  private readonly line = viewChild<ElementRef<HTMLInputElement>>('line');
  private readonly opener = viewChild<ElementRef<HTMLElement>>('opener');
  readonly listing = input.required<MyListing>();

  protected readonly t = injectTexts(cabinetTexts);
  protected readonly icons = { checkmark, closeCircleOutline, timeOutline };
  /** The listing as it was when the typing began, so that a change from elsewhere is not overwritten. */
  protected readonly edited = signal<MyListing | undefined>(undefined);
  protected readonly problem = signal<Problem | undefined>(undefined);
  protected readonly isRefused = computed(() => this.listing().priceRequest?.status === 'refused');
  protected readonly note = computed(() => {
    const request = this.listing().priceRequest;
    if (!request) return undefined;
    return this.isRefused() ? this.t().priceRefused(request.reason ?? '') : this.t().priceWaits;
  });

  constructor() {
    afterRenderEffect(() => {
      this.line()?.nativeElement.focus();
      this.line()?.nativeElement.select();
    });
  }

  protected waitingPrice({ priceRequest }: MyListing): number | undefined {
    return priceRequest?.status === 'waiting' ? priceRequest.terms.price : undefined;
  }

  protected writtenPrice(listing: MyListing): string {
    const price = this.waitingPrice(listing) ?? listing.price;
    return price === null ? '' : formatNumber(price, 'ru');
  }

  protected async save(listing: MyListing, text: string): Promise<void> {
    const typed = readTypedNumber(text);
    const { value: price, problems = {} } = check(CompleteFacts.shape.price, typed.value);
    this.problem.set(typed.problem ?? Object.values(problems)[0]);
    if (price === undefined) return;
    const retry = (): void => this.line()?.nativeElement.form?.requestSubmit();
    const isSame = price === (this.waitingPrice(listing) ?? listing.price);
    if (isSame || (await this.changes.set({ listing, price }, retry))) await this.close();
  }

  protected async close(): Promise<void> {
    this.edited.set(undefined);
    this.problem.set(undefined);
    await afterPaint();
    // The user may have gone on to the next price while this one was on its way.
    if (document.activeElement === document.body) this.opener()?.nativeElement.focus();
  }
}
