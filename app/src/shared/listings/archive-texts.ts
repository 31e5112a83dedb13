import type { Texts } from '#shared/language/language';

export const archiveTexts = {
  archive: { en: 'Archive', ru: 'Снять с публикации' },
  archiveTitle: { en: 'Archive this listing?', ru: 'Снять объявление с публикации?' },
  archiveWarning: {
    en: 'It leaves search, and its unsigned deals are cancelled.',
    ru: 'Оно исчезнет из поиска, а неподписанные сделки по нему будут отменены.',
  },
} as const satisfies Texts;
