import type { Logger } from 'pino';
import { SECOND } from '#shared/time/durations';

/** Under the 30 seconds that Kubernetes waits before it kills. */
const DEADLINE = 25 * SECOND;

/**
 * Resolves when this process is told to stop, and ends it if stopping then takes too long. A repeat changes nothing:
 * behind the launcher, a terminal's signal comes twice. `disconnect` means that the launcher was killed.
 */
export function stopRequested(log: Logger): Promise<void> {
  return new Promise<string>((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(event, () => resolve(event));
    process.channel?.unref();
    if (process.send && !process.connected) resolve('disconnect');
  }).then((reason) => {
    log.info({ reason }, 'stopping');
    setTimeout(() => {
      log.error('did not stop in time');
      process.exit(1);
    }, DEADLINE).unref();
  });
}
