import { notCommercial, percent, type Feed } from './offer.ts';

const HOUSING = /^(daily)?(flat|newbuildingflat|room|bed|house|cottage|townhouse|land)/i;

/** Cian's XML, version 2. */
export const cian: Feed = {
  format: 'cian',
  root: 'feed',
  item: 'object',
  offerOf(item) {
    const category = item.text('category');
    const [, stem = category, dealKind = ''] = /^(.*)(sale|rent)$/i.exec(category) ?? [];
    const terms = (name: string): string => item.text(`bargainterms/${name}`);
    const period = /sale/i.test(dealKind) ? '' : terms('paymentperiod');
    const photos = item.all('photos/photoschema/fullurl');
    const covers = item.all('photos/photoschema/isdefault');
    const cover = covers.length === photos.length ? covers.findIndex((flag) => /^(true|1)$/i.test(flag)) : -1;
    return {
      skip: HOUSING.test(category) ? notCommercial(category) : undefined,
      photos: cover > 0 ? [...photos.splice(cover, 1), ...photos] : photos,
      floorPlan: item.text('layoutphoto/fullurl'),
      values: {
        externalId: item.text('externalid'),
        type: stem.toLowerCase() === 'commercial' ? '' : stem,
        dealKind,
        title: item.text('title'),
        description: item.text('description'),
        address: item.text('address'),
        lat: item.text('coordinates/lat'),
        lon: item.text('coordinates/lng'),
        areaM2: item.text('totalarea') || (stem === 'building' ? item.text('building/totalarea') : ''),
        floor: item.text('floornumber'),
        floorsTotal: item.text('building/floorscount'),
        price: [terms('price'), terms('currency')],
        currency: terms('currency'),
        priceUnit: `${terms('pricetype')} ${period}`.trim(),
        vat: terms('vattype'),
        deposit: [terms('securitydeposit'), terms('currency')],
        commission: percent(terms('clientfee')),
        minTermMonths: terms('minleaseterm'),
        tenantRent: [item.text('monthlyincome/income'), `${item.text('monthlyincome/currency')} monthly`],
        ceilingM: item.text('building/ceilingheight'),
        powerKw: item.text('power'),
        separateEntrance: item.text('inputtype'),
        shopWindows: item.text('hasshopwindows'),
        waterAndDrain: item.text('waterpipescount'),
        parking: item.text('building/parking/type') && 'true',
        buildingClass: item.text('building/classtype'),
        condition: item.text('conditiontype'),
        cadastralNumber: item.text('cadastralnumber'),
      },
    };
  },
};
