import type { MemberRole } from '#shared/companies/membership';
import type { Text } from '#shared/language/language';

export { companyTexts } from '#shared/companies/company-texts';

export const roleNames: Record<MemberRole, Text> = {
  broker: { en: 'Broker', ru: 'Брокер' },
  admin: { en: 'Admin', ru: 'Администратор' },
};
