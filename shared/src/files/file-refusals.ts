import type { RefusalTable } from '../http/refusal-table.ts';

export const fileRefusals = {
  file_missing: {
    status: 400,
    en: 'Send the file as multipart/form-data, in the field "file"',
    ru: 'Отправьте файл как multipart/form-data в поле «file»',
  },
  file_too_large: { status: 413, en: 'The file is too large', ru: 'Файл слишком большой' },
  not_a_photo: {
    status: 415,
    en: 'This file cannot be opened as a photo. Use JPEG, PNG or WebP',
    ru: 'Файл не открывается как фотография. Подойдут JPEG, PNG и WebP',
  },
  too_many_pixels: {
    status: 413,
    en: 'The picture has more than 64 megapixels',
    ru: 'В изображении больше 64 мегапикселей',
  },
  document_type_not_allowed: {
    status: 415,
    en: 'This kind of file is not accepted',
    ru: 'Такой тип файла не принимается',
  },
} as const satisfies RefusalTable;
