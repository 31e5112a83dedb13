import { expect, it } from 'vitest';
import { Refusal } from '#shared/http/refusal';
import { marketplace } from '../../../test/marketplace.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { diskStore } from './disk-store.ts';
import { claimStore } from './own-store.ts';

it('refuses a store that is not the database’s own, even before the first photo, until told to accept it', async () => {
  const { services } = await marketplace();
  const elsewhere = { ...services, store: diskStore(scratchFolder()) };
  await claimStore(services);
  await expect(claimStore(elsewhere)).rejects.toThrow('not the file store');
  await claimStore(services);

  await claimStore(elsewhere, true);
  await claimStore(elsewhere);
  await expect(claimStore(services)).rejects.toThrow('not the file store');
});

it('knows an unmarked store by its files, and starts while the store is down', async () => {
  const { services, owner } = await marketplace();
  await owner.uploadPhoto();
  await expect(claimStore({ ...services, store: diskStore(scratchFolder()) })).rejects.toThrow('not the file store');
  await claimStore(services);
  const down = { ...services.store, get: () => Promise.reject(new Refusal('files_unavailable')) };
  await claimStore({ ...services, store: down });
});
