import { expect, it } from 'vitest';
import { createBuilding, publishBuilding } from '../../../test/actors/buildings.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { Markets } from './markets.ts';
import { robots, sitemap, sitemapPart } from './sitemap.ts';

const market = sharedMarketplace();

it('lists a building, and lets crawlers read it, while it is public', async () => {
  const { building, units } = await publishBuilding(market);
  const draft = await createBuilding(market.owner);
  const needs = { ...market.services, markets: new Markets(market.services) };
  expect(await sitemapPart(needs, building.id.slice(0, 2))).toContain(`/buildings/${building.id}</loc>`);
  expect(await sitemap(needs)).toContain(building.id);
  expect(robots(needs.settings)).toContain('Allow: /api/buildings/');

  await market.owner.archiveListing(units[0]!.id);
  expect(await sitemap(needs)).not.toMatch(new RegExp(`${building.id}|${draft.id}`));
});
