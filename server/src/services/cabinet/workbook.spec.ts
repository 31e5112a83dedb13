import { expect, it } from 'vitest';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { importFile } from '../../../test/actors/imports.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const market = sharedMarketplace();

it('takes an untouched export for no change, however the owner wrote a text', async () => {
  const owner = await market.newPerson();
  await market.publish({ metroStation: 'м. Сокол (5 мин)' }, owner);
  const { bytes } = await owner.attempt(cabinetApi.export);
  expect((await importFile(market, owner, bytes)).rows).toMatchObject([{ outcome: 'unchanged', problems: [] }]);
});

it('warns before an older export undoes a later edit', async () => {
  const owner = await market.newPerson();
  const { id, price } = await owner.draftListing();
  const { bytes } = await owner.attempt(cabinetApi.export);
  await owner.changeListing(id, { price: 7_777_000 });

  expect((await importFile(market, owner, bytes)).rows).toMatchObject([
    { outcome: 'skipped', needsAttention: true, question: { kind: 'edited_since' }, before: { price: 7_777_000 } },
  ]);
  expect((await owner.listing(id)).price).toBe(7_777_000);
  await importFile(market, owner, bytes, { options: { answerAll: 'update' } });
  expect((await owner.listing(id)).price).toBe(price);
});
