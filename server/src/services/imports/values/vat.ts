import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { TAX_RATES } from '#shared/tax/tax-rates';
import { folded, word } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';
import type { Source } from '../raw-row.ts';
import { readYesOrNo } from './choices.ts';
import { misread, type Misread } from './misread.ts';
import { unitOfLabel } from './units.ts';
import { meaningsIn, vocabulary } from './vocabulary.ts';

/** What a cell says of VAT. It may give a rate without saying whether the price holds it. */
export interface StatedVat {
  vat?: NonNullable<ListingFacts['vat']>;
  vatPct?: number;
  /** Why `vat` is left unstated. */
  note?: Text;
}

const VAT_WORDS = vocabulary(
  ['не ?вкл…|сверху|отдельно|(vat)?not ?included|excl…|added|^\\+ ?\\d+ ?%', 'added'],
  ['вкл…|в цене|в ставке|(vat)?incl…|^ндс$', 'included'],
  ['не облага…|освобожд…|exempt|none', 'none'],
);
const SIMPLIFIED_TAX = word('усн|упрощенк…|упрощенн…|usn');

const UNCLEAR: Text = {
  en: 'is VAT included, added on top or not charged? Write «включён», «сверху» or «не облагается»',
  ru: 'НДС включён, начисляется сверху или не взимается? Напишите «включён», «сверху» или «не облагается»',
};
const MAY_BE_CHARGED: Text = {
  en: 'left as not stated, since a payer of the simplified tax may charge VAT too',
  ru: 'оставлено «не указано»: на УСН тоже могут начислять НДС',
};
const NOT_TICKED: Text = {
  en: 'left as not stated, since a price without VAT may have it added on top or not charged at all',
  ru: 'оставлено «не указано»: к цене без НДС его могут начислять сверху, а могут и не взимать',
};

const FORMER_GENERAL_RATES = [18, 20];

/** «НДС 5%», «5% VAT». A price list that still names an earlier general rate means today's. */
export const vatRateIn = remembered((text): number | undefined => {
  const [, after, before] =
    /(?:ндс|vat)[a-zа-я ,:(]{0,20}(\d\d?) ?%|(?<![\d.,])(\d\d?) ?% (?:ндс|vat)/.exec(folded(text.slice(0, 300))) ?? [];
  const rate = Number(after ?? before);
  return FORMER_GENERAL_RATES.includes(rate) ? TAX_RATES.vat.percent : rate || undefined;
});

function meaningOf(source: Source): StatedVat | undefined {
  const text = folded(source.cell.text);
  // Alone in a cell, «без НДС» is written both for a price that VAT is added to and for a seller who charges none.
  const named = /^без ндс\.?$/.test(text) ? undefined : (unitOfLabel(text).vat ?? meaningsIn(text, VAT_WORDS)[0]);
  if (named) return { vat: named };
  if (SIMPLIFIED_TAX.test(text)) return { note: misread(source.cell.text, MAY_BE_CHARGED).text };

  const answer = /^(да|есть|yes|true|нет|no|false)$/.test(text) ? readYesOrNo(source) : undefined;
  const asked = unitOfLabel(source.header).vat;
  if (answer === true && asked) return { vat: asked };
  if (answer === false && asked === 'included') return { note: misread(source.cell.text, NOT_TICKED).text };
  return answer === false && !asked ? { vat: 'none' } : undefined;
}

export function readVat(source: Source): StatedVat | Misread {
  const { cell, header } = source;
  // «УСН 6%» names the tax on income.
  const isOfIncome = SIMPLIFIED_TAX.test(folded(cell.text)) && !/ндс|vat/i.test(cell.text);
  const ownRate = isOfIncome
    ? undefined
    : (vatRateIn(cell.text) ?? vatRateIn(`ндс ${cell.text.replace('+', '')}${cell.shownUnit ?? ''}`));
  const meaning = meaningOf(source);
  if (!meaning && !ownRate) return misread(cell.text, UNCLEAR);
  return { ...(meaning ?? { note: misread(cell.text, UNCLEAR).text }), vatPct: ownRate ?? vatRateIn(header) };
}
