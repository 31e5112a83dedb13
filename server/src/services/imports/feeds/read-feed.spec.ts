import { expect, it } from 'vitest';
import { readRows } from '../../../../test/read-rows.ts';

const xml = (text: string) => Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${text}`);

const yandexOffer = (id: number, price: string, category = 'commercial') => `
<offer internal-id="${id}"><type>аренда</type><category>${category}</category><commercial-type>free purpose</commercial-type>
  <sales-agent><category>agency</category></sales-agent>
  <location><region>Москва</region><locality-name>г. Москва</locality-name><address>Арбат, 1</address></location>
  <price>${price}</price><area><value>138.400</value><unit>кв. м</unit></area><security-payment>100</security-payment>
  <image>https://photos.example/1.jpg</image><office-class>B+</office-class><lift/>
</offer>`;

it('refuses a feed wherever it is cut', async () => {
  const whole = `<realty-feed>${yandexOffer(1, '<value>276800</value>')}</realty-feed>`;
  for (let length = 1; length < whole.length - 1; length++)
    await expect(readRows(xml(whole.slice(0, length))), whole.slice(0, length)).rejects.toThrow();
});

it.each([
  [
    '<realty-feed><offer><sales-agent><name>Анна Ким</name><email>a@example.ru</email><phone>+79160000001</phone></sales-agent></offer></realty-feed>',
  ],
  [
    '<feed><object><SubAgent><FirstName>Анна</FirstName><LastName>Ким</LastName><Email>a@example.ru</Email></SubAgent><Phones><PhoneSchema><CountryCode>+7</CountryCode><Number>9160000001</Number></PhoneSchema></Phones></object></feed>',
  ],
  [
    '<Ads><Ad><ManagerName>Анна Ким</ManagerName><EMail>a@example.ru</EMail><ContactPhone>+79160000001</ContactPhone></Ad></Ads>',
  ],
])('reads an offer’s agent from %s', async (text) => {
  expect((await readRows(xml(text)))[0]?.agent).toEqual({
    name: 'Анна Ким',
    email: 'a@example.ru',
    phone: '+79160000001',
  });
});

it('reads a Yandex feed', async () => {
  const offers = [
    yandexOffer(
      1,
      '<value>276800</value><currency>RUB</currency><period>month</period><taxation-form>НДС</taxation-form>',
    ),
    yandexOffer(2, '<value>2000</value><currency>RUR</currency><period>месяц</period><unit>sq. m</unit>'),
    yandexOffer(3, '<value>3000</value><currency>USD</currency><period>month</period>'),
    yandexOffer(4, '<value>9000</value><currency>RUB</currency><period>day</period>'),
    yandexOffer(5, '<value>90000</value>', 'квартира'),
  ];
  const rows = await readRows(xml(`<realty-feed xmlns="urn:feed">${offers.join('')}</realty-feed>`));
  expect(rows).toMatchObject([
    {
      line: 3,
      externalId: '1',
      type: 'free_use',
      dealKind: 'rent',
      title: 'Помещение свободного назначения, 138,4 м²',
      address: 'г. Москва, Арбат, 1',
      city: 'Москва',
      areaM2: 138.4,
      price: 276_800,
      vat: 'included',
      deposit: 276_800,
      buildingClass: 'B+',
      photoNames: ['https://photos.example/1.jpg'],
      problems: '',
    },
    { line: 9, price: 276_800 },
    { problems: expect.stringContaining('another currency') },
    { problems: expect.stringContaining('cannot be converted') },
    { isSkipped: true, price: 90_000, problems: expect.stringContaining('Housing') },
  ]);
  expect(rows.map(({ lat }) => lat)).toEqual(Array(5).fill(undefined));
});

it('reads a Cian feed', async () => {
  const object = (
    category: string,
    terms: string,
  ) => `<object><Category>${category}</Category><ExternalId>7</ExternalId>
    <Address>Казань, Баумана, 1</Address><Coordinates><Lat>55.79</Lat><Lng>49.11</Lng></Coordinates>
    <Building><TotalArea>9000</TotalArea><ClassType>aPlus</ClassType></Building><TotalArea>300</TotalArea><FloorNumber>-1</FloorNumber>
    <Photos><PhotoSchema><FullUrl>https://p.example/a</FullUrl><IsDefault>false</IsDefault></PhotoSchema>
      <PhotoSchema><FullUrl>https://p.example/b</FullUrl><IsDefault>true</IsDefault></PhotoSchema></Photos>
    <BargainTerms><Currency>rur</Currency>${terms}</BargainTerms></object>`;
  const perM2 = '<Price>12000</Price><PriceType>squareMeter</PriceType>';
  const objects = [
    object('shoppingAreaRent', `${perM2}<PaymentPeriod>annual</PaymentPeriod><VatType>vatNotIncluded</VatType>`),
    object('freeAppointmentObjectSale', `${perM2}<PaymentPeriod>monthly</PaymentPeriod><VatType>usn</VatType>`),
    object('officeRent', '<Price>300000</Price><PriceType>all</PriceType>'),
    object('warehouseRent', perM2),
    object('commercialLandSale', perM2),
    object('flatSale', perM2),
  ];
  expect(await readRows(xml(`<feed><feed_version>2</feed_version>${objects.join('')}</feed>`))).toMatchObject([
    {
      type: 'retail',
      areaM2: 300,
      price: 300_000,
      vat: 'added',
      floor: -1,
      lon: 49.11,
      buildingClass: 'A+',
      city: 'Казань',
    },
    {
      type: 'free_use',
      dealKind: 'sale',
      price: 3_600_000,
      notes: expect.stringContaining('simplified tax'),
      photoNames: ['https://p.example/b', 'https://p.example/a'],
    },
    { price: 300_000, notes: expect.stringContaining('total for a month') },
    { problems: expect.stringContaining('a month or a year') },
    { isSkipped: true, problems: expect.stringContaining('Land') },
    { isSkipped: true, problems: expect.stringContaining('Housing') },
  ]);
});

it('reads an Avito feed', async () => {
  const ad = (operation: string, priceType: string) => `<Ad><Id>x</Id><Category>Коммерческая недвижимость</Category>
    <OperationType>${operation}</OperationType><ObjectType>Складское помещение</ObjectType><City>Тула</City><Street>Мира, 2</Street>
    <Description><![CDATA[<p>Тёплый&nbsp;склад</p><ul><li>пандус</li></ul>]]></Description><Square>300</Square><Floor>Цокольный</Floor>
    <Price>12000</Price><PriceType>${priceType}</PriceType><PriceWithVAT>Да</PriceWithVAT><LeaseDeposit>1,5 месяца</LeaseDeposit>
    <Images><Image url="https://p.example/a?x=1&amp;y=2"/><Image name="b.jpg"/></Images></Ad>`;
  const ads = [ad('Сдам', 'в год за м2'), ad('Продам', 'за м2'), ad('Сниму', 'в месяц')];
  expect(await readRows(xml(`<Ads formatVersion="3">${ads.join('')}</Ads>`))).toMatchObject([
    {
      type: 'warehouse',
      price: 300_000,
      deposit: 450_000,
      vat: 'included',
      floor: 0,
      description: 'Тёплый склад\n\n• пандус',
    },
    {
      dealKind: 'sale',
      price: 3_600_000,
      address: 'Тула, Мира, 2',
      photoNames: ['https://p.example/a?x=1&y=2', 'b.jpg'],
    },
    { isSkipped: true },
  ]);
});

it.each([
  ['declared entities', '<!DOCTYPE Ads [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><Ads><Ad>&b;</Ad></Ads>', 'entities'],
  ['a feed that is cut short', '<Ads><Ad><Id>1</Id></Ad><Ad><Price>12', 'cut short'],
  ['a feed that is cut between offers', '<Ads><Ad><Id>1</Id></Ad>', 'cut short'],
  ['endless nesting', `<Ads>${'<Ad>'.repeat(1000)}`, 'broken'],
  ['other XML', '<rss></rss>', '<rss>'],
])('refuses %s', async (_, text, cause) => {
  await expect(readRows(xml(text))).rejects.toThrow(cause);
});
