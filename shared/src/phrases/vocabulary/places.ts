import type { Entry } from '../sense.ts';
import { combined } from './combined.ts';

export const MARKERS: Entry[] = [
  [
    { marks: 'metro' },
    'метро, м, ст, ст м, ст метро, станция, станция метро, мцк, metro, subway, station, metro station, subway station',
  ],
  [
    { marks: 'district' },
    `район, в =районе, р н, рн, р он, р не, округ, муниципальный округ, district, borough, neighbourhood, neighborhood`,
  ],
  [
    { marks: 'city' },
    `г, =гор, город, пгт, =пос, поселок, деревня, село, городской округ, city, town, ${combined('city, town', 'of')}`,
  ],
  [
    { marks: 'region' },
    'область, =обл, край, республика, =респ, регион, region, oblast, krai, kray, republic, republic of, province',
  ],
  [
    { marks: 'street' },
    `улица, ул, проспект, =просп, пр, пр т, пр кт, переулок, =пер, шоссе, ш, набережная, =наб, бульвар, б р, проезд, тупик, аллея, тракт,
    =вал, =валу, пл, линия, мкр, микрорайон, street, st, avenue, ave, prospekt, prospect, road, lane, boulevard, embankment, highway`,
  ],
  [{}, 'москва сити, moscow city'],
  [{ marks: 'building' }, 'жк, жилой комплекс, башня, бизнес парк, технопарк, мфк, tower, business park'],
];

/** What people call cities, besides their Russian and Latin names. */
export const CITY_NAMES: Record<string, string> = {
  Москва: 'мск, msk, moskva, столица',
  'Санкт-Петербург':
    'спб, питер, петербург, с петербург, с пб, ленинград, spb, piter, petersburg, st petersburg, st pete, sankt peterburg',
  Екатеринбург: 'екб, екат, ебург, е бург, ekb, ekaterinburg',
  Новосибирск: 'нск, новосиб, nsk',
  'Нижний Новгород': 'нн, нижний, н новгород, нино, nizhny novgorod, nizhni novgorod, nizhny',
  'Ростов-на-Дону': 'ростов, рнд, ростов н/д, rostov, rostov on don',
  Казань: 'кзн',
  Краснодар: 'крд',
  Красноярск: 'крск',
  Челябинск: 'челяба, члб',
  Воронеж: 'врн',
  Волгоград: 'влг',
  Владивосток: 'владик, вдк',
  Хабаровск: 'хабар, хбр',
  Калининград: 'кениг, клд, кгд',
  Магнитогорск: 'магнитка',
  Тольятти: 'тлт, togliatti',
  'Набережные Челны': 'челны, наб челны, naberezhnye chelny',
  'Нижний Тагил': 'тагил',
  'Великий Новгород': 'новгород, veliky novgorod',
  Новороссийск: 'новоросс',
  Петрозаводск: 'птз',
  'Комсомольск-на-Амуре': 'комсомольск',
  'Минеральные Воды': 'минводы',
  Орёл: 'орле, орла, oryol',
};

/** What people call regions, besides their full names. */
export const REGION_NAMES: Record<string, string> = {
  'Московская область':
    'подмосковье, мо, мособласть, мособл, моск обл, моск область, мос обл, мос область, под =москвой, near moscow, outside moscow',
  'Ленинградская область':
    'ленобласть, ленобл, ло, лен обл, лен область, под =питером, под =петербургом, leningrad region, leningrad oblast',
  'Свердловская область': 'sverdlovsk region, sverdlovsk oblast',
  'Краснодарский край': 'кубань, kuban',
  'Ставропольский край': 'ставрополье',
  'Приморский край': 'приморье, primorye',
  'Забайкальский край': 'забайкалье',
  'Камчатский край': 'камчатка, kamchatka',
  'Сахалинская область': 'сахалин, sakhalin',
  'Кемеровская область': 'кузбасс, kuzbass',
  'Республика Татарстан': 'татария, рт',
  'Республика Башкортостан': 'башкирия, bashkiria',
  'Республика Саха (Якутия)': 'якутия, саха, республика саха, yakutia',
  'Республика Северная Осетия - Алания': 'осетия, северная осетия, north ossetia',
  'Республика Тыва': 'тува, tuva',
  'Республика Карелия': 'karelia',
  'Республика Бурятия': 'buryatia',
  'Удмуртская Республика': 'удмуртия, udmurtia',
  'Чувашская Республика': 'чувашия, chuvashia',
  'Чеченская Республика': 'чечня, chechnya',
  'Кабардино-Балкарская Республика': 'кабардино балкария, кбр',
  'Карачаево-Черкесская Республика': 'карачаево черкесия, кчр',
  'Ханты-Мансийский автономный округ': 'хмао, югра, хмао югра, yugra',
  'Ямало-Ненецкий автономный округ': 'янао, ямал, yamal',
  'Чукотский автономный округ': 'чукотка, chukotka',
};

/** What people call districts. These are understood with no city loaded. */
export const DISTRICT_NAMES: Record<string, string> = {
  'Петроградский район': 'петроградка, петроградская сторона',
  'Василеостровский район': 'васька, васильевский остров',
};

/** These two cities are regions themselves, so «и область» beside them means another. */
export const REGIONS_AROUND: Record<string, string> = {
  Москва: 'Московская область',
  'Санкт-Петербург': 'Ленинградская область',
};
