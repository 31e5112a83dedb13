import { nameKey } from '../../language/words.ts';
import type { Place, PlaceKind } from '../../search/places.ts';
import type { Knowledge } from '../knowledge.ts';
import { isAdjective } from '../lexicon/declension.ts';
import { free, settle, type Term } from '../terms.ts';
import { districtName } from '../vocabulary/districts.ts';
import { negationOf } from './conditions.ts';

const isPlaceKind = (marks: Term['marks']): marks is PlaceKind => !!marks && marks !== 'street' && marks !== 'building';
const isName = (term: Term | undefined): boolean => !!term && !term.fate && (!!term.places || !!term.isUnknown);
const isHouse = (term: Term | undefined): boolean => term?.fate === 'kept' && /^\d/.test(term.text);

/** The word that says what a name is. One serves a whole list: «м. Сокол или Аэропорт», «Басманный и Тверской районы». */
function markerOf(terms: readonly Term[], at: number): Term | undefined {
  const seek = (step: 1 | -1): Term | undefined => {
    let index = at + step;
    while (terms[index]?.joins === 'list' && terms[index + step]?.places) index += 2 * step;
    const term = terms[index];
    const kind = term?.marks;
    if (!isPlaceKind(kind) || term?.fate === 'kept') return undefined;
    if (index !== at + step && !terms[at]?.places?.some((place) => place.kind === kind)) return undefined;
    // In «Москва метро Сокол» the marker belongs to the name after it.
    const isTaken =
      step === 1 &&
      (!!term?.subject || (isName(terms[index + 1]) && !terms[at]?.places?.some((place) => place.kind === kind)));
    return isTaken && kind !== 'region' ? undefined : term;
  };
  const [before, after] = [seek(-1), seek(1)];
  const fits = (marker?: Term): boolean => !!terms[at]?.places?.some(({ kind }) => kind === marker?.marks);
  return [before, after].find(fits) ?? after ?? (before?.fate && !before.subject ? undefined : before);
}

/** Of namesakes with no marker: a city or a region, then a station or a district as the preposition tells, then a small town. */
function likeliest(terms: readonly Term[], at: number, knowledge: Knowledge): Place | undefined {
  const { places = [], text } = terms[at] as Term;
  const [preposition, next] = [terms[at - 1]?.preposition, terms[at + 1]];
  const of = (kind: PlaceKind): Place | undefined => places.find((place) => place.kind === kind && !place.isMinor);
  const isOblique = (place?: Place): boolean => nameKey(place?.name ?? '') !== nameKey(text);
  const [city, station, district] = [of('city'), of('metro'), of('district')];

  // «На Кирова» and «Гагарина 5» are streets.
  const isStreet =
    (isHouse(next) && (isOblique(city) || !city)) ||
    (/^на$/i.test(terms[at - 1]?.text ?? '') && /а$/.test(text) && isOblique(city));
  if (isStreet) return undefined;
  const large = city ?? of('region');
  if (large) return large;
  const isAttribute = ({ name }: Place): boolean =>
    !!next?.isUnknown && /^\p{Ll}/u.test(text) && isAdjective(nameKey(name).split(' ')[0] ?? '');
  if (district && !isAttribute(district) && (!station || preposition === 'in' || (!preposition && isOblique(station))))
    return district;
  if (station) return knowledge.local.isAlsoStreet(station.name) ? undefined : station;

  // No listing is known to be in it, so the word is worth more if listings have it. «На Тверской» is a street.
  const bundled = places.find(({ kind, needsMarker }) => kind === 'district' && !needsMarker);
  if (bundled && !isAttribute(bundled) && !(preposition === 'at' && isAdjective(text)) && !knowledge.finds(text))
    return bundled;

  const town = places.find(({ kind }) => kind === 'city');
  if (!town || preposition === 'at') return undefined;
  if (isAdjective(town.name)) return preposition === 'in' && (!next || /^\p{Lu}/u.test(text)) ? town : undefined;
  return preposition === 'in' || (!isOblique(town) && !knowledge.finds(text)) ? town : undefined;
}

