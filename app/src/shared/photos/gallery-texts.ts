export const galleryTexts = {
  previous: { en: 'Previous photo', ru: 'Предыдущее фото' },
  next: { en: 'Next photo', ru: 'Следующее фото' },
  close: { en: 'Close', ru: 'Закрыть' },
  zoom: { en: 'Zoom', ru: 'Масштаб' },
  photo: {
    en: (place: number, count: number): string => `Photo ${place} of ${count}`,
    ru: (place: number, count: number): string => `Фото ${place} из ${count}`,
  },
};
