import { DEAL_WORDS, soleMeaning } from '../values/vocabulary.ts';
import { joinAddress, notCommercial, percent, type Feed } from './offer.ts';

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
    return {
      skip: isCommercial ? undefined : notCommercial(types[0] ?? category),
      photos: item.all('image'),
      values: {
        externalId: item.text('@internal-id'),
        type: types.join(', '),
        dealKind: item.text('type'),
        description: item.text('description'),
        address: joinAddress(address),
        city: item.text('location/locality-name'),
        lat: item.text('location/latitude'),
        lon: item.text('location/longitude'),
        metroStation: item.text('location/metro/name'),
        metroMinutes: item.text('location/metro/time-on-foot'),
        areaM2: [item.text('area/value'), item.text('area/unit')],
        floor: item.text('floor'),
        floorsTotal: item.text('floors-total'),
        price: [item.text('price/value'), item.text('price/currency')],
        currency: item.text('price/currency'),
        priceUnit: `${item.text('price/unit')} ${period}`.trim(),
        vat: item.text('price/taxation-form'),
        deposit: percent(item.text('security-payment')),
        commission: percent(item.text('commission')),
        ceilingM: item.text('ceiling-height'),
        powerKw: item.text('electric-capacity'),
        separateEntrance: item.text('entrance-type'),
        shopWindows: item.text('window-type') === 'display' ? 'true' : '',
        waterAndDrain: item.text('water-supply'),
        parking: item.text('parking'),
        buildingClass: item.text('office-class'),
        condition: item.text('renovation'),
        cadastralNumber: item.text('cadastral-number'),
      },
    };
  },
};
