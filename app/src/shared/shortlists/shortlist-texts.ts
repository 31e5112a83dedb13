import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { commonTexts } from '../language/common-texts';

export const shortlistTexts = {
  ...commonTexts,
  shortlists: { en: 'Shortlists', ru: 'Подборки' },
  shortlist: { en: 'Shortlist', ru: 'Подборка' },
  none: { en: 'Choose together', ru: 'Выбирайте вместе' },
  noneText: {
    en: 'Collect premises in a list, discuss them with colleagues, and show them by a link or on paper.',
    ru: 'Соберите помещения в подборку, обсудите их с коллегами и покажите по ссылке или на бумаге.',
  },
  newList: { en: 'New shortlist', ru: 'Новая подборка' },
  name: { en: 'Name', ru: 'Название' },
  nameExample: { en: 'A café in the centre', ru: 'Кофейня в центре' },
  create: { en: 'Create', ru: 'Создать' },
  done: { en: 'Done', ru: 'Готово' },
  file: { en: 'Add to a shortlist', ru: 'Добавить в подборку' },
  filed: { en: (name: string) => `Added to “${name}”`, ru: (name: string) => `Добавлено в «${name}»` },
  itemCount: {
    en: (count: number) => countEn(count, 'listing'),
    ru: (count: number) => countRu(count, 'объявление', 'объявления', 'объявлений'),
  },
  memberCount: {
    en: (count: number) => countEn(count, 'member'),
    ru: (count: number) => countRu(count, 'участник', 'участника', 'участников'),
  },
  invitedBy: {
    en: (name: string) => `${name} invites you to this shortlist`,
    ru: (name: string) => `${name} приглашает вас в эту подборку`,
  },
  join: { en: 'Join', ru: 'Присоединиться' },
  decline: { en: 'Decline', ru: 'Отказаться' },
  missingInvitation: {
    en: (waysIn: string) => `Expecting an invitation? It must be sent to ${waysIn}.`,
    ru: (waysIn: string) => `Ждёте приглашения? Его нужно отправить на ${waysIn}.`,
  },

  empty: { en: 'Nothing here yet', ru: 'Здесь пока пусто' },
  emptyText: {
    en: 'Tap the heart on a listing, and then the folder that appears beside it.',
    ru: 'Нажмите на сердце в объявлении, а затем на папку, которая появится рядом.',
  },
  toSearch: { en: 'Find premises', ru: 'Найти помещение' },
  fromFavourites: { en: 'Open Favourites', ru: 'Открыть избранное' },
  view: { en: 'View', ru: 'Вид' },
  cards: { en: 'Cards', ru: 'Карточки' },
  map: { en: 'Map', ru: 'Карта' },
  table: { en: 'Table', ru: 'Таблица' },
  listing: { en: 'Listing', ru: 'Объявление' },
  gone: { en: 'No longer available', ru: 'Больше недоступно' },
  wasPrice: { en: (price: string) => `was ${price}`, ru: (price: string) => `было ${price}` },

  status: { en: 'Status', ru: 'Статус' },
  votes: { en: 'Votes', ru: 'Голоса' },
  for: { en: 'For', ru: 'За' },
  against: { en: 'Against', ru: 'Против' },
  notes: { en: 'Notes', ru: 'Заметки' },
  myNote: { en: 'My note', ru: 'Моя заметка' },
  seenByMembers: { en: 'Everybody in the shortlist sees it.', ru: 'Её видят все участники подборки.' },
  seenByLink: {
    en: 'Everybody in the shortlist sees it, and so does anybody with its link.',
    ru: 'Её видят участники подборки и все, у кого есть ссылка на неё.',
  },
  deleteNote: { en: 'Delete the note?', ru: 'Удалить заметку?' },
  removeItem: { en: 'Remove from the shortlist', ru: 'Убрать из подборки' },
  askRemoveItem: { en: 'Remove from the shortlist?', ru: 'Убрать из подборки?' },
  removeItemText: {
    en: 'Everybody’s notes and votes on it go too.',
    ru: 'Заметки и голоса всех участников о нём тоже удалятся.',
  },
  remove: { en: 'Remove', ru: 'Убрать' },

  more: { en: 'More', ru: 'Ещё' },
  excel: { en: 'Export to Excel', ru: 'Выгрузить в Excel' },
  presentation: { en: 'Presentation', ru: 'Презентация' },
  toPresentation: { en: 'Print a presentation', ru: 'Напечатать презентацию' },
  printNotes: { en: 'Print the notes too', ru: 'Печатать заметки' },
  leftOut: {
    en: (count: number) => `Left out, as ruled out or no longer available: ${count}`,
    ru: (count: number) => `Не вошли, потому что не подходят или недоступны: ${count}`,
  },
  rename: { en: 'Rename', ru: 'Переименовать' },
  deleteList: { en: 'Delete the shortlist', ru: 'Удалить подборку' },
  askDelete: { en: 'Delete the shortlist?', ru: 'Удалить подборку?' },
  deleteText: {
    en: 'It goes for all its members, with its notes and its link. Favourites stay.',
    ru: 'Она исчезнет у всех участников вместе с заметками и ссылкой. Избранное останется.',
  },
  leave: { en: 'Leave the shortlist', ru: 'Выйти из подборки' },
  askLeave: { en: 'Leave the shortlist?', ru: 'Выйти из подборки?' },
  leaveText: {
    en: 'Your notes stay. To come back, you need a new invitation.',
    ru: 'Ваши заметки останутся. Чтобы вернуться, понадобится новое приглашение.',
  },

  members: { en: 'Colleagues', ru: 'Коллеги' },
  author: { en: 'Author', ru: 'Автор' },
  invited: { en: 'Invited', ru: 'Ждём ответа' },
  email: { en: 'A colleague’s e-mail or phone', ru: 'Почта или телефон коллеги' },
  inviteHint: {
    en: `They can add listings, write notes and vote. An invitation lasts ${SHORTLIST_LIMITS.invitationDays} days. We send no SMS: tell them to sign in with the number.`,
    ru: `Коллега сможет добавлять объявления, писать заметки и голосовать. Приглашение действует ${SHORTLIST_LIMITS.invitationDays} дней. СМС мы не отправляем: попросите коллегу войти по этому номеру.`,
  },
  invite: { en: 'Invite', ru: 'Пригласить' },
  askRemoveMember: {
    en: (name: string) => `Remove ${name} from the shortlist?`,
    ru: (name: string) => `Убрать участника «${name}»?`,
  },
  removeMemberText: { en: 'Their notes stay, and their votes go.', ru: 'Заметки участника останутся, а голоса нет.' },
  linkHidesNotes: {
    en: 'They know the link, so it will stop showing notes. To show them again, end it and make a new one.',
    ru: 'Участник знает ссылку, поэтому заметки по ней скроются. Чтобы снова их показывать, отключите её и создайте новую.',
  },

  share: { en: 'Share', ru: 'Поделиться' },
  link: { en: 'Link to the shortlist', ru: 'Ссылка на подборку' },
  linkText: {
    en: 'Anybody with the link sees the published listings, with no account. Search engines do not index it.',
    ru: 'По ссылке опубликованные объявления видны без входа. Поисковики её не индексируют.',
  },
  includeNotes: { en: 'Show notes and statuses', ru: 'Показывать заметки и статусы' },
  withNotes: {
    en: 'The link shows everybody’s notes with their writers’ names, without photos.',
    ru: 'По ссылке видны заметки всех участников с именами, но без фотографий.',
  },
  withoutNotes: {
    en: 'Notes, votes, members and ruled-out listings stay hidden.',
    ru: 'Заметки, голоса, участники и неподходящие объявления скрыты.',
  },
  makeLink: { en: 'Make a link', ru: 'Создать ссылку' },
  sendLink: { en: 'Send the link', ru: 'Отправить ссылку' },
  endLink: { en: 'End the link', ru: 'Отключить ссылку' },
  askEndLink: { en: 'End the link?', ru: 'Отключить ссылку?' },
  endLinkText: {
    en: 'It stops working for everybody who has it. A new link will have another address.',
    ru: 'Она перестанет работать у всех, кому вы её отправили. У новой ссылки будет другой адрес.',
  },
  linkEnded: { en: 'This link does not work', ru: 'Эта ссылка не работает' },
  linkEndedText: {
    en: 'The shortlist’s author may have ended it. Ask them for a new one.',
    ru: 'Возможно, автор подборки её отключил. Попросите у него новую.',
  },
  nothingShared: { en: 'No listing here is available now', ru: 'Сейчас в подборке нет доступных объявлений' },
} as const satisfies Texts;