const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

/** A station or a district that only its marker vouches for. No listing is there today, but a saved search may wait for one. */
function unlisted(kind: Term['marks'], text: string, knowledge: Knowledge): Place | undefined {
  if (!/^[а-яё][а-яё ]{2,40}$/i.test(text)) return undefined;
  if (kind === 'metro' && (/(ая|ой)$/i.test(text) || !knowledge.finds(text))) {
    return { kind, name: capitalised(text.replace(/(?<=ск|цк|н|в)ой$/i, 'ая')) };
  }
  if (kind !== 'district') return undefined;
  const name = capitalised(text.replace(/(?<=к)(ом|ого)$/i, 'ий').replace(/(?<=н)(ом|ого)$/i, 'ый'));
  // Listings may have «Кутузовский» as a street, but only a name ends so. «Спальный район» is a description.
  const isProper = /[сц]кий$/.test(name);
  return isProper || !(isAdjective(name) || knowledge.finds(text)) ? { kind, name: districtName(name) } : undefined;
}

function placeAt(
  terms: readonly Term[],
  at: number,
  marker: Term | undefined,
  knowledge: Knowledge,
): Place | undefined {
  const term = terms[at] as Term;
  const { places = [] } = term;
  if (!marker) return likeliest(terms, at, knowledge);
  const marked = places.find(({ kind }) => kind === marker.marks);
  const region = marker.marks === 'region' && marker.start > term.start && places.find((place) => place.region)?.region;
  if (marked || region) return marked ?? { kind: 'region', name: region || '' };
  // «Октябрьский район» is not the town of Октябрьский.
  const isMajor = places.some(({ name, isMinor }) => !isMinor && !(marker.marks === 'district' && /ий$/.test(name)));
  if (isMajor) return likeliest(terms, at, knowledge);
  // «Новые Черёмушки»
  const next = free(terms, at + 1);
  const isBegun = marker.start < term.start && /(ый|ий|ые|ие)$/.test(term.text);
  const rest = next?.isUnknown && isBegun ? next : undefined;
  const place = unlisted(marker.marks, rest ? `${term.text} ${rest.text}` : term.text, knowledge);
  if (place) settle([rest], 'read');
  return place;
}

export function readPlaces(terms: readonly Term[], knowledge: Knowledge): Place[] {
  const found: Place[] = [];
  terms.forEach((term, at) => {
    if (!isName(term)) return;
    const marker = markerOf(terms, at);
    // A word of the vocabulary is a place only when it is marked as one: «м. Деловой центр».
    const hasOtherSense = !!(
      term.filter ??
      term.isFiller ??
      term.unit ??
      term.marks ??
      term.bound ??
      term.subject ??
      term.not
    );
    if (hasOtherSense && !term.places?.some(({ kind }) => kind === marker?.marks)) return;
    const place = placeAt(terms, at, marker, knowledge);
    const not = negationOf(terms, marker && marker.start < term.start ? at - 1 : at);
    if (!place || not) return;
    found.push({ kind: place.kind, name: place.name });
    // «У метро Москва» names no station, so «у метро» still asks for a short walk.
    // In «спальный район Казани» the marker belongs to the words before it, and stays with them.
    const isDescribed = marker?.marks === 'district' && place.kind !== 'district' && free(terms, at - 2)?.isUnknown;
    settle([term, isDescribed || (marker?.filter && place.kind !== 'metro') ? undefined : marker], 'read');

    // «Москва и область»
    const region = terms[at + 1]?.joins === 'list' || terms[at + 1]?.text === '+' ? free(terms, at + 2) : undefined;
    const around = term.places?.find((each) => each.region)?.region;
    if (region?.marks !== 'region' || !around) return;
    found.push({ kind: 'region', name: around });
    settle([region], 'read');
  });
  return found;
}
