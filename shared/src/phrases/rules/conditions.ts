import { MAX_PLACES, type FilterName, type SearchFilter } from '../../search/search-filter.ts';
import { free, settle, type Term } from '../terms.ts';

function joined(name: FilterName, held: unknown, value: unknown): unknown {
  if (held === undefined || held === value) return value;
  if (Array.isArray(held)) {
    const all = [...new Set([...(held as unknown[]), ...(value as unknown[])])];
    return all.length > MAX_PLACES ? undefined : all;
  }
  if (name === 'floorFrom') return Math.max(Number(held), Number(value));
  return name === 'floorTo' ? Math.min(Number(held), Number(value)) : undefined;
}

/** Adds a part to a filter whole, or not at all when it contradicts what is there. */
export function addPart(filter: SearchFilter, part: SearchFilter): boolean {
  const values = Object.entries(part).map(([name, value]) => [
    name,
    joined(name as FilterName, filter[name as FilterName], value),
  ]);
  const next = { ...filter, ...Object.fromEntries(values) } as Record<string, unknown>;
  const isUpsideDown = (name: string): boolean =>
    name.endsWith('From') && Number(next[name]) > Number(next[name.replace(/From$/, 'To')]);
  if (Object.keys(next).some((name) => next[name] === undefined || isUpsideDown(name))) return false;
  Object.assign(filter, next);
  return true;
}

/** The «не» or «без» that governs a term, over small words and lists: «не в подвале», «без подвала и цоколя». */
export function negationOf(terms: readonly Term[], at: number): Term | undefined {
  if (terms[at + 1]?.not === 'after') return terms[at + 1];
  for (let before = at - 1; before >= 0; before--) {
    const term = terms[before] as Term;
    if (term.not) return term.not === 'before' ? term : undefined;
    if (term.joins === 'list' && term.text !== ',') {
      const [one, other] = [terms[before - 1]?.filter, terms[at]?.filter].map((each) => Object.keys(each ?? {}).join());
      return before === at - 1 && one && one === other ? negationOf(terms, before - 1) : undefined;
    }
    if (!term.isFiller || !/\p{L}/u.test(term.text)) return undefined;
  }
  return undefined;
}

/** Reads the words that are a condition by themselves: «снять», «склад», «с парковкой», «не подвал». */
export function readConditions(terms: readonly Term[], filter: SearchFilter): void {
  // «Снять или купить» asks for both, which is no condition. «Аренда с выкупом» does not.
  const deals = terms.filter((term, at) => term.filter?.dealKind && !term.filter.tenanted && !negationOf(terms, at));
  const areBoth = deals.some((term) => {
    const before = terms[terms.indexOf(term) - 1];
    const isListed = !!before && (!!before.joins || deals.includes(before));
    return isListed && term.filter?.dealKind !== deals[0]?.filter?.dealKind;
  });
  if (areBoth) settle(deals, 'read');

  const refusedTypes: NonNullable<SearchFilter['types']>[] = [];
  terms.forEach((term, at) => {
    if (!free(terms, at) || !term.filter) return;
    const not = negationOf(terms, at);
    // «Рядом с метро» adds nothing to «15 минут».
    if (!not && term.subject === 'walk' && filter.maxMetroMinutes) {
      settle([term], 'read');
      return;
    }
    const part = not ? term.negated : term.filter;
    if (not && part?.types) refusedTypes.push(part.types);
    settle([not, term], part && ((not && part.types) || addPart(filter, part)) ? 'read' : 'kept');
  });
  for (const allowed of refusedTypes) {
    const left = (filter.types ?? allowed).filter((type) => allowed.includes(type));
    if (left.length > 0) filter.types = left;
  }
}
