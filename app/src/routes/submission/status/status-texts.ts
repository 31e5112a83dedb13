import type { Texts } from '#shared/language/language';
import { formTexts } from '../form/form-texts';

export const statusTexts = {
  heading: { en: 'Submission status', ru: 'Статус объявления' },
  untitled: formTexts.untitled,
  quoted: { en: (title: string) => `“${title}”`, ru: (title: string) => `«${title}»` },
  signedOut: formTexts.signedOut,
  notFound: formTexts.notFound,
  toAccount: formTexts.toAccount,
  preview: { en: 'See it as seekers do', ru: 'Посмотреть объявление' },
  yourMove: { en: 'Your move', ru: 'Ваш ход' },

  draft: { en: 'Only you see this draft', ru: 'Черновик видите только вы' },
  draftText: { en: 'Finish it and send it to a curator.', ru: 'Заполните объявление и отправьте куратору.' },
  in_review: { en: 'A curator is checking it', ru: 'Куратор проверяет объявление' },
  in_reviewText: {
    en: 'We will tell you the decision. To change something, withdraw it first.',
    ru: 'Мы сообщим о решении. Чтобы что-то изменить, сначала отзовите его.',
  },
  returned: { en: 'Fix it and submit it again', ru: 'Исправьте и отправьте снова' },
  returnedText: {
    en: 'It is published once a curator approves it.',
    ru: 'После одобрения объявление появится в поиске.',
  },
  remark: { en: 'The curator’s remark:', ru: 'Замечание куратора:' },
  published: { en: 'Seekers can find it', ru: 'Объявление видно в поиске' },
  publishedText: {
    en: 'Every 30 days we ask you to confirm that the offer stands.',
    ru: 'Раз в 30 дней мы попросим подтвердить, что предложение актуально.',
  },
  archived: { en: 'It is off the market', ru: 'Объявление снято с публикации' },
  archivedText: {
    en: 'Relist it to make it a draft, then submit it again.',
    ru: 'Чтобы разместить его снова, верните его в черновики и отправьте на проверку.',
  },
  due: { en: 'Does the offer still stand?', ru: 'Предложение ещё актуально?' },
  dueText: {
    en: 'Without a confirmation the listing is archived 14 days after the second reminder.',
    ru: 'Без подтверждения объявление уйдёт в архив через 14 дней после второго напоминания.',
  },
  unsent: {
    en: 'This device has changes that you have not sent.',
    ru: 'На этом устройстве есть неотправленные изменения.',
  },
  confirmedOn: { en: 'Last confirmed', ru: 'Актуально на' },
  viewingHours: { en: 'Viewing hours', ru: 'Часы показов' },
  views: { en: 'Views in 30 days', ru: 'Просмотры за 30 дней' },
  favourites: { en: 'Favourited in 30 days', ru: 'Добавили в избранное за 30 дней' },

  edit: { en: 'Edit', ru: 'Изменить' },
  confirm: { en: 'The offer stands', ru: 'Актуально' },
  confirmed: { en: 'Confirmed for 30 more days', ru: 'Подтверждено ещё на 30 дней' },
  relist: { en: 'Relist', ru: 'Разместить снова' },
  withdraw: { en: 'Withdraw', ru: 'Отозвать' },
  withdrawTitle: { en: 'Withdraw it from review?', ru: 'Отозвать с проверки?' },
  withdrawWarning: {
    en: 'It becomes a draft, and loses its place in the queue.',
    ru: 'Объявление станет черновиком и потеряет место в очереди.',
  },
  archive: { en: 'Archive', ru: 'Убрать в архив' },
  archiveTitle: { en: 'Archive this listing?', ru: 'Убрать объявление в архив?' },
  archiveWarning: {
    en: 'It is taken off the market, and its unsigned deals are cancelled.',
    ru: 'Предложение будет снято, а неподписанные сделки по нему отменены.',
  },
  delete: { en: 'Delete draft', ru: 'Удалить черновик' },
  deleteTitle: { en: 'Delete this draft?', ru: 'Удалить черновик?' },
  deleteWarning: { en: 'This cannot be undone.', ru: 'Восстановить его будет нельзя.' },

  timeline: { en: 'Timeline', ru: 'История' },
  repriced: { en: 'New terms published', ru: 'Опубликованы новые условия' },
  byOwner: { en: 'you', ru: 'вы' },
  byCompany: { en: 'company', ru: 'компания' },
  byCurator: { en: 'curator', ru: 'куратор' },
  byService: { en: 'automatically', ru: 'автоматически' },
} as const satisfies Texts;
