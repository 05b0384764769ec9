import { Command } from 'commander';
import { grantPro } from '../../modules/subscriptions/subscriptions.service.js';
import { emailSchema } from '../../modules/users/users.schemas.js';
import { createArgumentParser, parseTimestampArgument, runWithDatabase } from '../commandSupport.js';

export function createGrantProCommand(): Command {
  return new Command('grant-pro')
    .description('grant Pro without a purchase; a past date ends an earlier grant')
    .argument('<email>', 'the address of the account', createArgumentParser(emailSchema))
    .requiredOption('--until <date>', 'an ISO date (00:00 UTC) or timestamp', parseTimestampArgument)
    .action(async (email: string, { until }: { until: string }) => {
      await runWithDatabase(database => grantPro(database, email, until));
      console.log(`${email} has a Pro grant until ${until}`);
    });
}
