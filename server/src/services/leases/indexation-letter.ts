import { Refusal } from '#shared/http/refusal';
import { formatArea } from '#shared/language/numbers';
import type { Lease } from '#shared/leases/lease';
import { indexationsOf } from '#shared/leases/lease-course';
import { vatPercent } from '#shared/listings/prices';
import { formatDay, moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { detailsOfDeal } from '../contracts/details.ts';
import { partyName, signerName } from '../contracts/party-words.ts';
import { blank } from '../documents/blanks.ts';
import { columns, note, paragraph, title } from '../documents/blocks.ts';
import { DOCX_TYPE } from '../documents/docx-type.ts';
import { dayInWords, percentInWords, sumInWords } from '../documents/russian-words.ts';
import { requireLeaseAction } from './lease-turn.ts';
import { readLease } from './reading.ts';

const GUESSED = blank('Дата индексации рассчитана от предполагаемого начала аренды: сверьте её с договором');

const NO_INDEXATION = { en: 'The rent is not indexed on this day', ru: 'В этот день аренда не индексируется' };

/** The names are those that the sides gave for their contract. In a purchase, the landlord was the seeker. */
async function namesIn(db: Database, lease: Lease): Promise<{ landlord: string; signer: string; tenant: string }> {
  const { owner, seeker } = lease.dealId ? await detailsOfDeal(db, lease.dealId) : {};
  const [landlord, tenant] = lease.origin === 'purchase' ? [seeker] : [owner, seeker];
  return {
    landlord: partyName(landlord),
    signer: signerName(landlord),
    tenant: !tenant && lease.otherSideName ? lease.otherSideName : partyName(tenant),
  };
}

function vatSentence(lease: Lease): string {
  const rate = percentInWords(vatPercent(lease));
  const sentences = {
    added: `Сверх этой суммы начисляется НДС по ставке ${rate}.`,
    included: `Сумма включает НДС по ставке ${rate}.`,
    none: 'НДС не облагается.',
  };
  return lease.vat ? sentences[lease.vat] : '';
}

/** The formula in the contract raises the rent by itself, so the letter informs and asks for no consent. */
export async function indexationLetter(
  db: Database,
  actor: Actor,
  id: string,
  now: Date,
  day?: string,
): Promise<Download> {
  const [lease, today] = [await readLease(db, actor, id, now), moscowDay(now)];
  requireLeaseAction(lease, 'letter');
  const all = indexationsOf(lease);
  const indexation = day ? all.find((each) => each.day === day) : (all.find((each) => each.day >= today) ?? all.at(-1));
  if (!indexation) throw new Refusal('invalid', { fields: { day: NO_INDEXATION } });

  const terms = [...lease.earlierTerms, lease.terms].findLast(({ startDate }) => startDate <= indexation.day);
  const { landlord, signer, tenant } = await namesIn(db, lease);
  const area = lease.areaM2 ? ` площадью ${formatArea(lease.areaM2, 'ru')}` : '';
  const { writeDocx } = await import('../documents/write-docx.ts');
  const body = await writeDocx([
    columns([`От: ${landlord}`, dayInWords(today)], [`Кому: ${tenant}`]),
    title('Уведомление об индексации арендной платы'),
    paragraph(
      `Договор аренды ${blank('номер и дата договора')} нежилого помещения${area} по адресу: ${lease.address || blank('адрес помещения')} предусматривает ежегодную индексацию арендной платы на ${percentInWords(terms?.indexationPct ?? 0)}.`,
    ),
    paragraph(
      `Сообщаем, что с ${dayInWords(indexation.day)} арендная плата составляет ${sumInWords(indexation.price)} в месяц. ${vatSentence(lease)}`,
    ),
    ...(lease.assumed.includes('startDate') ? [paragraph(GUESSED)] : []),
    paragraph(`Прежний размер арендной платы — ${sumInWords(indexation.earlierPrice)} в месяц.`),
    paragraph('Просим учесть новый размер при очередном платеже. Остальные условия договора не меняются.'),
    columns(
      ['Арендодатель', `______________ / ${signer}`],
      ['Уведомление получено', '______________ / ______________'],
    ),
    note('Проект письма. Перед отправкой сверьте его с договором.'),
  ]);
  return { name: `Уведомление об индексации с ${formatDay(indexation.day)}.docx`, type: DOCX_TYPE, body };
}
