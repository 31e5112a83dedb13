import { expect, it } from 'vitest';
import { changedWords } from './changed-words';

const shown = (before: string, after: string): string =>
  changedWords(before, after)
    .map(({ value, added, removed }) => (added ? `[+${value}]` : removed ? `[-${value}]` : value))
    .join('');

it('keeps a short text whole', () => {
  expect(shown('Тёплый склад у трассы', 'Сухой склад у трассы')).toBe('[-Тёплый][+Сухой] склад у трассы');
});

it('keeps only the words around each edit of a long text', () => {
  const same = 'а б в г д е ж з и к л м н';
  expect(shown(`${same} один ${same} два ${same}`, `${same} три ${same} пять ${same}`)).toBe(
    '… к л м н [-один][+три] а б в г … к л м н [-два][+пять] а б в г … ',
  );
});
