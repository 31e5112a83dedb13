import type { Text } from '../language/language.ts';

export const NOTIFICATION_TOPICS = {
  listings: { en: 'My listings', ru: 'Мои объявления' },
  deals: { en: 'Deals', ru: 'Сделки' },
  messages: { en: 'Messages', ru: 'Сообщения' },
  offers: { en: 'Offers', ru: 'Предложения' },
  documents: { en: 'Documents', ru: 'Документы' },
  meetings: { en: 'Viewings and signing', ru: 'Просмотры и подписание' },
  leases: { en: 'Leases', ru: 'Аренда' },
  company: { en: 'Company', ru: 'Компания' },
  shortlists: { en: 'Shortlists', ru: 'Подборки' },
  alerts: { en: 'Saved searches and favourites', ru: 'Поиски и избранное' },
  /** Cannot be muted, or whoever stole an account would mute it first. */
  security: { en: 'Security', ru: 'Безопасность' },
} as const satisfies Record<string, Text>;
export type NotificationTopic = keyof typeof NOTIFICATION_TOPICS;

/** Each kind's topic and headline. */
// prettier-ignore
export const notificationKinds = {
  listing_approved:         { topic: 'listings',  en: 'Listing published',              ru: 'Объявление опубликовано' },
  listing_returned:         { topic: 'listings',  en: 'Listing returned with remarks',  ru: 'Объявление вернули с замечаниями' },
  listing_archived:         { topic: 'listings',  en: 'Listing archived by a curator',  ru: 'Куратор снял объявление' },
  listing_confirmation_due: { topic: 'listings',  en: 'Does your offer still stand?',   ru: 'Объявление ещё актуально?' },
  listing_expired:          { topic: 'listings',  en: 'Unconfirmed listing archived',   ru: 'Неподтверждённое объявление снято' },
  price_approved:           { topic: 'listings',  en: 'New price published',            ru: 'Новая цена опубликована' },
  price_refused:            { topic: 'listings',  en: 'New price refused',              ru: 'Новая цена отклонена' },
  building_approved:        { topic: 'listings',  en: 'Building changes published',     ru: 'Изменения здания опубликованы' },
  building_returned:        { topic: 'listings',  en: 'Building changes returned',      ru: 'Изменения здания вернули с замечаниями' },
  feed_problem:             { topic: 'listings',  en: 'Your feed needs attention',      ru: 'Фид требует внимания' },
  account_suspended:        { topic: 'listings',  en: 'Your account is suspended',      ru: 'Ваш аккаунт заблокирован' },
  account_restored:         { topic: 'listings',  en: 'Your account is open again',     ru: 'Ваш аккаунт разблокирован' },
  account_new_device:       { topic: 'security',  en: 'Sign-in from a new device',      ru: 'Вход с нового устройства' },
  deal_requested:           { topic: 'deals',     en: 'New deal request',               ru: 'Новая заявка на сделку' },
  deal_request_reminder:    { topic: 'deals',     en: 'A request waits for your answer', ru: 'Заявка ждёт вашего ответа' },
  deal_accepted:            { topic: 'deals',     en: 'The request was accepted', ru: 'Заявка принята' },
  deal_stage:               { topic: 'deals',     en: 'The deal has a new stage',       ru: 'Новый этап сделки' },
  deal_cancelled:           { topic: 'deals',     en: 'Deal cancelled',                 ru: 'Сделка отменена' },
  deal_area_reduced:        { topic: 'deals',     en: 'Part of the premises is taken',  ru: 'Часть помещения уже занята' },
  deal_message:             { topic: 'messages',  en: 'New message',                    ru: 'Новое сообщение' },
  deal_terms_changed:       { topic: 'offers',    en: 'The terms have changed',         ru: 'Условия изменились' },
  offer_made:               { topic: 'offers',    en: 'New offer',                      ru: 'Новое предложение' },
  offer_accepted:           { topic: 'offers',    en: 'Offer accepted',                 ru: 'Предложение принято' },
  offer_declined:           { topic: 'offers',    en: 'Offer declined',                 ru: 'Предложение отклонено' },
  offer_withdrawn:          { topic: 'offers',    en: 'Offer withdrawn',                ru: 'Предложение отозвано' },
  document_uploaded:        { topic: 'documents', en: 'New document',                   ru: 'Новый документ' },
  document_accepted:        { topic: 'documents', en: 'Document accepted',              ru: 'Документ принят' },
  document_returned:        { topic: 'documents', en: 'Document returned',              ru: 'Документ возвращён' },
  viewing_proposed:         { topic: 'meetings',  en: 'Viewing proposed',               ru: 'Предложен просмотр' },
  viewing_accepted:         { topic: 'meetings',  en: 'Viewing agreed',                 ru: 'Просмотр согласован' },
  viewing_booked:           { topic: 'meetings',  en: 'Viewing booked',                 ru: 'Запись на просмотр' },
  viewing_reminder:         { topic: 'meetings',  en: 'Your viewing is soon',           ru: 'Скоро просмотр' },
  viewing_declined:         { topic: 'meetings',  en: 'Viewing declined',               ru: 'Просмотр отклонён' },
  appointment_proposed:     { topic: 'meetings',  en: 'Signing time proposed',          ru: 'Предложено время подписания' },
  appointment_accepted:     { topic: 'meetings',  en: 'Signing time accepted',          ru: 'Время подписания принято' },
  appointment_declined:     { topic: 'meetings',  en: 'Signing time declined',          ru: 'Время подписания отклонено' },
  appointment_confirmed:    { topic: 'meetings',  en: 'Signing confirmed',              ru: 'Подписание подтверждено' },
  appointment_reminder:     { topic: 'meetings',  en: 'Your signing is soon',           ru: 'Скоро подписание' },
  lease_indexation_due:     { topic: 'leases',    en: 'The rent is indexed soon',       ru: 'Скоро индексация аренды' },
  lease_notice_due:         { topic: 'leases',    en: 'Time to renew or give notice',   ru: 'Пора решить, продлевать ли аренду' },
  lease_end_due:            { topic: 'leases',    en: 'The lease ends soon',            ru: 'Аренда скоро закончится' },
  lease_renewal_proposed:   { topic: 'leases',    en: 'Renewal proposed',               ru: 'Предложено продлить аренду' },
  lease_correction_proposed: { topic: 'leases',   en: 'Other lease terms proposed',     ru: 'Предложено изменить условия аренды' },
  lease_proposal_declined:  { topic: 'leases',    en: 'Your lease terms were declined', ru: 'Ваши условия аренды отклонены' },
  lease_proposal_withdrawn: { topic: 'leases',    en: 'Proposed lease terms withdrawn', ru: 'Предложенные условия аренды отозваны' },
  lease_renewed:            { topic: 'leases',    en: 'Lease renewed',                  ru: 'Аренда продлена' },
  lease_corrected:          { topic: 'leases',    en: 'Lease terms updated',            ru: 'Условия аренды обновлены' },
  lease_ended:              { topic: 'leases',    en: 'The lease ends early',           ru: 'Аренда заканчивается досрочно' },
  lease_resumed:            { topic: 'leases',    en: 'The early end was taken back',   ru: 'Досрочное окончание аренды отменено' },
  company_invitation:       { topic: 'company',   en: 'You are invited to a team',      ru: 'Вас приглашают в команду' },
  company_member_joined:    { topic: 'company',   en: 'Your team has a new member',     ru: 'В команде новый сотрудник' },
  company_member_left:      { topic: 'company',   en: 'A member has left your team',    ru: 'Сотрудник вышел из команды' },
  company_member_suspended: { topic: 'company',   en: 'A member’s account is suspended', ru: 'Аккаунт сотрудника заблокирован' },
  company_made_admin:       { topic: 'company',   en: 'You are now an admin',           ru: 'Теперь вы администратор' },
  company_removed:          { topic: 'company',   en: 'You were removed from a team',   ru: 'Вас исключили из команды' },
  company_verified:         { topic: 'company',   en: 'Your company is verified',       ru: 'Компания проверена' },
  company_returned:         { topic: 'company',   en: 'Your company is not verified',   ru: 'Компания не прошла проверку' },
  listing_assigned:         { topic: 'company',   en: 'A listing is assigned to you',   ru: 'Вам поручено объявление' },
  listing_archived_by_admin: { topic: 'company',  en: 'Listing archived by an admin',   ru: 'Администратор снял объявление' },
  shortlist_invitation:     { topic: 'shortlists', en: 'You are invited to a shortlist', ru: 'Вас приглашают в подборку' },
  search_match:             { topic: 'alerts',    en: 'New for your search',            ru: 'Новое по вашему поиску' },
  favourite_price_drop:     { topic: 'alerts',    en: 'A favourite is cheaper',         ru: 'Помещение из избранного подешевело' },
  favourite_returned:       { topic: 'alerts',    en: 'A favourite is back',            ru: 'Помещение снова доступно' },
} as const satisfies Record<string, Text & { topic: NotificationTopic }>;

