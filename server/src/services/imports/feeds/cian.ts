import type { XmlItem } from '../files/xml.ts';
import type { Agent } from '../raw-row.ts';
import { divisibleFrom } from '../values/measures.ts';
import { leaseOrDesk, NOT_PREMISES } from '../values/not-premises.ts';
import { nearestMetro, notCommercial, percent, withFurniture, type Feed } from './offer.ts';

const HOUSING = /^(daily)?(flat|newbuildingflat|room|bed|house|cottage|townhouse|land)/i;

/** A rental business is premises with a tenant. The income of any other is its profit. */
function isOtherBusiness(item: XmlItem, stem: string): boolean {
  const isLet = /^rentalbusiness$/i.test(item.text('readybusinesstype')) && !/^rented$/i.test(item.text('estatetype'));
  return /^business$/i.test(stem) && !isLet;
}

function stationsOf(item: XmlItem): { name?: string; walk?: string }[] {
  return [...item.groups('undergrounds/undergroundinfoschema'), ...item.groups('underground')].map((metro) => ({
    name: metro['name'],
    walk: metro['transporttype'] === 'walk' ? metro['time'] : undefined,
  }));
}

function agentOf(item: XmlItem): Agent {
  const part = (name: string): string => item.text(`subagent/${name}`);
  const listed = item.text('phones/phoneschema/countrycode') + item.text('phones/phoneschema/number');
  return {
    name: `${part('firstname')} ${part('lastname')}`.trim(),
    email: part('email'),
    phone: part('phone') || listed,
  };
}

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
    const isBusiness = isOtherBusiness(item, stem);
    const otherGoods = isBusiness ? NOT_PREMISES.business : leaseOrDesk(terms('contracttype'));
    const included = item.all('bargainterms/includedoptions/includedoptionsenum');
    const leastArea = Number(item.text('minarea'));
    return {
      skip: HOUSING.test(category) ? notCommercial(category) : otherGoods,
      notes: leastArea > 0 && leastArea < Number(item.text('totalarea')) ? [divisibleFrom(leastArea)] : [],
      photos: cover > 0 ? [...photos.splice(cover, 1), ...photos] : photos,
      floorPlan: item.text('layoutphoto/fullurl'),
      agent: agentOf(item),
      values: {
        externalId: item.text('externalid'),
        type: stem.toLowerCase() === 'commercial' ? '' : stem,
        dealKind,
        title: item.text('title'),
        description: item.text('description'),
        address: item.text('address'),
        lat: item.text('coordinates/lat'),
        lon: item.text('coordinates/lng'),
        ...nearestMetro(stationsOf(item)),
        areaM2: item.text('totalarea') || (stem === 'building' ? item.text('building/totalarea') : ''),
        floor: item.text('floornumber'),
        floorsTotal: item.text('building/floorscount'),
        price: [terms('price'), terms('currency')],
        currency: terms('currency'),
        priceUnit: `${terms('pricetype')} ${period}`.trim(),
        vat: terms('vattype'),
        runningCosts: included.includes('operationalCosts') ? 'included' : '',
        deposit: [terms('securitydeposit'), terms('currency')],
        commission: percent(terms('clientfee')),
        minTermMonths: terms('minleaseterm'),
        tenantRent: isBusiness
          ? ''
          : [item.text('monthlyincome/income'), `${item.text('monthlyincome/currency')} monthly`],
        ceilingM: item.text('building/ceilingheight'),
        powerKw: item.text('power'),
        separateEntrance: item.text('inputtype'),
        shopWindows: item.text('hasshopwindows'),
        waterAndDrain: item.text('waterpipescount'),
        parking: item.text('building/parking/type') && 'true',
        buildingClass: item.text('building/classtype'),
        condition: withFurniture(
          item.text('conditiontype'),
          item.text('furniturepresence') || item.text('hasfurniture'),
        ),
        cadastralNumber: item.text('cadastralnumber'),
      },
    };
  },
};
