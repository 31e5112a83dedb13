import { leaseOrDesk, NOT_PREMISES } from '../values/not-premises.ts';
import { DEAL_WORDS, soleMeaning, vocabulary } from '../values/vocabulary.ts';
import { isNo, joinAddress, nearestMetro, notCommercial, percent, withFurniture, type Feed } from './offer.ts';

const SHOP_WINDOWS = vocabulary(['display|витринные', 'true'], ['standard|стандартные', 'false']);

/** Yandex Realty's YRL. */
export const yandex: Feed = {
  format: 'yandex',
  root: 'realty-feed',
  item: 'offer',
  offerOf(item) {
    const category = item.text('category');
    const types = item.all('commercial-type');
    const isCommercial = /^(commercial|коммерческая)/i.test(category) && types.join() !== 'legal address';
    const period = soleMeaning(item.text('type'), DEAL_WORDS) === 'sale' ? '' : item.text('price/period');
    const address = ['region', 'locality-name', 'address'].map((part) => item.text(`location/${part}`));
    const otherGoods = types.join() === 'business' ? NOT_PREMISES.business : leaseOrDesk(item.text('deal-status'));
    const stations = item
      .groups('location/metro')
      .map((metro) => ({ name: metro['name'], walk: metro['time-on-foot'] }));
    const agent = (part: string): string => item.text(`sales-agent/${part}`);
    const water = item.text('water-supply');
    return {
      skip: isCommercial ? otherGoods : notCommercial(types[0] ?? category),
      photos: item.all('image'),
      agent: { name: agent('name'), email: agent('email'), phone: agent('phone') },
      values: {
        externalId: item.text('@internal-id'),
        type: types.join(', '),
        dealKind: item.text('type'),
        description: item.text('description'),
        buildingName: item.text('building-name'),
        address: joinAddress(address),
        city: item.text('location/locality-name'),
        lat: item.text('location/latitude'),
        lon: item.text('location/longitude'),
        ...nearestMetro(stations),
        areaM2: [item.text('area/value'), item.text('area/unit')],
        floor: item.text('floor'),
        floorsTotal: item.text('floors-total'),
        price: [item.text('price/value'), item.text('price/currency')],
        currency: item.text('price/currency'),
        priceUnit: `${item.text('price/unit')} ${period}`.trim(),
        vat: item.text('price/taxation-form'),
        deposit: percent(item.text('security-payment')),
        commission: percent(item.text('commission')),
        minTermMonths: item.text('min-rent-period'),
        ceilingM: item.text('ceiling-height'),
        powerKw: item.text('electric-capacity'),
        separateEntrance: item.text('entrance-type'),
        shopWindows: soleMeaning(item.text('window-type'), SHOP_WINDOWS) ?? '',
        waterAndDrain: isNo(item.text('sewerage-supply')) ? 'false' : water,
        parking: item.text('parking'),
        buildingClass: item.text('office-class'),
        condition: withFurniture(item.text('renovation'), item.text('room-furniture')),
        cadastralNumber: item.text('cadastral-number'),
      },
    };
  },
};
