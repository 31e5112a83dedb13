import type { Text } from '#shared/language/language';
import { joinAddress, notCommercial, percent, type Feed } from './offer.ts';

const WANTED: Text = { en: 'A request to buy or rent, not an offer', ru: 'Объявление о спросе, а не предложение' };

/** Avito's XML, format version 3. */
export const avito: Feed = {
  format: 'avito',
  root: 'ads',
  item: 'ad',
  offerOf(item) {
    const category = item.text('category');
    const isWanted = /^(куплю|сниму)$/i.test(item.text('operationtype'));
    const place = (part: string): string => item.text(part) || item.text(`address/${part}`);
    return {
      skip: /^коммерческая/i.test(category) ? (isWanted ? WANTED : undefined) : notCommercial(category),
      photos: [...item.all('images/image@url'), ...item.all('images/image@name')],
      values: {
        externalId: item.text('id'),
        type: item.text('objecttype'),
        dealKind: item.text('operationtype'),
        title: item.text('title'),
        description: item.text('description'),
        address: item.text('address') || joinAddress(['region', 'city', 'street'].map(place)),
        city: place('city'),
        lat: item.text('latitude'),
        lon: item.text('longitude'),
        metroStation: item.text('subway'),
        areaM2: item.text('square'),
        floor: item.text('floor'),
        floorsTotal: item.text('floors'),
        price: item.text('price'),
        priceUnit: item.text('pricetype'),
        vat: [item.text('pricewithvat'), 'с НДС'],
        deposit: item.text('leasedeposit'),
        commission: percent(item.text('leasecommissionsize')),
        minTermMonths: item.text('rentalminimumperiod'),
        ceilingM: item.text('ceilingheight'),
        powerKw: item.text('powergridcapacity'),
        separateEntrance: item.text('separateentrance'),
        parking: item.text('parkingtype'),
        buildingClass: item.text('buildingclass'),
        condition: item.text('decoration'),
        cadastralNumber: item.text('cadastralnumber'),
      },
    };
  },
};
