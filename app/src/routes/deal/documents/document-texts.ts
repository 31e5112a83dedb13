import type { DealDocument, ItemName } from '#shared/deals/checklist';
import type { Text } from '#shared/language/language';

export const documentStatuses: Record<DealDocument['status'], Text & { tone: string }> = {
  uploaded: { en: 'In review', ru: 'На проверке', tone: 'waiting' },
  accepted: { en: 'Accepted', ru: 'Принято', tone: 'done' },
  returned: { en: 'Returned', ru: 'Возвращено', tone: 'danger' },
};

const DETAILS: Text = {
  en: 'A company’s registration details and the signatory’s authority, or an individual’s identity document.',
  ru: 'Карточка компании и документ о полномочиях подписанта, а для физического лица — удостоверение личности.',
};

export const itemHints: Record<ItemName, Text> = {
  egrn_extract: {
    en: 'A recent extract from the state property register. It shows the owner and any encumbrances.',
    ru: 'Свежая выписка из реестра недвижимости: в ней видны собственник и обременения.',
  },
  title_document: {
    en: 'The contract or other document by which the owner acquired the premises.',
    ru: 'Договор или другой документ, по которому собственник получил помещение.',
  },
  floor_plan: {
    en: 'The technical plan, with the area of each room.',
    ru: 'Технический или поэтажный план с экспликацией.',
  },
  tenant_lease: {
    en: 'The sitting tenant’s lease with its amendments. It passes to the buyer.',
    ru: 'Договор с нынешним арендатором и допсоглашения. Он перейдёт к покупателю.',
  },
  owner_details: DETAILS,
  agent_authority: {
    en: 'The agency contract or the owner’s power of attorney, naming these premises and still in force.',
    ru: 'Действующий агентский договор или доверенность от собственника, где названо это помещение.',
  },
  seeker_details: DETAILS,
  draft_contract: {
    en: 'The curator draws it up on the agreed terms.',
    ru: 'Его готовит куратор по согласованным условиям.',
  },
  handover_act: {
    en: 'Both sides sign it when the keys are handed over.',
    ru: 'Стороны подписывают его при передаче ключей.',
  },
  state_registration: {
    en: 'Proof that Rosreestr has registered the transfer, or a lease of 12 months or more.',
    ru: 'Подтверждение, что Росреестр зарегистрировал переход права или аренду на 12 месяцев и дольше.',
  },
};

export const documentTexts = {
  documents: { en: 'Documents', ru: 'Документы' },
  afterSigning: { en: 'After signing', ru: 'После подписания' },
  notProvided: { en: 'Not provided', ru: 'Не загружено' },
  upload: { en: 'Upload', ru: 'Загрузить' },
  uploadAgain: { en: 'Upload a new version', ru: 'Загрузить новую версию' },
  add: { en: 'Add another file', ru: 'Добавить ещё файл' },
  open: { en: 'Open', ru: 'Открыть' },
  uploading: { en: 'Uploading', ru: 'Загружаем' },
  formats: { en: 'PDF, image, DOCX or XLSX, up to 20 MB.', ru: 'PDF, изображение, DOCX или XLSX до 20 МБ.' },
  owedBy: { en: 'Provided by the', ru: 'Предоставляет' },
  version: { en: 'Version', ru: 'Версия' },
  accept: { en: 'Accept', ru: 'Принять' },
  return: { en: 'Return', ru: 'Вернуть' },
  returnTitle: { en: 'Return the document', ru: 'Вернуть документ' },
  reason: { en: 'What must be put right', ru: 'Что нужно исправить' },
};
