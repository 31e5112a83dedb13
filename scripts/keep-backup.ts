// Saves a small backup of this version, which the tests of every later version must be able to restore.
import { writeBackup } from '../server/src/services/backup/write-backup.ts';
import { VERSION } from '../server/src/shared/version.ts';
import { buildWorld } from '../server/test/access/world.ts';
import { fillMarketplace } from '../server/test/backups/busy-marketplace.ts';
import { openMarketplace } from '../server/test/open-marketplace.ts';
import { buildReferenceData } from './build/steps.ts';

await buildReferenceData();
const market = await openMarketplace();
await buildWorld(market);
await fillMarketplace(market);
const path = `server/test/backups/${VERSION}.tar.gz`;
await writeBackup({ ...market.services, isDemo: false }, path);
await market.close();
console.log(`Saved ${path}`);
