import * as z from 'zod';
import { says } from '../validation/rule.ts';

/** A check digit takes as many of the last weights as there are digits before it. */
const WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

function hasCheckDigit(inn: string, place: number): boolean {
  const sum = WEIGHTS.slice(-place).reduce((total, weight, index) => total + weight * Number(inn[index]), 0);
  return (sum % 11) % 10 === Number(inn[place]);
}

/** Ten digits for an organisation, twelve for a person. Zeros pass the arithmetic, but name no region. */
export function isInn(inn: string): boolean {
  if (!/^(?!00)(\d{10}|\d{12})$/.test(inn)) return false;
  return (inn.length === 10 ? [9] : [10, 11]).every((place) => hasCheckDigit(inn, place));
}

const hasLength = (inn: string): boolean => /^(\d{10}|\d{12})$/.test(inn);

export const Inn = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .refine(
    hasLength,
    says({ en: 'An INN has 10 digits, or 12 for a sole trader', ru: 'В ИНН 10 цифр, у предпринимателя — 12' }),
  )
  .refine(
    (inn) => !hasLength(inn) || isInn(inn),
    says({ en: 'No INN has these digits. Look for a typo', ru: 'Такого ИНН не бывает: проверьте, нет ли опечатки' }),
  );
