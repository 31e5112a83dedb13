import type { Language, Text } from '../language/language.ts';
import { countEn, countRu } from '../language/plural.ts';
import { formatFact } from '../listings/fact-format.ts';
import { factLabels, NOT_STATED } from '../listings/fact-texts.ts';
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

export function freeUnits(count: number, language: Language): string {
  return language === 'en'
    ? countEn(count, 'free unit')
    : countRu(count, 'свободное помещение', 'свободных помещения', 'свободных помещений');
}
