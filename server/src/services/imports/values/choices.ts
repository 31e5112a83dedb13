import type { DealKind, ListingFacts } from '#shared/listings/listing-facts';
import { folded } from '../../../utils/plain-text.ts';
import type { Source } from '../raw-row.ts';
import { misread, NOT_UNDERSTOOD, type Misread } from './misread.ts';
import { meaningsIn, vocabulary } from './vocabulary.ts';

const YES_OR_NO = vocabulary(
  ['нет|без|no|false|ложь|^[0-]$|отсутству…|не предусмотрен…|общий|common…', false],
  [
    'да|есть|yes|true|истина|^\\+$|^[1-9]\\d*|имеется|✓|✔|отдельн…|separate…|витрин…|display|' +
      'наземн…|подземн…|гостев…|бесплатн…|платн…|на улице|в здании|на территории',
    true,
  ],
);

export function readYesOrNo({ cell }: Source): boolean | Misread {
  return meaningsIn(cell.text, YES_OR_NO)[0] ?? misread(cell.text, NOT_UNDERSTOOD);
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

const WITHDRAWN = vocabulary([
  '(?<!не )(продан[аоы]?|снят[аоы]?|архив…|закрыт[аоы]?)|не ?актуальн…|sold|archived',
  true,
]);
/** A building is «сдан» once it is built. */
const LET = vocabulary([
  '(?<!не |дом |корпус |здание )(сдан[аоы]?(?! в эксплуатацию)|занят[аоы]?|арендован[аоы]?)|leased|rented|occupied',
  true,
]);

/** What a status such as «сдано» says of the offer. Premises that are let can still be sold. */
export function readAvailability(
  { cell }: Source,
  dealKind: DealKind | null | undefined,
): 'gone' | 'tenanted' | 'offered' {
  if (meaningsIn(cell.text, WITHDRAWN).length > 0) return 'gone';
  if (meaningsIn(cell.text, LET).length === 0) return 'offered';
  return dealKind === 'sale' ? 'tenanted' : 'gone';
}
