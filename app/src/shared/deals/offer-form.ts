import { NewOffer, termsIn, type Terms } from '#shared/deals/offer';
import { sumForPart } from '#shared/listings/parts';
import { createForm, type Form } from '../forms/form';

type Values = { [Name in keyof Terms]: Terms[Name] | null } & { comment: string };
export type OfferForm = Form<typeof NewOffer, Values>;

/** Typing an area keeps the price per m². An empty area is `wholeM2`. */
export function createOfferForm(wholeM2: () => number): OfferForm {
  const form = createForm<typeof NewOffer, Values>(NewOffer, { ...termsIn({ price: 0 }), price: null, comment: '' });

  // Each keystroke scales the same `origin`, so passing through 1 m² on the way to 1,000 loses no kopecks.
  let last: { origin: Values; result: Values } | undefined;
  function resize(areaM2: number | null): void {
    const origin = last?.result === form.value() ? last.origin : form.value();
    const scaled = (sum: number | null): number | null =>
      sum && areaM2 !== 0 && origin.areaM2 !== 0
        ? sumForPart(sum, areaM2 ?? wholeM2(), origin.areaM2 ?? wholeM2())
        : sum;
    form.patch({ areaM2, price: scaled(origin.price), deposit: scaled(origin.deposit) });
    last = { origin, result: form.value() };
  }

  return { ...form, fields: { ...form.fields, areaM2: { ...form.fields.areaM2, set: resize } } };
}
