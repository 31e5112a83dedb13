export const photoEditorTexts = {
  add: { en: 'Add photos', ru: 'Добавить фото' },
  addOne: { en: 'Add a picture', ru: 'Добавить файл' },
  countOf: {
    en: (count: number, max: number): string => `${count} of ${max}`,
    ru: (count: number, max: number): string => `${count} из ${max}`,
  },
  photo: { en: (place: number): string => `Photo ${place}`, ru: (place: number): string => `Фото ${place}` },
  cover: { en: 'Cover', ru: 'Обложка' },
  hint: {
    en: 'Tap a photo to move it or make it the cover.',
    ru: 'Нажмите на фото, чтобы переставить его или сделать обложкой.',
  },
  makeCover: { en: 'Make cover', ru: 'На обложку' },
  earlier: { en: 'Move earlier', ru: 'Переставить раньше' },
  later: { en: 'Move later', ru: 'Переставить позже' },
  remove: {
    en: (place: number): string => `Remove photo ${place}`,
    ru: (place: number): string => `Удалить фото ${place}`,
  },
  retry: { en: 'Retry', ru: 'Повторить' },
  uploading: { en: 'Uploading', ru: 'Загрузка' },
  onDevice: { en: 'Not sent yet', ru: 'Не отправлено' },
  openSettings: { en: 'Open settings', ru: 'Открыть настройки' },
  gallery: { en: 'Choose from gallery', ru: 'Выбрать из галереи' },
  cameraDenied: {
    en: 'Kvadrat has no access to the camera. Allow it in the settings, or choose photos from the gallery.',
    ru: 'У Квадрата нет доступа к камере. Разрешите его в настройках или выберите фото из галереи.',
  },
  galleryDenied: {
    en: 'Kvadrat has no access to your photos. Allow it in the settings.',
    ru: 'У Квадрата нет доступа к вашим фото. Разрешите его в настройках.',
  },
  noCamera: { en: 'No camera is available on this device.', ru: 'На этом устройстве нет доступной камеры.' },
  pickFailed: { en: 'The photo could not be read. Try again.', ru: 'Не удалось получить фото. Попробуйте ещё раз.' },
  tooMany: {
    en: (max: number): string => `The limit is ${max}, so the rest were not added.`,
    ru: (max: number): string => `Можно добавить не больше ${max}, остальные фото не добавлены.`,
  },
  lost: {
    en: (name?: string): string =>
      `${name ? `“${name}”` : 'A photo'} was not saved before the app closed. Add it again.`,
    ru: (name?: string): string =>
      `${name ? `Фото «${name}»` : 'Одно фото'} не успело сохраниться до закрытия приложения. Добавьте его снова.`,
  },
  undecodable: {
    en: (name: string, format?: string): string =>
      `This device cannot open “${name}”${format ? ` (${format})` : ''}. Save it as JPEG or PNG and add it again.`,
    ru: (name: string, format?: string): string =>
      `Устройство не открывает файл «${name}»${format ? ` (${format})` : ''}. Сохраните его как JPEG или PNG и добавьте снова.`,
  },
};
