export const companyTexts = {
  company: { en: 'Company', ru: 'Компания' },
  inn: { en: 'INN', ru: 'ИНН' },
  verified: { en: 'Verified company', ru: 'Компания проверена' },
  unverified: { en: 'Not verified', ru: 'Не проверена' },
};

/** Both the app's screen and the server's first paint of it show these. */
export const companyPageTexts = {
  since: { en: 'On Kvadrat since', ru: 'На Квадрате с' },
  verifiedOn: { en: 'A curator checked its documents on', ru: 'Куратор проверил документы' },
  onlyClaimed: {
    en: 'The company gave this name and INN itself, and no curator has confirmed them.',
    ru: 'Название и ИНН указала сама компания, куратор их не подтверждал.',
  },
  listings: { en: 'Listings', ru: 'Объявления' },
};

export const registryTexts = {
  fullName: { en: 'In the state register', ru: 'В госреестре' },
  ogrn: { en: 'OGRN', ru: 'ОГРН' },
  address: { en: 'Legal address', ru: 'Юридический адрес' },
  head: { en: 'Head', ru: 'Руководитель' },
  inactive: {
    en: 'The register shows a liquidation or a bankruptcy.',
    ru: 'По данным реестра, компания ликвидируется, ликвидирована или признана банкротом.',
  },
};

export const REGISTRY_FIELDS = ['fullName', 'ogrn', 'address', 'head'] as const;
