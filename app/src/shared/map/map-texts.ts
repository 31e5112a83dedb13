import type { Texts } from '#shared/language/language';

export const mapTexts = {
  zoomIn: { en: 'Zoom in', ru: 'Приблизить' },
  zoomOut: { en: 'Zoom out', ru: 'Отдалить' },
  failed: { en: 'The map could not be loaded', ru: 'Не удалось загрузить карту' },
  approximate: { en: 'Approximate location', ru: 'Примерное расположение' },
  streetsOn: { en: 'Show streets from OpenFreeMap', ru: 'Показать улицы с OpenFreeMap' },
  streetsOff: { en: 'Turn off OpenFreeMap', ru: 'Отключить OpenFreeMap' },
  streetsFailed: { en: 'OpenFreeMap does not answer. Retry', ru: 'OpenFreeMap не отвечает. Повторить' },
  withCtrl: { en: 'Hold Ctrl to zoom the map', ru: 'Чтобы изменить масштаб, удерживайте Ctrl' },
  withCommand: { en: 'Hold ⌘ to zoom the map', ru: 'Чтобы изменить масштаб, удерживайте ⌘' },
  withTwoFingers: { en: 'Move the map with two fingers', ru: 'Двигайте карту двумя пальцами' },
} as const satisfies Texts;
