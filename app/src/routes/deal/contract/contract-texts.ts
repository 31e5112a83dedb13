import type { DetailName, PartyKind } from '#shared/contracts/party-details';
import type { Text } from '#shared/language/language';

export const contractTexts = {
  contract: { en: 'Contract', ru: 'Договор' },
  about: {
    en: 'A Word draft in Russian, with the handover act, for a lawyer to read. What is missing is marked in yellow.',
    ru: 'Проект в Word с актом приёма-передачи, для проверки юристом. Чего не хватает, выделено жёлтым.',
  },
  yourDetails: { en: 'Your details', ru: 'Ваши реквизиты' },
  enter: { en: 'Enter', ru: 'Заполнить' },
  notEntered: { en: 'No details yet', ru: 'Нет реквизитов' },
  complete: { en: 'Complete', ru: 'Заполнены' },
  blanks: { en: (count: number) => `Blanks: ${count}`, ru: (count: number) => `Пропусков: ${count}` },
  download: { en: 'Download the draft', ru: 'Скачать проект' },
  file: { en: 'File in the deal', ru: 'Приложить к сделке' },
  fileAgain: { en: 'File a new draft', ru: 'Приложить новый' },
  filed: { en: 'The draft is among the deal’s documents', ru: 'Проект добавлен в документы сделки' },
  outdated: { en: 'The filed draft is out of date.', ru: 'Приложенный проект устарел.' },
  terms: { en: 'The terms have changed since.', ru: 'С тех пор изменились условия.' },
  details: { en: 'A side’s details have changed since.', ru: 'С тех пор изменились реквизиты.' },
  both: { en: 'The terms and a side’s details have changed since.', ru: 'С тех пор изменились условия и реквизиты.' },

  privacy: {
    en: 'Only the other side and the curators see these. What you leave empty is a blank in the draft.',
    ru: 'Их увидят только вторая сторона и кураторы. Пустые поля станут пропусками в проекте.',
  },
  ownersNotAgents: {
    en: 'Enter the owner’s details, not the agent’s.',
    ru: 'Укажите реквизиты собственника, а не агента.',
  },
  fromEarlier: {
    en: 'Filled in from your last deal. Check them and save.',
    ru: 'Подставили из вашей прошлой сделки. Проверьте и сохраните.',
  },
  who: { en: 'Who signs the contract', ru: 'Кто заключает договор' },
  saved: { en: 'Details saved', ru: 'Реквизиты сохранены' },
};

export const partyKindNames: Record<PartyKind, Text> = {
  company: { en: 'Company', ru: 'Организация' },
  sole_trader: { en: 'Sole trader', ru: 'ИП' },
  person: { en: 'Person', ru: 'Физлицо' },
};

const LABELS: Record<DetailName, Text> = {
  name: { en: 'Surname, name, patronymic', ru: 'Фамилия, имя, отчество' },
  inn: { en: 'INN', ru: 'ИНН' },
  kpp: { en: 'KPP', ru: 'КПП' },
  ogrn: { en: 'OGRNIP', ru: 'ОГРНИП' },
  birthDate: { en: 'Date of birth', ru: 'Дата рождения' },
  passport: { en: 'Passport: number, issuer and date', ru: 'Паспорт: номер, кем и когда выдан' },
  address: { en: 'Registered address', ru: 'Адрес регистрации' },
  email: { en: 'E-mail for notices', ru: 'Почта для уведомлений' },
  signerName: { en: 'Signer’s surname, name, patronymic', ru: 'Подписант: фамилия, имя, отчество' },
  signerPost: { en: 'Signer’s post', ru: 'Должность подписанта' },
  signerBasis: { en: 'Signer’s authority', ru: 'Основание полномочий' },
  bank: { en: 'Bank', ru: 'Банк' },
  bik: { en: 'BIK', ru: 'БИК' },
  account: { en: 'Account', ru: 'Номер счёта' },
  corrAccount: { en: 'Correspondent account', ru: 'Корреспондентский счёт' },
};

const COMPANY_LABELS: Partial<Record<DetailName, Text>> = {
  name: { en: 'Full legal name', ru: 'Полное наименование' },
  ogrn: { en: 'OGRN', ru: 'ОГРН' },
  address: { en: 'Legal address', ru: 'Юридический адрес' },
};

export function detailLabel(name: DetailName, kind: PartyKind): Text {
  return (kind === 'company' ? COMPANY_LABELS[name] : undefined) ?? LABELS[name];
}
