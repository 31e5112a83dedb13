import type { ListingFacts } from '../../listings/listing-facts.ts';
import type { Entry } from '../sense.ts';
import { combined } from './combined.ts';

type BuildingClass = NonNullable<ListingFacts['buildingClass']>;

/** The best first. The letters are typed in either alphabet. */
const LETTERS: [BuildingClass, string][] = [
  ['A+', 'a+, а+'],
  ['A', 'a, а'],
  ['B+', 'b+, в+, б+'],
  ['B', 'b, в, б'],
  ['C', 'c, с, ц'],
  ['D', 'd, д'],
];
const CLASS = 'класс, кл, class, grade';

const entry = (buildingClasses: BuildingClass[], wordings: string): Entry => [
  { filter: { buildingClasses } },
  wordings,
];

export const CLASSES: Entry[] = LETTERS.flatMap(([name, letters], rank) => [
  entry([name], `${combined(CLASS, letters)}, ${combined(letters, '=класс, =класса, class, grade')}`),
  ...(name.endsWith('+') ? [entry([name], letters)] : []),
  entry(
    LETTERS.slice(0, rank + 1).map(([each]) => each),
    `${combined(CLASS, 'не ниже, от', letters)}, ${combined('не ниже, от', CLASS, letters)},
    ${combined(CLASS, letters, 'и выше, или выше, or better, or higher, and above')}`,
  ),
  ...LETTERS.filter(([other]) => other !== name).map(([other, otherLetters]) =>
    entry([name, other], combined(CLASS, letters, 'или, и, /, or', otherLetters)),
  ),
]);
