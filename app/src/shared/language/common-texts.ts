export const commonTexts = {
  appName: { en: 'Kvadrat', ru: 'Квадрат' },
  skipList: { en: 'Skip the list', ru: 'Пропустить список' },
  back: { en: 'Back', ru: 'Назад' },
  cancel: { en: 'Cancel', ru: 'Отмена' },
  close: { en: 'Close', ru: 'Закрыть' },
  delete: { en: 'Delete', ru: 'Удалить' },
  edit: { en: 'Edit', ru: 'Изменить' },
  loading: { en: 'Loading', ru: 'Загрузка' },
  undo: { en: 'Undo', ru: 'Вернуть' },
  retry: { en: 'Retry', ru: 'Повторить' },
  save: { en: 'Save', ru: 'Сохранить' },
  showMore: { en: 'Show more', ru: 'Показать ещё' },
  signIn: { en: 'Sign in', ru: 'Войти' },
  needsConnection: {
    en: 'This needs a connection. Try again when you are back online',
    ru: 'Для этого нужен интернет. Повторите, когда появится связь',
  },
};
