import type { Flag } from '#shared/desk/flags';
import type { Text } from '#shared/language/language';
import type { FactName } from '#shared/listings/listing-facts';

export interface RemarkTemplate {
  name: Text;
  remark: Text;
  /** The owner also sees the remark on this field. */
  field?: FactName;
  /** It is offered first when the submission has this flag. */
  flag?: Flag['kind'];
}

export const REMARK_TEMPLATES: readonly RemarkTemplate[] = [
  {
    name: { en: 'Area', ru: 'Площадь' },
    field: 'areaM2',
    remark: { en: 'The area does not match the documents.', ru: 'Площадь не совпадает с документами.' },
  },
  {
    name: { en: 'Price', ru: 'Цена' },
    field: 'price',
    flag: 'price_outlier',
    remark: {
      en: 'Check the price: it must be for the whole premises, not for one m².',
      ru: 'Проверьте цену: она должна быть за всё помещение, а не за один м².',
    },
  },
  {
    name: { en: 'Address', ru: 'Адрес' },
    field: 'address',
    flag: 'manual_pin',
    remark: { en: 'The point on the map does not match the address.', ru: 'Точка на карте не совпадает с адресом.' },
  },
  {
    name: { en: 'Photos', ru: 'Фото' },
    field: 'photos',
    remark: {
      en: 'Add clear photos of these very premises, without logos or captions.',
      ru: 'Добавьте чёткие фотографии именно этого помещения, без логотипов и надписей.',
    },
  },
  {
    name: { en: 'Contacts', ru: 'Контакты' },
    field: 'description',
    flag: 'contacts_in_text',
    remark: {
      en: 'Remove phones, e-mails and links from the text.',
      ru: 'Уберите из текста телефоны, почту и ссылки.',
    },
  },
  {
    name: { en: 'Costs', ru: 'Платежи' },
    field: 'runningCosts',
    remark: {
      en: 'State VAT and running costs in their own fields.',
      ru: 'Укажите НДС и эксплуатационные расходы в отдельных полях.',
    },
  },
  {
    name: { en: 'Duplicate', ru: 'Дубль' },
    flag: 'duplicate',
    remark: {
      en: 'These premises are already listed. Keep one listing, or attach proof that they are yours.',
      ru: 'Это помещение уже размещено. Оставьте одно объявление или приложите документы о праве на него.',
    },
  },
  {
    name: { en: 'EGRN extract', ru: 'Выписка ЕГРН' },
    remark: { en: 'Attach an EGRN extract under 30 days old.', ru: 'Приложите выписку ЕГРН не старше 30 дней.' },
  },
];
