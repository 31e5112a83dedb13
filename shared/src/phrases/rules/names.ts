import { nameKey } from '../../language/words.ts';
import { settle, type Term } from '../terms.ts';

const isNameLike = (term: Term | undefined): boolean =>
  !!term && (!!term.isUnknown || (!!term.places && !term.filter && !term.isFiller));
const isMajorPlace = (term: Term | undefined): boolean =>
  !!term?.places?.some(({ kind, isMinor }) => (kind === 'city' || kind === 'region') && !isMinor);

/** «Площадь» names a square as often as it names a size. */
function isSquare(terms: readonly Term[], at: number): boolean {
  const [term, next] = [terms[at], terms[at + 1]];
  if (!/^площад[ьи]$/.test(nameKey(term?.text ?? ''))) return false;
  return !next?.bound && (next?.number === undefined || (!terms[at + 2]?.unit && !terms[at + 2]?.joins));
}

/** In «склад с офисом» and «кафе в БЦ», the second is not what is sought. */
function isAside(terms: readonly Term[], at: number): boolean {
  const { filter, marks } = terms[at] as Term;
  const before = terms[at - 1];
  if (!filter?.types || !(/^(со?|with)$/i.test(before?.text ?? '') || (marks && before?.preposition))) return false;
  const sought = terms.slice(0, at).flatMap((term) => term.filter?.types ?? term.filter?.suits ?? []);
  return sought.length > 0 && !filter.types.some((type) => sought.includes(type));
}

/** Keeps the names of streets and buildings as typed, so that «ул. Казанская» and «БЦ Сокол» are read as no place. */
export function keepNames(terms: readonly Term[]): void {
  terms.forEach((term, at) => {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    const isStreet = term.marks === 'street' || isSquare(terms, at);
    if (
      isStreet &&
      (isNameLike(before) || before?.isOrdinal) &&
      !isMajorPlace(before) &&
      terms[at - 2]?.marks !== 'metro'
    ) {
      settle([before, term], 'kept');
    } else if (isStreet && isNameLike(after) && !(term.subject && isMajorPlace(after))) {
      settle([term, after], 'kept');
    } else if (term.marks === 'building' && (isNameLike(after) || after?.text.match(/^[«"“]/))) {
      if (!term.filter || !isMajorPlace(after)) settle([term, after], 'kept');
    } else if (isAside(terms, at)) settle([term], 'kept');
  });
}
