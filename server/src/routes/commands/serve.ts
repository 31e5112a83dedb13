import { Command } from 'commander';
import { openServices } from '../../services/services.ts';
import { readSettings } from '../../shared/settings.ts';
import { buildHttpServer } from '../http/serving/http-server.ts';

export const serveCommand = new Command('serve')
  .description('serve the app and the API')
  .option('--demo', 'with sample listings and accounts')
  .action(async ({ demo = false }: { demo?: boolean }) => {
    const settings = readSettings(process.env, { isDemo: demo });
    const services = await openServices(settings);
    const server = await buildHttpServer(services);
    await services.startJobs();
    await server.listen({ host: settings.HOST, port: settings.PORT });
    console.log(`Kvadrat is at ${settings.PUBLIC_URL}`);

    const stop = async (): Promise<void> => {
      await server.close();
      await services.close();
    };
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  });
