import type { Text } from '#shared/language/language';
import { formatMoney } from '#shared/language/numbers';

export const priceTexts = {
  noPeriod: {
    en: 'a rate per m², but for a month or a year? Say so in the file, or choose the unit of rents',
    ru: 'ставка за м², но за месяц или за год? Укажите это в файле или выберите единицу аренды',
  },
  noBasis: {
    en: 'a rate, but per m² or for the whole? Say so in the file, or choose the unit of rents',
    ru: 'ставка за м² или за всё помещение? Укажите это в файле или выберите единицу аренды',
  },
  likeRates: {
    en: 'the figures in this column are small for totals. Are they per m², or in thousands? Name the unit in the header, or choose the unit of rents',
    ru: 'для полных сумм цифры в столбце малы. Это цены за м² или в тысячах? Укажите единицу в заголовке или выберите единицу аренды',
  },
  likeYearly: {
    en: 'the figures in this column are large for a month. Are they for a year? Name the period in the header, or choose the unit of rents',
    ru: 'для месячной аренды цифры в столбце велики. Это плата за год? Укажите период в заголовке или выберите единицу аренды',
  },
  noDealKind: {
    en: 'a price per m² cannot be converted without the deal kind',
    ru: 'цену за м² нельзя пересчитать, пока неизвестен вид сделки',
  },
  periodOnSale: {
    en: 'this is a rent, yet the row is a sale',
    ru: 'это арендная плата, а в строке указана продажа',
  },
  shared: {
    en: 'one merged price covers several rows; give each its own',
    ru: 'одна объединённая цена на несколько строк, укажите цену в каждой',
  },
  takenAsMonthly: {
    en: 'The file names no unit, so the rent is read as the total for a month',
    ru: 'Единица в файле не указана: аренда прочитана как сумма за месяц',
  },
} satisfies Record<string, Text>;

export function implausible(price: number, areaM2: number): Text {
  const [total, rate] = [formatMoney(price), formatMoney(price / areaM2)];
  return {
    en: `${total} would be ${rate} per m², which is implausible. Check the unit: per m², thousands, a month or a year`,
    ru: `${total} — это ${rate} за м², что неправдоподобно. Проверьте единицу: за м², в тысячах, за месяц или за год`,
  };
}

export function disagreement(taken: number, other: number, otherHeader: string): Text {
  return {
    en: `The columns disagree: ${formatMoney(taken)}, but “${otherHeader}” gives ${formatMoney(other)}. Correct one, or leave a column out`,
    ru: `Столбцы расходятся: ${formatMoney(taken)}, а по столбцу «${otherHeader}» выходит ${formatMoney(other)}. Исправьте цену или исключите один из столбцов`,
  };
}
