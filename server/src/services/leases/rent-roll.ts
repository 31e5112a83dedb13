import { setImmediate } from 'node:timers/promises';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { termNames } from '#shared/deals/terms-texts';
import { translate, type Language } from '#shared/language/language';
import type { Lease, Milestone } from '#shared/leases/lease';
import { leaseSideNames, leaseStatusNames, milestoneNames } from '#shared/leases/lease-texts';
import { expiriesByYear, rentRollOf } from '#shared/leases/rent-roll';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import type { Download } from '../../shared/download.ts';
import { headerCell, textCell } from '../../utils/xlsx-cells.ts';
import { XLSX_TYPE } from '../../utils/xlsx-type.ts';
import { listLeases } from './reading.ts';

const texts = {
  ...termNames,
  ...leaseSideNames,
  ...milestoneNames,
  vat: factLabels.vat,
  rentRoll: { en: 'Rent roll', ru: 'Реестр аренды' },
  expiries: { en: 'Expiries', ru: 'Окончание договоров' },
  premises: { en: 'Premises', ru: 'Помещение' },
  address: { en: 'Address', ru: 'Адрес' },
  status: { en: 'Status', ru: 'Статус' },
  area: { en: 'Area, m²', ru: 'Площадь, м²' },
  rent: { en: 'Rent, ₽ a month', ru: 'Аренда, ₽ в месяц' },
  rate: { en: 'Rate, ₽ per m² a year', ru: 'Ставка, ₽ за м² в год' },
  nextRent: { en: 'Rent after it, ₽ a month', ru: 'Аренда после неё, ₽ в месяц' },
  unchecked: { en: 'To check against the contract', ru: 'Сверить с договором' },
  year: { en: 'Year', ru: 'Год' },
  count: { en: 'Leases', ru: 'Договоров' },
};

type Column<Row> = [header: string, width: number, cellOf: (row: Row) => Cell];

const sumCell = (value?: number | null): Cell => (value == null ? null : { value, format: '#,##0.00' });
const dayCell = (day?: string): Cell => (day ? { value: new Date(day), type: Date, format: 'dd.mm.yyyy' } : null);
const next = ({ milestones }: Lease, kind: Milestone['kind']): Milestone | undefined =>
  milestones.find((each) => each.kind === kind);

function sheetOf<Row>(
  sheet: string,
  rows: Row[],
  columns: Column<Row>[],
): { sheet: string; data: Cell[][]; columns: { width: number }[]; stickyRowsCount: number } {
  return {
    sheet,
    data: [columns.map(([header]) => headerCell(header)), ...rows.map((row) => columns.map(([, , of]) => of(row)))],
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
  };
}

async function allLeases(db: Database, actor: Actor, now: Date): Promise<Lease[]> {
  const leases: Lease[] = [];
  let cursor: string | undefined;
  do {
    const page = await listLeases(db, actor, { limit: 100, cursor }, now);
    leases.push(...page.items);
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
  return leases;
}

export async function rentRollWorkbook(db: Database, actor: Actor, now: Date, language: Language): Promise<Download> {
  const t = translate(texts, language);
  const roll = rentRollOf(await allLeases(db, actor, now));
  const assumedNames = { startDate: t.startDate, endDate: t.end, price: t.price };
  const leases = sheetOf(t.rentRoll, roll, [
    [t.premises, 36, ({ title }) => textCell(title)],
    [t.address, 36, ({ address }) => textCell(address)],
    [t.tenant, 28, ({ otherSideName }) => textCell(otherSideName)],
    [t.status, 16, ({ status }) => leaseStatusNames[status][language]],
    [t.area, 12, ({ areaM2 }) => sumCell(areaM2)],
    [t.rent, 16, ({ rent }) => sumCell(rent)],
    [t.vat, 16, ({ vat, vatPct }) => vat && formatFact('vat', { vat, vatPct }, language)],
    [t.rate, 16, ({ rent, areaM2 }) => sumCell(areaM2 && (rent * 12) / areaM2)],
    [t.startDate, 14, ({ startDate }) => dayCell(startDate)],
    [t.end, 14, ({ endDate }) => dayCell(endDate)],
    [t.notice, 14, (lease) => dayCell(next(lease, 'notice')?.day)],
    [t.indexation, 14, (lease) => dayCell(next(lease, 'indexation')?.day)],
    [t.nextRent, 16, (lease) => sumCell(next(lease, 'indexation')?.price)],
    [`${t.deposit}, ₽`, 16, ({ terms }) => sumCell(terms.deposit)],
    [t.unchecked, 28, ({ assumed }) => assumed.map((name) => assumedNames[name]).join(', ')],
  ]);
  const expiries = sheetOf(t.expiries, expiriesByYear(roll), [
    [t.year, 10, ({ year }) => year],
    [t.count, 12, ({ count }) => count],
    [t.area, 14, ({ areaM2 }) => sumCell(areaM2)],
    [t.rent, 18, ({ rent }) => sumCell(rent)],
  ]);
  const body = await writeXlsxFile([leases, expiries]).toBuffer();
  return { name: `${t.rentRoll} ${moscowDay(now)}.xlsx`, type: XLSX_TYPE, body };
}
