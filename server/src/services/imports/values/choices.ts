import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { folded } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { misread, NOT_UNDERSTOOD, type Misread } from './misread.ts';
import { unitOfLabel } from './units.ts';
import { meaningsIn, vocabulary } from './vocabulary.ts';

const YES_OR_NO = vocabulary(
  ['нет|без|no|false|ложь|^0$|отсутству…|не предусмотрен…|общий|common…', false],
  [
    'да|есть|yes|true|истина|^\\+$|^[1-9]\\d*|имеется|✓|✔|отдельн…|separate…|витрин…|display|' +
      'наземн…|подземн…|гостев…|бесплатн…|платн…|на улице|в здании|на территории',
    true,
  ],
);

export function readYesOrNo({ cell }: Source): boolean | Misread {
  return meaningsIn(cell.text, YES_OR_NO)[0] ?? misread(cell.text, NOT_UNDERSTOOD);
}

const VAT_WORDS = vocabulary(
  ['не ?вкл…|сверху|отдельно|(vat)?not ?included|excl…|added', 'added'],
  ['вкл…|в цене|в ставке|(vat)?incl…|^ндс$', 'included'],
  ['не облага…|освобожд…|exempt|none', 'none'],
);

const VAT_UNCLEAR: Text = {
  en: 'is VAT included, added on top or not charged? Write «включён», «сверху» or «не облагается»',
  ru: 'НДС включён, начисляется сверху или не взимается? Напишите «включён», «сверху» или «не облагается»',
};

export function readVat({ cell, header }: Source): NonNullable<ListingFacts['vat']> | Misread {
  // Alone in a cell, «без НДС» is written both for a price that VAT is added to and for a seller who charges none.
  const isBare = /^без ндс\.?$/.test(folded(cell.text));
  const named = isBare ? undefined : (unitOfLabel(cell.text).vat ?? meaningsIn(cell.text, VAT_WORDS)[0]);
  if (named) return named;
  const answer = /^(да|есть|yes|true|нет|no|false)$/.exec(folded(cell.text)) && meaningsIn(cell.text, YES_OR_NO)[0];
  const asked = unitOfLabel(header).vat;
  if (answer === true && asked) return asked;
  if (answer === false && asked === 'included') return 'added';
  return answer === false && !asked ? 'none' : misread(cell.text, VAT_UNCLEAR);
}

const CONDITION_WORDS = vocabulary(
  ['без отделки|чернов…|предчист…|под (чистовую|отделку)|в бетоне|shell…|white ?box|finishing', 'shell'],
  ['(требует…|нужен|нужно|под|без) (… )?ремонт…|плохое|needs? repair|…repairsrequired', 'needs_repair'],
  ['с отделкой и мебелью|с мебелью|меблирован…|furnished', 'furnished'],
  [
    'с отделкой|чистов…|офисн…|типов…|(евро)?ремонт…|евро|косметич…|дизайнерск…|хорош…|отличн…|готов…|рабочее|' +
      'finished|fitted|typical|design|office',
    'finished',
  ],
);

export function readCondition({ cell }: Source): NonNullable<ListingFacts['condition']> | Misread {
  return meaningsIn(cell.text, CONDITION_WORDS)[0] ?? misread(cell.text, NOT_UNDERSTOOD);
}

/** «В-» is a B: the scale has no minus. */
export function readBuildingClass({ cell }: Source): string | Misread {
  const [, letter, plus] =
    /^(?:класс |class )?[«"]?([abcdавсб]) ?(?:(\+|plus)|-|minus)?[»"]?$/.exec(folded(cell.text)) ?? [];
  if (!letter) return misread(cell.text, NOT_UNDERSTOOD);
  const latin = 'ABCB'['авсб'.indexOf(letter)] ?? letter.toUpperCase();
  return plus && latin < 'C' ? `${latin}+` : latin;
}

const GONE = vocabulary([
  '(?<!не )(сдан[аоы]?|продан[аоы]?|занят[аоы]?|арендован[аоы]?|снят[аоы]?|архив…|закрыт[аоы]?)|не ?актуальн…|' +
    'sold|leased|rented|occupied|archived',
  true,
]);

/** Whether a status such as «сдано» says that the premises are no longer on offer. */
export function isGone({ cell }: Source): boolean {
  return meaningsIn(cell.text, GONE).length > 0;
}
