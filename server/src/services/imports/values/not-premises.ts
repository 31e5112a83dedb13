import type { Text } from '#shared/language/language';
import { folded, word } from '../../../utils/plain-text.ts';
import { remembered } from '../../../utils/remembered.ts';

/** What portals list among premises, though its price does not buy or rent the area beside it. */
export const NOT_PREMISES = {
  housing: { en: 'Housing is not listed here', ru: 'Жильё здесь не размещается' },
  land: { en: 'Land is not listed here', ru: 'Земельные участки здесь не размещаются' },
  lease: {
    en: 'What is sold is a lease, not the premises',
    ru: 'Переуступка права аренды: продаётся договор, а не помещение',
  },
  desk: { en: 'What is let is a desk, not the premises', ru: 'Сдаётся рабочее место, а не помещение' },
  business: { en: 'What is sold is a business, not the premises', ru: 'Продаётся бизнес, а не помещение' },
} satisfies Record<string, Text>;

const LEASE_OR_DESK =
  /^(?:(?<lease>(?:пере)?уступка прав|переуступка(?: аренды|$)|продажа прав[а]? (?:на )?аренд|ппа(?![а-я])|sale of lease rights|lease ?assignment)|(?:аренда )?(?:рабоч(?:ее|его)|плавающее|закрепленное|фиксированное) мест[оа])/;

/** By the words that a deal kind, a type or a title opens with. */
export const leaseOrDesk = remembered((text): Text | undefined => {
  const found = LEASE_OR_DESK.exec(folded(text.slice(0, 40)));
  return found ? NOT_PREMISES[found.groups?.['lease'] ? 'lease' : 'desk'] : undefined;
});

const BUSINESS = word('(?:готов…|действующ…|продажа) бизнеса?(?![ -]центр)|^бизнес$');

export const namesBusiness = remembered((type) => BUSINESS.test(folded(type.slice(0, 100))));
