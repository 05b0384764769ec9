import { Command } from 'commander';
import { z } from 'zod';
import { grantPro } from '../../modules/subscriptions/subscriptions.service.js';
import { emailSchema } from '../../modules/users/users.schemas.js';
import { createArgumentParser, runWithDatabase } from '../commandSupport.js';

const expirySchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Expected an ISO date such as 2030-12-31')
  .transform(text => new Date(text).toISOString());

export function createGrantProCommand(): Command {
  return new Command('grant-pro')
    .description('grant Pro without a purchase; a past date ends an earlier grant')
    .argument('<email>', 'the address of the account', createArgumentParser(emailSchema))
    .requiredOption(
      '--until <date>',
      'an ISO date (00:00 UTC) or timestamp',
      createArgumentParser(expirySchema),
    )
    .action(async (email: string, { until }: { until: string }) => {
      await runWithDatabase(database => grantPro(database, email, until));
      console.log(`${email} has a Pro grant until ${until}`);
    });
}
