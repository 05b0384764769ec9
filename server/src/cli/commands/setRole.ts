import { Command } from 'commander';
import { emailSchema, roleSchema, type Role } from '../../modules/users/users.schemas.js';
import { setUserRole } from '../../modules/users/users.service.js';
import { createArgumentParser, runWithDatabase } from '../commandSupport.js';

export function createSetRoleCommand(): Command {
  return new Command('set-role')
    .description('set the role of an account, which is created if it does not exist')
    .argument('<email>', 'the address of the account', createArgumentParser(emailSchema))
    .argument('<role>', roleSchema.options.join(' or '), createArgumentParser(roleSchema))
    .action(async (email: string, role: Role) => {
      await runWithDatabase(database => setUserRole(database, email, role));
      console.log(`${email} has the role ${role}`);
    });
}
