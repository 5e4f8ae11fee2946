import { z } from 'zod';
import { possibleInviteCodes } from '../rules/inviteCode.ts';

// Room for a whole invitation, with a message around it.
const LONGEST_PASTE = 2000;

export const joinByCodeInput = z.object({
  code: z
    .string('Enter the invite code.')
    .max(LONGEST_PASTE, { error: 'This is too long. Enter only the invite code.', abort: true })
    .superRefine((typed, context) => {
      const [first, second] = possibleInviteCodes(typed);
      if (second !== undefined) {
        context.addIssue(`Both ${first} and ${second} could be the code. Enter only the code.`);
      }
    }),
});
