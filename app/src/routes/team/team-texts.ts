import { INVITATION_DAYS } from '#shared/companies/company';
import type { MemberRole } from '#shared/companies/membership';
import type { VerificationStatus } from '#shared/companies/verification-workflow';
import type { Text } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { companyTexts } from '../../shared/companies/company-texts';
import { commonTexts } from '../../shared/language/common-texts';

const listingsEn = (count: number): string => countEn(count, 'listing');
const listingsRu = (count: number): string => countRu(count, 'объявление', 'объявления', 'объявлений');

export const teamTexts = {
  ...commonTexts,
  ...companyTexts,
  introTitle: { en: 'Work as a team', ru: 'Работайте командой' },
  introText: {
    en: 'Each broker signs in with their own e-mail or phone. Listings and deals belong to the company, and stay with it when somebody leaves.',
    ru: 'Каждый брокер входит со своей почтой или телефоном. Объявления и сделки принадлежат компании и остаются у неё, когда сотрудник уходит.',
  },
  introHint: {
    en: 'Is your company here already? Ask its admin to invite you.',
    ru: 'Ваша компания уже здесь? Попросите администратора пригласить вас.',
  },
  myCompanies: { en: 'My companies', ru: 'Мои компании' },
  create: { en: 'Create a company', ru: 'Создать компанию' },
  createAnother: { en: 'Create another company', ru: 'Создать ещё одну компанию' },
  created: { en: 'Company created', ru: 'Компания создана' },
  details: { en: 'Company details', ru: 'Данные компании' },
  editDetails: { en: 'Edit company details', ru: 'Изменить данные компании' },
  name: { en: 'Name', ru: 'Название' },
  nameHint: {
    en: 'As clients know you. It shows on your listings',
    ru: 'Как вас знают клиенты. Его увидят в объявлениях',
  },
  innHint: { en: '10 digits, or 12 for a sole trader', ru: '10 цифр, у предпринимателя — 12' },
  losesVerification: {
    en: 'After a change of the name or INN, ask for verification again.',
    ru: 'Если изменить название или ИНН, проверку нужно будет запросить заново.',
  },
  saved: { en: 'Saved', ru: 'Сохранено' },
  listings: { en: 'The company’s listings', ru: 'Объявления компании' },
  feeds: { en: 'Feeds from your CRM', ru: 'Фиды из CRM' },
  publicPage: { en: 'Public page', ru: 'Страница компании' },

  ownListings: {
    en: (count: number) => `You have ${listingsEn(count)} of your own`,
    ru: (count: number) => `У вас ${countRu(count, 'личное объявление', 'личных объявления', 'личных объявлений')}`,
  },
  ownListingsText: {
    en: 'Move them in, and the team can work on them. Published ones stay in Search.',
    ru: 'Передайте их компании, чтобы с ними работала команда. Опубликованные останутся в поиске.',
  },
  moveAll: { en: 'Move all in', ru: 'Передать все' },
  chooseOwn: { en: 'Choose', ru: 'Выбрать' },

  members: { en: 'Team', ru: 'Команда' },
  you: { en: 'you', ru: 'вы' },
  suspended: { en: 'Suspended', ru: 'Заблокирован' },
  listingCount: { en: listingsEn, ru: listingsRu },
  manage: { en: 'Manage', ru: 'Действия' },
  makeAdmin: { en: 'Make an admin', ru: 'Сделать администратором' },
  makeBroker: { en: 'Make a broker', ru: 'Сделать брокером' },
  adminWarning: {
    en: 'An admin sees every deal of the company, and can remove any member, you too.',
    ru: 'Администратор видит все сделки компании и может исключить любого сотрудника, в том числе вас.',
  },
  stepDownTitle: { en: 'Stop being an admin?', ru: 'Отказаться от роли администратора?' },
  stepDownWarning: {
    en: 'You keep your own listings and deals. Only another admin can give the role back.',
    ru: 'У вас останутся только ваши объявления и сделки. Вернуть роль сможет лишь другой администратор.',
  },
  stepDown: { en: 'Become a broker', ru: 'Стать брокером' },
  roleChanged: { en: 'Role changed', ru: 'Роль изменена' },
  lastAdmin: {
    en: 'You are the only admin. To leave the company, first make somebody else one.',
    ru: 'Вы единственный администратор. Чтобы выйти из компании, сначала назначьте другого.',
  },
  showListings: { en: 'Show their listings', ru: 'Показать объявления' },
  remove: { en: 'Remove from the team', ru: 'Исключить из команды' },
  removeTitle: { en: (name: string) => `Remove ${name}?`, ru: (name: string) => `Исключить сотрудника ${name}?` },
  removeWarning: {
    en: 'Their access ends at once. The company’s listings and deals that they handled pass to you.',
    ru: 'Доступ закроется сразу. Объявления и сделки компании, которые вёл сотрудник, перейдут к вам.',
  },
  removed: { en: 'Removed from the team', ru: 'Сотрудник исключён' },
  leave: { en: 'Leave the company', ru: 'Выйти из компании' },
  leaveTitle: { en: 'Leave the company?', ru: 'Выйти из компании?' },
  leaveWarning: {
    en: 'Its listings and deals stay with it and pass to an admin. You can come back only by a new invitation.',
    ru: 'Её объявления и сделки перейдут администратору. Вернуться можно будет только по новому приглашению.',
  },
  left: { en: 'You have left the company', ru: 'Вы вышли из компании' },
  closeCompany: { en: 'Close the company', ru: 'Закрыть компанию' },
  closeTitle: { en: 'Close the company?', ru: 'Закрыть компанию?' },
  closeWarning: {
    en: 'Its page, documents and invitations are removed. Its listings and deals become your own.',
    ru: 'Её страница, документы и приглашения будут удалены, а объявления и сделки станут вашими личными.',
  },
  closed: { en: 'Company closed', ru: 'Компания закрыта' },

  invite: { en: 'Invite a colleague', ru: 'Пригласить коллегу' },
  email: { en: 'E-mail or phone', ru: 'Почта или телефон' },
  emailHint: {
    en: `Only its holder can accept, within ${INVITATION_DAYS} days. We send no SMS: tell them to sign in with the number`,
    ru: `Приглашение личное и действует ${INVITATION_DAYS} дней. СМС мы не отправляем: попросите коллегу войти по этому номеру`,
  },
  role: { en: 'Role', ru: 'Роль' },
  send: { en: 'Send invitation', ru: 'Отправить приглашение' },
  sent: { en: 'Invitation sent', ru: 'Приглашение отправлено' },
  invitedUntil: { en: 'Invited until', ru: 'Приглашение до' },
  expired: { en: 'Invitation expired', ru: 'Приглашение истекло' },
  sendAgain: { en: 'Send again', ru: 'Отправить ещё раз' },
  shareLink: { en: 'Share the link', ru: 'Поделиться ссылкой' },
  withdraw: { en: 'Withdraw', ru: 'Отозвать' },
  withdrawn: { en: 'Invitation withdrawn', ru: 'Приглашение отозвано' },

  invitation: { en: 'Invitation', ru: 'Приглашение' },
  invitedBy: {
    en: (person: string) => `${person} invites you to the team`,
    ru: (person: string) => `${person} приглашает вас в команду`,
  },
  whatIsShared: {
    en: 'Colleagues will see your name and e-mail, or your phone if you have none. Your own listings, deals and favourites stay yours.',
    ru: 'Коллеги увидят ваше имя и почту, а если её нет — телефон. Личные объявления, сделки и избранное останутся вашими.',
  },
  accept: { en: 'Join', ru: 'Вступить' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  declineTitle: { en: 'Decline the invitation?', ru: 'Отклонить приглашение?' },
  joined: { en: 'You have joined the team', ru: 'Вы в команде' },
  toTeam: { en: 'Open the team', ru: 'Открыть команду' },
  askAgain: {
    en: 'This invitation has expired. Ask the company for a new one.',
    ru: 'Срок приглашения истёк. Попросите компанию отправить новое.',
  },
  notForYou: { en: 'No such invitation for you', ru: 'Приглашение не найдено' },
  signedInAs: {
    en: (waysIn: string) => `You are signed in as ${waysIn}.`,
    ru: (waysIn: string) => `Сейчас вы вошли как ${waysIn}.`,
  },
  toAccount: { en: 'My account', ru: 'В кабинет' },

  verification: { en: 'Verification', ru: 'Проверка компании' },
  documentsHint: {
    en: 'Only admins and curators see the documents. PDF or image, up to 20 MB.',
    ru: 'Документы видят только администраторы и кураторы. PDF или изображение до 20 МБ.',
  },
  attach: { en: 'Attach a document', ru: 'Приложить документ' },
  uploading: { en: 'Uploading', ru: 'Загрузка' },
  tooLarge: { en: 'The file is larger than 20 MB', ru: 'Файл больше 20 МБ' },
  removeDocument: { en: 'Remove this document?', ru: 'Удалить документ?' },
  request: { en: 'Ask for verification', ru: 'Отправить на проверку' },
};

export const roleHints: Record<MemberRole, Text> = {
  broker: {
    en: 'A broker sees all the company’s listings, and works on their own listings and deals.',
    ru: 'Брокер видит все объявления компании, а ведёт только свои объявления и сделки.',
  },
  admin: {
    en: 'An admin works on every listing and deal, assigns them, and manages the team.',
    ru: 'Администратор ведёт любые объявления и сделки, назначает ответственных и управляет командой.',
  },
};

export const verificationAdvice: Record<VerificationStatus, Text> = {
  unverified: {
    en: 'Attach an extract from the state register and proof that you may act for the company. Once a curator has read them, your listings show it as verified.',
    ru: 'Приложите выписку из ЕГРЮЛ или ЕГРИП и документ о ваших полномочиях. Когда куратор их проверит, в объявлениях появится отметка.',
  },
  in_review: {
    en: 'A curator is reading the documents. We will tell you of the decision.',
    ru: 'Документы у куратора. Мы сообщим о решении.',
  },
  returned: {
    en: 'The curator did not verify the company. Put this right and ask again:',
    ru: 'Куратор не подтвердил компанию. Исправьте замечание и отправьте снова:',
  },
  verified: {
    en: 'A curator has verified the company from its documents.',
    ru: 'Куратор проверил компанию по документам.',
  },
};
