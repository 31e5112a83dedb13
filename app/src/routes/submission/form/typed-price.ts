import { computed, type WritableSignal } from '@angular/core';
import { roundHalfUp } from '#shared/language/numbers';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { monthlyRent, type RentUnit } from '#shared/listings/prices';
import type { TypedPrices } from '../../../services/listings/device-drafts';
import { fieldOf } from '../../../shared/forms/field-of';
import type { Field } from '../../../shared/forms/form';

type PriceFields = { [Name in 'price' | 'areaM2' | 'dealKind']: Field<ListingFacts[Name]> };

/** Lets a price that is kept by the month be typed in any rent unit. The controls use these in place of the form's fields. */
export function typedPriceFields(
  { price, areaM2, dealKind }: PriceFields,
  typed: WritableSignal<TypedPrices>,
): PriceFields & { rentUnit: Field<RentUnit> } {
  const rate = computed(() => {
    const { rate: last } = typed();
    const stands = dealKind.value() === 'rent' && last?.price === price.value() && last.areaM2 === areaM2.value();
    return stands ? last : undefined;
  });
  const unit = computed(() => rate()?.unit ?? 'month');
  const shown = computed(() => (rate() ?? { amount: price.value() }).amount);
  /** The price that comes of a number typed here. Any other came from elsewhere, such as the server or Discard. */
  let justTyped: number | null | undefined;

  function show(amount: number | null, inUnit: RentUnit): void {
    const next = { unit: inUnit, amount, price: price.value(), areaM2: areaM2.value() };
    typed.update((all) => ({ ...all, rate: inUnit === 'month' ? undefined : next }));
  }

  function enter(amount: number | null, inUnit: RentUnit): void {
    const [area, wasTyped] = [areaM2.value(), price.value() === justTyped];
    if (inUnit === 'month') price.set(amount);
    else price.set(amount === null || !area ? null : monthlyRent(amount, inUnit, area));
    if (wasTyped) justTyped = price.value();
    show(amount, inUnit);
  }

  function typePrice(amount: number | null): void {
    enter(amount, unit());
    justTyped = price.value();
  }

  /** A number that was just typed takes the new unit; a saved rent is converted, so that a tap never changes it. */
  function chooseUnit(next: RentUnit): void {
    const [monthly, area] = [price.value(), areaM2.value()];
    if (monthly === justTyped || monthly === null || !area) enter(shown(), next);
    else show(roundHalfUp((monthly * (next === 'm2_year' ? 12 : 1)) / area, 2), next);
  }

  function typeArea(area: number | null): void {
    const before = rate();
    areaM2.set(area);
    if (before) enter(before.amount, before.unit);
  }

  /** A rent is no price for a sale. It comes back if the other kind was a slip of the finger. */
  function chooseKind(next: ListingFacts['dealKind']): void {
    const before = dealKind.value();
    dealKind.set(next);
    if (!before || !next || before === next) return;
    typed.update((all) => ({ ...all, setAside: { ...all.setAside, [before]: price.value() } }));
    price.set(typed().setAside?.[next] ?? null);
  }

  return {
    price: { ...price, value: shown, set: typePrice },
    areaM2: { ...areaM2, set: typeArea },
    dealKind: { ...dealKind, set: chooseKind },
    rentUnit: fieldOf(unit, chooseUnit),
  };
}
