import type { MemberRole } from '#shared/companies/membership';
import type { Text } from '#shared/language/language';

export const companyTexts = {
  company: { en: 'Company', ru: 'Компания' },
  inn: { en: 'INN', ru: 'ИНН' },
  verified: { en: 'Verified company', ru: 'Компания проверена' },
  unverified: { en: 'Not verified', ru: 'Не проверена' },
};

export const roleNames: Record<MemberRole, Text> = {
  broker: { en: 'Broker', ru: 'Брокер' },
  admin: { en: 'Admin', ru: 'Администратор' },
};
