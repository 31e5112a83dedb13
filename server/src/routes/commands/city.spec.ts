import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { placesApi } from '#shared/places/places-api';
import { smallCity } from '../../../test/city/small-city.ts';
import { runKvadrat, startKvadrat } from '../../../test/kvadrat-process.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { openStandIn } from '../../../test/stand-in.ts';

it('loads a city from a URL into the running server, lists it and removes it', async () => {
  const mirror = await openStandIn(({ url }) =>
    url.pathname.includes('Kazan') ? { body: smallCity() } : { status: 404, body: '' },
  );
  onTestFinished(() => void mirror.close());
  const settings = { DATA_DIR: scratchFolder() };
  await using server = await startKvadrat(settings);
  const owner = await server.signIn('owner@example.com');
  const city = (...args: string[]) => runKvadrat(['city', ...args], settings);
  const suggested = async () => (await owner.call(placesApi.suggest, { query: { q: 'Руставели 14' } })).items[0]?.label;

  const loaded = await city('load', `${mirror.url}/Kazan-latest.osm`);
  expect(loaded).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/^Loaded kazan: 28.houses, 2.stations/) });
  expect(loaded.stderr).toContain('Drawing the map');
  expect(await suggested()).toBe('Казань, улица Руставели, 14');

  const missing = await city('load', `${mirror.url}/gone.osm`, '--name', 'kazan');
  expect(missing).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('the server answered 404') });
  expect((await city('list')).stdout).toMatch(/^kazan: 28.houses/);
  expect(readdirSync(settings.DATA_DIR).filter((name) => name.startsWith('city'))).toEqual([]);

  expect(await city('remove', 'Kazan')).toMatchObject({ exitCode: 0 });
  expect(await suggested()).toBeUndefined();
});

it('says how to install osmium, and makes nothing without it', async () => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'kazan.osm'), smallCity());
  const { exitCode, stderr } = await runKvadrat(['city', 'load', 'kazan.osm'], { PATH: cwd }, { cwd });
  expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringContaining('apt install osmium-tool') });
  expect(readdirSync(cwd)).toEqual(['kazan.osm']);
});
