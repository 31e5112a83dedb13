import * as z from 'zod';
import type { LeaseSide } from '#shared/leases/lease';
import { leaseTermsIn, monthsOf, SoundLeaseTerms, type LeaseTerms } from '#shared/leases/lease-terms';
import { LeaseDetails } from '#shared/leases/leases-api';
import { lastDayOfMonths } from '#shared/time/calendar-days';
import { CalendarDay } from '#shared/validation/fields';
import { createForm, type Form } from '../../shared/forms/form';

const Rules = z.intersection(SoundLeaseTerms, LeaseDetails);

type Values = { [Name in keyof LeaseTerms]: LeaseTerms[Name] | null } & z.output<typeof LeaseDetails> & {
    /** Only a quick way to give the last day. */
    termMonths: number | null;
    side: LeaseSide;
    companyId: string | null | undefined;
  };
export type LeaseForm = Form<typeof Rules, Values>;

const isDay = (day: string | null): day is string => CalendarDay.safeParse(day).success;
const LONGEST_TYPED_MONTHS = 9999;

function wholeMonths({ startDate, endDate }: Pick<Values, 'startDate' | 'endDate'>): number | null {
  if (!isDay(startDate) || !isDay(endDate) || endDate < startDate) return null;
  const months = monthsOf({ startDate, endDate });
  return lastDayOfMonths(startDate, months) === endDate ? months : null;
}

export function leaseValues(known: Partial<Values & LeaseTerms> = {}): Values {
  const { title = '', address = '', areaM2 = null, otherSideName = '', side = 'owner', companyId = null } = known;
  const terms = leaseTermsIn(known);
  return { ...terms, termMonths: wholeMonths(terms), title, address, areaM2, otherSideName, side, companyId };
}

/** The first day and the months give the last day, and the last day gives the months. */
export function createLeaseForm(): LeaseForm {
  const form = createForm(Rules, leaseValues());

  function recount(typed: Partial<Values>): void {
    const { startDate, termMonths: months } = { ...form.value(), ...typed };
    const isCountable = isDay(startDate) && months && Number.isInteger(months) && months <= LONGEST_TYPED_MONTHS;
    form.patch({ ...typed, ...(isCountable && { endDate: lastDayOfMonths(startDate, months) }) });
  }
  const setEnd = (endDate: string | null): void =>
    form.patch({ endDate, termMonths: wholeMonths({ ...form.value(), endDate }) });

  const { fields } = form;
  return {
    ...form,
    fields: {
      ...fields,
      startDate: { ...fields.startDate, set: (startDate) => recount({ startDate }) },
      termMonths: { ...fields.termMonths, set: (termMonths) => recount({ termMonths }) },
      endDate: { ...fields.endDate, set: setEnd },
    },
  };
}
