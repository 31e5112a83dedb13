import type { Text } from '#shared/language/language';
import { formatArea } from '#shared/language/numbers';
import { leastAreaIn, readLeastArea } from '../values/parts.ts';
import type { RowBuilder } from './row-builder.ts';

const NO_WHOLE: Text = {
  en: 'Only the smallest part is given. Give the whole area too, as «от 500 до 6000»',
  ru: 'Указана только минимальная часть. Укажите и всю площадь: «от 500 до 6000»',
};
const ABOVE_WHOLE: Text = {
  en: 'A part cannot be larger than the whole',
  ru: 'Часть не может быть больше всей площади',
};
const NO_LEAST: Text = {
  en: 'The premises can be divided, but the file gives no smallest part. Add it in the listing to offer parts',
  ru: 'Помещение можно делить, но минимальный блок не указан. Добавьте его в объявлении, чтобы предлагать части',
};

const offeredFrom = (areaM2: number): Text => ({
  en: `Also offered in parts from ${formatArea(areaM2, 'en')}; the price is taken as that of the whole`,
  ru: `Предлагается и частями от ${formatArea(areaM2, 'ru')}; цена считается ценой всей площади`,
});

/** The smallest part, from its own field or else from the description. Call it once the area is read. */
export function readParts(row: RowBuilder): void {
  const { minAreaM2: stated, areaM2: area, listingId } = row.raw.values;
  const { areaM2 } = row.facts;
  const described = stated || listingId ? undefined : leastAreaIn(row.text('description'));
  if (stated) row.set('minAreaM2', readLeastArea(stated));
  else if (described && areaM2 && described < areaM2) row.infer('minAreaM2', described);

  const { minAreaM2 } = row.facts;
  if (!minAreaM2) {
    if (row.raw.isDivisible) row.notes.push(NO_LEAST);
  } else if (!areaM2) {
    if (!area) row.problem('areaM2', NO_WHOLE);
  } else if (minAreaM2 >= areaM2) {
    delete row.facts.minAreaM2;
    if (minAreaM2 > areaM2) row.problem('minAreaM2', ABOVE_WHOLE);
  } else if (!listingId) row.notes.push(offeredFrom(minAreaM2));
}
