import type { Text } from '../language/language.ts';
import { factLabels } from '../listings/fact-texts.ts';

const { pointSource, floorPlan, offeredBy, buildingId, ...factColumns } = factLabels;

/** What a spreadsheet's column can hold. These names are also the headers of the template and the export. */
export const importFieldNames = {
  ...factColumns,
  buildingName: buildingId,
  listingId: { en: 'Kvadrat ID', ru: 'ID в Kvadrat' },
  listingRevision: { en: 'Kvadrat version', ru: 'Версия в Kvadrat' },
  externalId: { en: 'Your ID', ru: 'Ваш ID' },
  pricePerM2: { en: 'Price per m²', ru: 'Цена за м²' },
  priceUnit: { en: 'Price unit', ru: 'Единица цены' },
  currency: { en: 'Currency', ru: 'Валюта' },
  coordinates: { en: 'Coordinates', ru: 'Координаты' },
  street: { en: 'Street', ru: 'Улица' },
  house: { en: 'House number', ru: 'Номер дома' },
  availability: { en: 'Availability', ru: 'Свободно или занято' },
} satisfies Record<string, Text>;

export type ImportField = keyof typeof importFieldNames;
export const IMPORT_FIELDS = Object.keys(importFieldNames) as ImportField[];
