import { lazily } from './lazily.ts';
import { formatNumber } from './numbers.ts';

const russian = lazily(() => new Intl.PluralRules('ru'));

/** `countRu(3, 'помещение', 'помещения', 'помещений')` is «3 помещения». */
export function countRu(count: number, one: string, few: string, many: string): string {
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = { one, many };
  return `${formatNumber(count, 'ru')}\u00a0${forms[russian().select(count)] ?? few}`;
}

export function countEn(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count, 'en')}\u00a0${count === 1 ? one : many}`;
}
