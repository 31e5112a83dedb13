import { Command } from 'commander';
import { Email } from '#shared/accounts/user';
import { grantCurator, listCurators, revokeCurator } from '../../services/accounts/curators.ts';
import { commandSettings, requireDatabase } from './command-settings.ts';
import { runTask } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

const grant = task('grant-curator', (services, email: string) => grantCurator(services, email));
const revoke = task('revoke-curator', (services, email: string) => revokeCurator(services, email));
const list = task('list-curators', (services, _input: null) => listCurators(services));

export const curatorTasks = [grant, revoke, list];

function parseEmail(typed: string): string {
  const { data } = Email.safeParse(typed);
  if (!data) throw new Error(`"${typed}" is not an e-mail address`);
  return data;
}

export const curatorCommand = new Command('curator').description('grant, revoke or list the curator role');

curatorCommand
  .command('grant')
  .description('make someone a curator, whether or not they have signed in yet')
  .argument('<email>', 'their address', parseEmail)
  .action(async (email: string) => {
    await runTask(grant, email);
    console.log(`${email} is a curator`);
  });

curatorCommand
  .command('revoke')
  .description('take the role away, at once')
  .argument('<email>', 'their address', parseEmail)
  .action(async (email: string) => {
    requireDatabase(commandSettings());
    await runTask(revoke, email);
    console.log(`${email} is no longer a curator`);
  });

curatorCommand
  .command('list')
  .description('print the address of each curator')
  .action(async () => {
    requireDatabase(commandSettings());
    for (const email of await runTask(list, null)) console.log(email);
  });
