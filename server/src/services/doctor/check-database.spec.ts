import { expect, it } from 'vitest';
import { marketplace } from '../../../test/marketplace.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { revokeCurator } from '../accounts/curators.ts';
import { checkDatabase } from './check-database.ts';

it('notices a store that is not the database’s own, a curator with no authenticator, and that nobody is a curator', async () => {
  const { services, owner, curator } = await marketplace();
  await owner.uploadPhoto();
  expect(await checkDatabase(services)).toMatchObject({ warnings: [] });

  const elsewhere = { ...services.settings, DATA_DIR: scratchFolder(), S3_URL: undefined };
  await expect(checkDatabase({ ...services, settings: elsewhere })).rejects.toThrow('not the file store');

  const guarded = { ...services.settings, CURATOR_SECOND_FACTOR: true };
  expect((await checkDatabase({ ...services, settings: guarded })).warnings).toEqual([
    expect.stringContaining(curator.email),
  ]);

  await revokeCurator(services, curator.email);
  expect(await checkDatabase(services)).toMatchObject({ warnings: [expect.stringContaining('no curator')] });
});