export type NotificationKind = keyof typeof notificationKinds;
export const NOTIFICATION_KINDS = Object.keys(notificationKinds) as NotificationKind[];

/** The kinds that can come for many listings at once, each with the headline of the one notification for them all. */
// prettier-ignore
export const gatheredKinds: Partial<Record<NotificationKind, Text>> = {
  listing_approved:         { en: 'Listings published',             ru: 'Опубликовано объявлений' },
  listing_returned:         { en: 'Listings returned with remarks', ru: 'Объявлений с замечаниями' },
  listing_archived:         { en: 'Listings archived by a curator', ru: 'Куратор снял объявлений' },
  listing_confirmation_due: { en: 'Listings to confirm',            ru: 'Нужно подтвердить объявлений' },
  listing_expired:          { en: 'Unconfirmed listings archived',  ru: 'Снято неподтверждённых объявлений' },
  price_approved:           { en: 'New prices published',           ru: 'Опубликовано новых цен' },
  price_refused:            { en: 'New prices refused',             ru: 'Отклонено новых цен' },
  listing_assigned:         { en: 'Listings assigned to you',       ru: 'Вам поручено объявлений' },
  listing_archived_by_admin: { en: 'Listings archived by an admin', ru: 'Администратор снял объявлений' },
  search_match:             { en: 'New for your search',            ru: 'Новых объявлений по вашему поиску' },
  favourite_price_drop:     { en: 'Favourites that are cheaper',    ru: 'Подешевело помещений из избранного' },
  favourite_returned:       { en: 'Favourites that are back',       ru: 'Снова доступно помещений' },
};

/** No setting mutes or delays it. */
export const isVital = (kind: NotificationKind): boolean => notificationKinds[kind].topic === 'security';
