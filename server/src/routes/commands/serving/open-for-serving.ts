import type { Logger } from 'pino';
import { openServices, type Services } from '../../../services/services.ts';
import { claimStore } from '../../../services/storage/own-store.ts';
import type { Settings } from '../../../shared/settings.ts';
import { prepareUploadFolder } from '../../http/serving/upload.ts';

export interface Serving {
  settings: Settings;
  log: Logger;
  acceptStore: boolean;
}

/** `running` stops each part in the reverse order, also when a later one fails to start. */
export async function openForServing(running: AsyncDisposableStack, serving: Serving): Promise<Services> {
  const services = running.adopt(await openServices(serving.settings, { log: serving.log }), (each) => each.close());
  await claimStore(services, serving.acceptStore);
  await prepareUploadFolder();
  return services;
}
