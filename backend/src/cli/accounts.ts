import { emailField, type Role } from '@wlc/domain';
import { OperatorError } from '../config/settings.ts';
import type { Context } from '../context/context.ts';
import { listModerators, setRole } from '../services/accounts/moderators.ts';
import { issueResetCode } from '../services/accounts/passwordChanges.ts';

export async function giveRole(context: Context, accountId: string, role: Role): Promise<void> {
  if (!(await setRole(context, accountId.trim().toLowerCase(), role))) {
    throw new OperatorError(
      'No account has that id. Copy it from "Account id" on their Profile tab.',
    );
  }
  console.log(`That account is now a ${role}.`);
}

export async function printModerators(context: Context): Promise<void> {
  for (const { id, email, displayName } of await listModerators(context)) {
    console.log([id, email, displayName].join('\t'));
  }
}

export async function printResetCode(context: Context, typed: string): Promise<void> {
  const code = await issueResetCode(context, emailField.safeParse(typed).data ?? typed);
  if (code === null) {
    throw new OperatorError('No account has that e-mail address. Check its spelling.');
  }
  console.log(code);
  console.error('It works once, for 24 hours. Mail it to that address and no other.');
}
