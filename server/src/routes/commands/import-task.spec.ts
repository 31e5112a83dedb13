import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { myListings } from '../../../test/actors/imports.ts';
import { csv } from '../../../test/import-files.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { importAtOnce } from '../../services/imports/import-at-once.ts';
import { wholeImport, type ImportInput } from './import-input.ts';
import { jsonReport, textReport } from './import-report.ts';

it('reads a file as last time, and writes a sweeping change only when confirmed', async () => {
  const { services, owner } = await marketplace();
  const file = join(services.settings.DATA_DIR, 'rents.csv');
  const prices = async () => (await myListings(owner)).map(({ price }) => price).sort();
  async function run(rates: (string | number)[], flags: Partial<ImportInput> = {}) {
    await writeFile(
      file,
      csv('Адрес;Площадь;Аренда', ...rates.map((rate, place) => `Москва, Лесная, ${place + 1};90;${rate}`)),
    );
    const whole = { ...(await wholeImport({ file, ...flags })), submit: false, confirm: flags.confirm === true };
    return importAtOnce(services, { id: owner.id, role: 'user', memberships: [] }, whole, () => undefined);
  }
  await run([28_000, 28_000, 28_000, 28_000], { rentUnit: 'm2_year' });

  const rates = [30_000, 30_000, 30_000, '38-39 тыс'];
  const held = await run(rates);
  expect(held.isWritten).toBe(false);
  expect(await prices()).toEqual([210_000, 210_000, 210_000, 210_000]);
  expect(textReport(held, false)).toMatch(
    /Read as last time: rentUnit m2_year[^]*Need attention: 1\srow[^]*3 of 4 listings[^]*price 210000 → 225000/,
  );
  expect(JSON.parse([...jsonReport(held)].join(''))).toMatchObject({ secondLook: { changes: [{ count: 3 }] } });

  await run(rates, { confirm: true });
  expect(await prices()).toEqual([210_000, 225_000, 225_000, 225_000]);
});
