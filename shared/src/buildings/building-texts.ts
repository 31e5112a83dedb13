import type { Language, Text } from '../language/language.ts';
import { countEn, countRu } from '../language/plural.ts';
import { formatFact } from '../listings/fact-format.ts';
import { factLabels, NOT_STATED } from '../listings/fact-texts.ts';
import { formatAreaRange } from '../listings/listing-texts.ts';
import type { Space } from '../listings/parts.ts';
import type { BuildingFactName, BuildingFacts } from './building-facts.ts';

export const buildingLabels: Record<BuildingFactName, Text> = {
  ...factLabels,
  name: { en: 'Name', ru: 'Название' },
  yearBuilt: { en: 'Year built', ru: 'Год постройки' },
};

export function formatBuildingFact(name: BuildingFactName, facts: BuildingFacts, language: Language): string {
  if (name === 'name') return facts.name;
  return name === 'yearBuilt' ? String(facts.yearBuilt ?? NOT_STATED[language]) : formatFact(name, facts, language);
}

function freeUnits(count: number, language: Language): string {
  return language === 'en'
    ? countEn(count, 'free unit')
    : countRu(count, 'свободное помещение', 'свободных помещения', 'свободных помещений');
}

/** «14 свободных помещений, от 42 до 480 м²» */
export function unitsOnOffer(units: readonly Space[], language: Language): string {
  if (units.length === 0) return '';
  const least = Math.min(...units.flatMap(({ areaM2, minAreaM2 }) => [areaM2 ?? Infinity, minAreaM2 ?? Infinity]));
  const most = Math.max(...units.map(({ areaM2 }) => areaM2 ?? 0));
  return `${freeUnits(units.length, language)}, ${formatAreaRange(least, most, language)}`;
}
