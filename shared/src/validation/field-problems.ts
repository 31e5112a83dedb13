import type * as z from 'zod';
import type { Language, Text } from '../language/language.ts';
import { formatNumber } from '../language/numbers.ts';
import { countEn, countRu } from '../language/plural.ts';

/** What is wrong with each field, by its dotted path. */
export type FieldProblems = Record<string, Text>;

const REQUIRED: Text = { en: 'Fill this in', ru: 'Заполните это поле' };

const EXPECTED: Partial<Record<string, Text>> = {
  number: { en: 'Must be a number', ru: 'Нужно число' },
  int: { en: 'Must be a whole number', ru: 'Нужно целое число' },
  string: { en: 'Must be text', ru: 'Нужен текст' },
  boolean: { en: 'Must be true or false', ru: 'Нужно значение true или false' },
  array: { en: 'Must be a list', ru: 'Нужен список' },
  object: { en: 'Must be a JSON object', ru: 'Нужен объект JSON' },
  email: { en: 'Enter an address such as name@example.ru', ru: 'Введите адрес вида name@example.ru' },
  guid: { en: 'Must be an id', ru: 'Нужен идентификатор' },
  date: { en: 'Must be a date such as 2027-03-31', ru: 'Нужна дата вида 2027-03-31' },
  datetime: { en: 'Must be a time such as 2027-03-31T09:00:00Z', ru: 'Нужно время вида 2027-03-31T09:00:00Z' },
};
const WRONG: Text = { en: 'This value is not allowed', ru: 'Недопустимое значение' };

function bound(words: Text, limit: number, origin: string): Text {
  const amount = (language: Language): string => {
    if (origin !== 'string') return formatNumber(limit, language);
    return language === 'en' ? countEn(limit, 'character') : countRu(limit, 'символа', 'символов', 'символов');
  };
  return { en: `${words.en} ${amount('en')}`, ru: `${words.ru} ${amount('ru')}` };
}

function describe(issue: z.core.$ZodIssue): Text {
  switch (issue.code) {
    case 'custom':
      return (issue.params as { text?: Text } | undefined)?.text ?? WRONG;
    case 'too_small': {
      if (issue.origin === 'string' && issue.minimum === 1) return REQUIRED;
      const words = issue.inclusive ? { en: 'At least', ru: 'Не меньше' } : { en: 'More than', ru: 'Больше' };
      return bound(words, Number(issue.minimum), issue.origin);
    }
    case 'too_big': {
      const words = issue.inclusive ? { en: 'At most', ru: 'Не больше' } : { en: 'Less than', ru: 'Меньше' };
      return bound(words, Number(issue.maximum), issue.origin);
    }
    case 'invalid_type':
      return issue.input == null ? REQUIRED : (EXPECTED[issue.expected] ?? WRONG);
    case 'invalid_format':
      return EXPECTED[issue.format] ?? WRONG;
    case 'invalid_value': {
      const allowed = issue.values.map(String).join(', ');
      return issue.input == null ? REQUIRED : { en: `Must be one of: ${allowed}`, ru: `Допустимо: ${allowed}` };
    }
    case 'unrecognized_keys': {
      const names = issue.keys.join(', ');
      return { en: `Unknown names: ${names}`, ru: `Неизвестные поля: ${names}` };
    }
    default:
      return WRONG;
  }
}

export type Checked<T> = { value: T; problems?: undefined } | { value?: undefined; problems: FieldProblems };

/** Parses with a schema and words the first problem of each field. Forms and the server both check through here. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const firstLast = result.error.issues.toReversed();
  const problems = new Map(firstLast.map((issue) => [issue.path.join('.'), describe(issue)]));
  return { problems: Object.fromEntries([...problems].reverse()) };
}
