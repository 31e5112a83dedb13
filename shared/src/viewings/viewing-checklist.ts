import type { Language, Text } from '../language/language.ts';
import { BUSINESS_PROFILES, type Business } from '../trust/business-profiles.ts';

// prettier-ignore
export const CHECKPOINTS = {
  asAdvertised: { en: 'Area and layout are as advertised',            ru: 'Площадь и планировка как в объявлении' },
  dry:          { en: 'No leaks, mould or smell',                     ru: 'Нет протечек, плесени и запаха' },
  heating:      { en: 'Heating and ventilation work',                 ru: 'Отопление и вентиляция работают' },
  power:        { en: 'The switchboard gives enough power',           ru: 'Мощности на щитке хватает' },
  fireSafety:   { en: 'Fire alarm and a second exit',                 ru: 'Есть пожарная сигнализация и запасной выход' },
  signal:       { en: 'Mobile signal and internet',                   ru: 'Ловит связь, есть интернет' },
  extraction:   { en: 'Extraction runs to the roof',                  ru: 'Вытяжка выведена на крышу' },
  water:        { en: 'Water and a drain where the kitchen will be',  ru: 'Вода и слив там, где будет кухня' },
  waste:        { en: 'Somewhere for waste and a grease trap',        ru: 'Есть место для мусора и жироуловителя' },
  neighbours:   { en: 'Noise and smells will not disturb residents',  ru: 'Шум и запахи не помешают жильцам' },
  footfall:     { en: 'People walk past the door',                    ru: 'Мимо входа идёт поток людей' },
  sign:         { en: 'A sign is allowed, and will be seen',          ru: 'Вывеску разрешают, и её будет видно' },
  windows:      { en: 'Nothing hides the shop windows',               ru: 'Витрины ничем не загорожены' },
  entrance:     { en: 'Easy to enter with a pram or a wheelchair',    ru: 'Удобно войти с коляской' },
  unloading:    { en: 'A van can unload at the door',                 ru: 'Можно разгрузиться у двери' },
  stockroom:    { en: 'Room for stock and fitting booths',            ru: 'Хватает места для склада и примерочных' },
  daylight:     { en: 'Daylight at the desks',                        ru: 'На рабочих местах есть дневной свет' },
  quiet:        { en: 'Quiet with the windows shut',                  ru: 'С закрытыми окнами тихо' },
  access:       { en: 'Staff and visitors can get in at our hours',   ru: 'Сотрудников и гостей пускают в нужные часы' },
  facilities:   { en: 'Lifts, toilets and somewhere to eat',          ru: 'Есть лифты, туалеты и где пообедать' },
  parking:      { en: 'Somewhere to park',                            ru: 'Есть где припарковаться' },
  lorries:      { en: 'A lorry can drive in and turn',                ru: 'Фура может заехать и развернуться' },
  gates:        { en: 'The gates and the dock suit our vehicles',     ru: 'Ворота и пандус подходят нашим машинам' },
  floor:        { en: 'The floor is level and takes the load',        ru: 'Пол ровный и выдержит нагрузку' },
  headroom:     { en: 'Enough height under the beams',                ru: 'Высоты до балок хватает' },
  guarded:      { en: 'The site is fenced and guarded',               ru: 'Территория огорожена и охраняется' },
} as const satisfies Record<string, Text>;
export type Checkpoint = keyof typeof CHECKPOINTS;

const ANYWHERE: Checkpoint[] = ['asAdvertised', 'dry', 'heating', 'power', 'fireSafety', 'signal'];

const OWN_POINTS: Record<Business, Checkpoint[]> = {
  cafe: ['extraction', 'water', 'waste', 'neighbours', 'footfall', 'sign', 'unloading'],
  shop: ['footfall', 'windows', 'sign', 'entrance', 'unloading', 'parking'],
  pickup: ['entrance', 'sign', 'stockroom', 'unloading'],
  office: ['daylight', 'quiet', 'access', 'facilities', 'parking'],
  storage: ['lorries', 'gates', 'floor', 'headroom', 'guarded'],
};

export const checkpointsOf = (business: Business): Checkpoint[] => [...OWN_POINTS[business], ...ANYWHERE];

export interface Findings {
  business: Business;
  /** A point that nobody looked at is left out. */
  marks: Partial<Record<Checkpoint, boolean>>;
  text: string;
}

/** With every point marked, this still fits a shortlist's note. */
export const MAX_FINDINGS_TEXT = 3000;

const HEADING: Text = { en: 'At the viewing', ru: 'На просмотре' };

/** The person's own words, then the problems, then what was in order. */
export function findingsAsNote({ business, marks, text }: Findings, language: Language): string {
  const marked = (isFine: boolean): string[] =>
    checkpointsOf(business)
      .filter((point) => marks[point] === isFine)
      .map((point) => `${isFine ? '✓' : '✗'} ${CHECKPOINTS[point][language]}`);
  const heading = `${HEADING[language]} · ${BUSINESS_PROFILES[business].name[language]}`;
  return [heading, text.trim(), ...marked(false), ...marked(true)].filter(Boolean).join('\n');
}
