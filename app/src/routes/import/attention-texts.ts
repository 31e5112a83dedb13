import type { Answer } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { countEn, countRu } from '#shared/language/plural';

export const attentionTexts = {
  needAttention: { en: 'Need attention', ru: 'Требуют внимания' },
  attentionText: {
    en: 'Something in these rows was not taken. Mend it in the file, or in the listing.',
    ru: 'В этих строках что-то не принято. Исправьте это в файле или в самом объявлении.',
  },
  questions: {
    en: (count: number) => `${countEn(count, 'row')} will be left out unless you answer.`,
    ru: (count: number) => `Без вашего ответа будут пропущены строки: ${formatNumber(count, 'ru')}.`,
  },
  showRows: { en: 'Show the rows', ru: 'Показать строки' },
  answerAll: { en: 'One answer for all', ru: 'Один ответ для всех' },
  answerEach: { en: 'Ask about each', ru: 'Спрашивать о каждой' },
  answerNextTime: { en: 'To answer, import the file again.', ru: 'Чтобы ответить, загрузите файл снова.' },

  secondLook: { en: 'Most listings would change', ru: 'Изменится большинство объявлений' },
  secondLookText: {
    en: 'That often means a wrong column or unit.',
    ru: 'Так бывает, когда выбран не тот столбец или единица.',
  },
  confirm: { en: 'That is right, import', ru: 'Всё верно, импортировать' },
  line: { en: 'Line', ru: 'Строка' },

  unmatched: {
    en: (count: number) => `No row takes ${countEn(count, 'photo')}`,
    ru: (count: number) => `Не нашлось строки для ${countRu(count, 'фотографии', 'фотографий', 'фотографий')}`,
  },
};

export const answerAllNames: Record<Answer, Text> = {
  update: { en: 'Update my listings', ru: 'Обновить мои объявления' },
  new: { en: 'Leave my listings as they are', ru: 'Не трогать мои объявления' },
};
