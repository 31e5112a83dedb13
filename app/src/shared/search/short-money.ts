import { lazily } from '#shared/language/lazily';

const compact = lazily(() => new Intl.NumberFormat('ru', { notation: 'compact', maximumSignificantDigits: 3 }));

/** «540 тыс.», «12,5 млн»: three digits, Russian-formatted as all money is. */
export function shortMoney(roubles: number): string {
  return compact().format(roubles);
}
