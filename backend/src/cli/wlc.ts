import path from 'node:path';
import { emailField, type Role } from '@wlc/domain';
import { Command } from 'commander';
import { OperatorError, readSettings } from '../config/settings.ts';
import { startServer } from '../server.ts';
import { listModerators, setRole } from '../services/accounts/moderators.ts';
import { issueResetCode } from '../services/accounts/passwordChanges.ts';
import { openContext, type Context } from '../services/context.ts';

// From backend/dist/, where the bundle runs.
const WEB_BUILD_FOLDER = path.join(__dirname, '../../frontend/dist');

async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings(process.env));
  await work(context).finally(() => context.close());
}

async function serve(context: Context): Promise<void> {
  const server = await startServer(context, WEB_BUILD_FOLDER);
  console.log(`Weight Loss Community is at ${server.url}/app/`);
  console.log('To appoint a moderator, copy the account id from their Profile tab and run:');
  console.log('  npm run wlc -- moderator add ACCOUNT_ID');
  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await server.stop();
}

function giveRole(role: Role): (accountId: string) => Promise<void> {
  return accountId =>
    withContext(async context => {
      if (!(await setRole(context, accountId.trim().toLowerCase(), role))) {
        throw new OperatorError('No account has that id. It is shown on the Profile tab.');
      }
      console.log(`That account is now a ${role}.`);
    });
}

async function printModerators(context: Context): Promise<void> {
  for (const { id, email, displayName } of await listModerators(context)) {
    console.log([id, email, displayName].join('\t'));
  }
}

async function printResetCode(context: Context, typed: string): Promise<void> {
  const code = await issueResetCode(context, emailField.safeParse(typed).data ?? typed);
  if (code === null) {
    throw new OperatorError('No account has that e-mail address. Check its spelling.');
  }
  console.log(code);
  console.error('It works once, for 24 hours. Mail it to that address and no other.');
}

const program = new Command('wlc').description('Run a Weight Loss Community server');
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => withContext(serve));
const moderator = program.command('moderator').description('appoint and list moderators');
moderator.command('add <account-id>').action(giveRole('moderator'));
moderator.command('remove <account-id>').action(giveRole('member'));
moderator.command('list').action(() => withContext(printModerators));
program
  .command('reset-code <email>')
  .description('issue a one-time password reset code')
  .action((email: string) => withContext(context => printResetCode(context, email)));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
