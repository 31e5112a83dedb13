import type { Place, PlaceKind } from '../search/places.ts';
import type { SearchFilter } from '../search/search-filter.ts';

export interface KnownPlace extends Place {
  /** A city's region, for "Kazan region". */
  region?: string;
  /** A small town, or a district that no listing names. The word more often means something else, such as a street. */
  isMinor?: boolean;
  /** It is a place only beside its marker: «Центральный район». */
  needsMarker?: boolean;
}

/** What a number can measure. A `rate` is a price per m². */
export type Measure = 'area' | 'price' | 'rate' | 'power' | 'ceiling' | 'yield' | 'payback' | 'floor' | 'walk';

export interface Unit {
  /** `metres` may be an area, a height or a walk, and `foreign` is what no filter counts in, such as dollars. */
  of: Measure | 'metres' | 'foreign';
  times?: number;
}

/** `above` and `below` leave the number itself out, which matters only for floors. */
export type Bound = 'from' | 'to' | 'above' | 'below' | 'about' | 'exactly';

/** All that a word or a set phrase can mean. Its neighbours decide which of these it does. */
export interface Sense {
  filter?: SearchFilter;
  /** The filter after «не» or «без». Without it, both words stay as typed. */
  negated?: SearchFilter;
  /** Whether it stands before what it refuses, as «без» does, or after it, as «не предлагать». */
  not?: 'before' | 'after';

  number?: number;
  isOrdinal?: true;
  scale?: number;
  unit?: Unit;
  /** Names what the number beside it measures: «потолки», "budget". */
  subject?: Measure;
  bound?: Bound;
  /** A bound that follows its number: «и более». */
  boundAfter?: Bound;
  /** Stands between the two ends of a range. */
  joins?: 'range' | 'list';
  perM2?: true;
  isAllIn?: true;
  months?: 1 | 12;

  places?: readonly KnownPlace[];
  /** Says what the name beside it is: «м.», «район», «ул.». */
  marks?: PlaceKind | 'building';
  /** Russian says «в» of towns and districts, and «на» or «у» of streets and stations. */
  preposition?: 'in' | 'at';

  /** Sets no condition: «ищу», «помещение». */
  isFiller?: true;
}

/** A sense, and its wordings parted by commas. Russian words are declined and English ones take a plural, unless `=` leads them. */
export type Entry = readonly [sense: Sense, wordings: string];
