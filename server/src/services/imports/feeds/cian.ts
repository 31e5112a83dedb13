import type { XmlItem } from '../files/xml.ts';
import type { Agent } from '../raw-row.ts';
import { leaseOrDesk, NOT_PREMISES } from '../values/not-premises.ts';
import { leastAreaIn } from '../values/parts.ts';
import { nearestMetro, notCommercial, percent, withFurniture, type Feed, type Offer } from './offer.ts';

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

function leastAreaOf(item: XmlItem): string {
  const parts = item.all('areaparts/rentbypartsschema/area').toSorted((one, other) => Number(one) - Number(other));
  const described = leastAreaIn(`частями ${item.text('rentbypartsdescription')}`);
  return item.text('minarea') || String(parts[0] ?? described ?? '');
}

const SLOT = 'multilistingslots/commercialmultilistingslotschema';

/** A slot has no id, and its place changes when a neighbour is let, so it is known by its floor and area. */
function slotsOf(item: XmlItem, offer: Offer): Offer[] {
  const slots = item.groups(SLOT);
  if (slots.length === 0) return [];
  const photos = item.allIn(SLOT, 'photos/photoschema/fullurl');
  const terms = (name: string): string => item.text(`bargainterms/${name}`);
  const [id, isSale] = [item.text('externalid'), /sale$/i.test(item.text('category'))];
  const turns = new Map<string, number>();
  return slots.map(({ area = '', price = '', floorfrom = '', pricetype, paymentperiod }, place) => {
    const name = `${id}/${floorfrom}/${Number(area)}`;
    const turn = (turns.get(name) ?? 0) + 1;
    turns.set(name, turn);
    const period = isSale ? '' : (paymentperiod ?? terms('paymentperiod'));
    return {
      ...offer,
      buildingRef: offer.buildingRef ?? `slots of ${id || item.text('address')}`,
      photos: [...(photos[place] ?? []), ...offer.photos],
      floorPlan: undefined,
      values: {
        ...offer.values,
        externalId: id && (turn > 1 ? `${name}/${turn}` : name),
        areaM2: area,
        floor: floorfrom,
        price: [price, terms('currency')],
        priceUnit: `${pricetype ?? terms('pricetype')} ${period}`.trim(),
        // These are true of the object as a whole, and of no one slot.
        ...{ title: '', minAreaM2: '', deposit: '', tenantRent: '', cadastralNumber: '' },
      },
    };
  });
}

/** Cian's XML, version 2. */
export const cian: Feed = {
  format: 'cian',
  root: 'feed',
  item: 'object',
  unitsOf: slotsOf,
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
    const centreId = item.text('businessshoppingcenter/id');
    return {
      skip: HOUSING.test(category) ? notCommercial(category) : otherGoods,
      buildingRef: centreId || undefined,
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
        minAreaM2: leastAreaOf(item),
        buildingName: item.text('building/name'),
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
