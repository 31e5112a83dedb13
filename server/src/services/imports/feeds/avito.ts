import type { Text } from '#shared/language/language';
import { leaseOrDesk, NOT_PREMISES } from '../values/not-premises.ts';
import { isNo, joinAddress, notCommercial, percent, type Feed } from './offer.ts';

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
    const options = (path: string): string => [...item.all(path), ...item.all(`${path}/option`)].join('|');
    const agent = /^прода/i.test(item.text('operationtype')) ? 'agentsell' : 'agentlease';
    const commission = item.text(`${agent}commissionsize`) || item.text('leasecommissionsize');
    // In a coworking, `Square` is the whole of it.
    const placeType = item.text('placetype');
    const areaM2 = item.text(placeType ? 'roomarea' : 'square');
    const otherGoods =
      leaseOrDesk(item.text('transactiontype')) ??
      (placeType && !(/кабинет/i.test(placeType) && areaM2) ? NOT_PREMISES.desk : undefined);
    return {
      skip: /^коммерческая/i.test(category) ? (isWanted ? WANTED : otherGoods) : notCommercial(category),
      photos: [...item.all('images/image@url'), ...item.all('images/image@name')],
      agent: { name: item.text('managername'), email: item.text('email'), phone: item.text('contactphone') },
      isDivisible: /нарезка/i.test(options('squareadditionally')),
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
        areaM2,
        floor: item.text('floor'),
        floorsTotal: item.text('floors'),
        price: item.text('price'),
        priceUnit: item.text('pricetype'),
        vat: [item.text('pricewithvat'), 'с НДС'],
        deposit: item.text('leasedeposit'),
        commission: isNo(item.text(`${agent}commissionpresence`)) ? 'нет' : percent(commission),
        runningCosts: /эксплуатационные/i.test(options('leasepriceoptions')) ? 'included' : '',
        minTermMonths: item.text('rentalminimumperiod'),
        tenantRent: [item.text('rentermonthpayment'), 'в месяц'],
        tenantLeaseEnd: item.text('rentcontractexpiredate'),
        tenantIndexationPct: item.text('paymentindexation'),
        ceilingM: item.text('ceilingheight'),
        powerKw: item.text('powergridcapacity'),
        separateEntrance: /отдельный/i.test(options('entranceadditionally')) ? 'true' : '',
        parking: item.text('parkingtype'),
        buildingClass: item.text('buildingclass'),
        condition: item.text('decoration'),
        cadastralNumber: item.text('cadastralnumber'),
      },
    };
  },
};
