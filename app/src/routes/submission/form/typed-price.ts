import { computed, effect, signal, untracked, type Signal } from '@angular/core';
import { roundHalfUp } from '#shared/language/numbers';
import { monthlyRent, type RentUnit } from '#shared/listings/prices';
import type { Field } from '../../../shared/forms/form';

interface TypedPrice {
  amount: Field<number | null>;
  unit: Field<RentUnit>;
}

/** Lets a price that is kept by the month be typed in any rent unit. */
export function injectTypedPrice(
  price: Field<number | null>,
  area: Signal<number | null>,
  isRent: Signal<boolean>,
): TypedPrice {
  const unit = signal<RentUnit>('month');
  const rate = signal<number | null>(null);
  const amount = computed(() => (unit() === 'month' ? price.value() : rate()));
  /** The price as this control last set it. Any other came from elsewhere, such as the server or Discard. */
  let own: number | null | undefined;
  let wasTyped = false;

  function enter(typed: number | null): void {
    rate.set(typed);
    const areaM2 = area();
    if (unit() === 'month') own = typed;
    else own = typed === null || !areaM2 ? null : monthlyRent(typed, unit(), areaM2);
    price.set(own);
  }

  function type(typed: number | null): void {
    wasTyped = true;
    enter(typed);
  }

  /** A number that was just typed takes the new unit; a saved rent is converted, so that a tap never changes it. */
  function chooseUnit(next: RentUnit): void {
    const [shown, monthly, areaM2] = [amount(), price.value(), area()];
    unit.set(next);
    wasTyped &&= monthly === own;
    if (wasTyped || monthly === null || !areaM2) enter(shown);
    else rate.set(roundHalfUp((monthly * (next === 'm2_year' ? 12 : 1)) / areaM2, 2));
  }

  effect(() => {
    if (!isRent() || price.value() !== own) unit.set('month');
  });
  effect(() => {
    area();
    untracked(() => {
      if (unit() !== 'month') enter(rate());
    });
  });

  return {
    amount: { ...price, value: amount, set: type },
    unit: { value: unit, problem: signal(undefined), set: chooseUnit, setUnreadable: () => undefined },
  };
}
