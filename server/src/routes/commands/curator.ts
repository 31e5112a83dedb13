import { Command } from 'commander';
import { grantCurator, listCurators, revokeCurator } from '../../services/accounts/curators.ts';
import { resetSecondFactor } from '../../services/accounts/second-factor.ts';
import { commandSettings, requireDatabase } from './command-settings.ts';
import { parseIdentifier } from './identifier.ts';
import { runTask } from './tasks/run-task.ts';
import { task } from './tasks/task.ts';

const grant = task('grant-curator', (services, who: string) => grantCurator(services, who));
const revoke = task('revoke-curator', (services, who: string) => revokeCurator(services, who));
const reset = task('reset-second-factor', (services, who: string) => resetSecondFactor(services, who));
const list = task('list-curators', (services, _input: null) => listCurators(services));

export const curatorTasks = [grant, revoke, reset, list];

const WHO = 'the e-mail or phone with which they sign in';

export const curatorCommand = new Command('curator').description(
  'grant, revoke or list the role, or reset a second factor',
);

curatorCommand
  .command('grant')
  .description('make someone a curator, whether or not they have signed in yet')
  .argument('<who>', WHO, parseIdentifier)
  .action(async (who: string) => {
    await runTask(grant, who);
    console.log(`${who} is a curator`);
  });

curatorCommand
  .command('revoke')
  .description('take the role away, at once')
  .argument('<who>', WHO, parseIdentifier)
  .action(async (who: string) => {
    requireDatabase(commandSettings());
    await runTask(revoke, who);
    console.log(`${who} is no longer a curator`);
  });

curatorCommand
  .command('reset-second-factor')
  .description('forget a lost authenticator, and sign its holder out everywhere')
  .argument('<who>', WHO, parseIdentifier)
  .action(async (who: string) => {
    requireDatabase(commandSettings());
    await runTask(reset, who);
    console.log(`${who} will set up a new authenticator at their next sign-in`);
  });

curatorCommand
  .command('list')
  .description('print the e-mail or phone of each curator')
  .action(async () => {
    requireDatabase(commandSettings());
    for (const who of await runTask(list, null)) console.log(who);
  });
