import { existsSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { dataFolderAt } from '../config/dataFolder.ts';
import { OperatorError, readSettings } from '../config/settings.ts';
import { openContext, type Context } from '../context/context.ts';
import { backUp, restore } from '../services/operations/backup.ts';
import { findProblems } from '../services/operations/check.ts';
import { giveRole, printModerators, printResetCode } from './accounts.ts';
import { exitOnFailure, serve } from './serve.ts';

const WLC = process.env.npm_lifecycle_event === 'start' ? 'npm run wlc --' : 'wlc';

async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings(process.env));
  await work(context).finally(() => context.close());
}

/** Only `serve` makes a new database: for the rest, a missing one means a wrong DATA_DIR. */
function withExistingData(work: (context: Context) => Promise<void>): Promise<void> {
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (databaseUrl === null && !existsSync(dataFolderAt(dataDir).database)) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR to the server's data folder.`,
    );
  }
  return withContext(work);
}

async function check(context: Context): Promise<void> {
  const problems = await findProblems(context);
  if (problems.length > 0) {
    throw new OperatorError(
      `${problems.join('\n')}\nUndo any change made by hand, or restore from a backup that passes this check.`,
    );
  }
  console.log('Scores, counts, standings and photos are all in order.');
}

async function printBackup(context: Context, folder: string): Promise<void> {
  const { photos, copied, missing } = await backUp(context, path.resolve(folder));
  console.log(
    `Backed up the database and ${photos - missing.length} photos, ${copied} of them new.`,
  );
  if (missing.length > 0) {
    throw new OperatorError(
      `${missing.length} photos are missing from the data folder. Run "wlc check" to list them.`,
    );
  }
}

const program = new Command('wlc').description('Run a Weight Loss Community server');
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() =>
    withContext(context =>
      serve(
        context,
        `To appoint a moderator, copy the account id from their Profile tab and run:\n  ${WLC} moderator add ACCOUNT_ID`,
      ),
    ),
  );

const moderator = program.command('moderator').description('appoint and list moderators');
moderator
  .command('add <account-id>')
  .action((id: string) => withExistingData(context => giveRole(context, id, 'moderator')));
moderator
  .command('remove <account-id>')
  .action((id: string) => withExistingData(context => giveRole(context, id, 'member')));
moderator.command('list').action(() => withExistingData(printModerators));

program
  .command('reset-code <email>')
  .description('issue a one-time password reset code')
  .action((email: string) => withExistingData(context => printResetCode(context, email)));
program
  .command('backup <dir>')
  .description('bring a backup folder up to date')
  .action((folder: string) => withExistingData(context => printBackup(context, folder)));
program
  .command('restore <dir>')
  .description('fill an empty DATA_DIR from a backup, and check it')
  .action(async (folder: string) => {
    await restore(readSettings(process.env), path.resolve(folder));
    await withExistingData(check);
  });
program
  .command('check')
  .description('recount scores, counts and standings, and look for missing photos')
  .action(() => withExistingData(check));

program.parseAsync().catch(exitOnFailure);
