import { Refusal, type EndpointName, type endpoints, type RefusalCode } from '@wlc/domain';
import { revokeTokens } from './client.ts';
import { requestOnce, type Arguments, type Reply } from './request.ts';

export type ChangeName = {
  [Name in EndpointName]: (typeof endpoints)[Name]['method'] extends 'get' ? never : Name;
}[EndpointName];

/** For a change that the server refuses when it arrives a second time. */
export interface Recovery<Name extends EndpointName> {
  /** The refusal that a repeat meets. */
  code: RefusalCode;
  /**
   * For a change whose repeat is refused just as a mistake is. Tries with the same `key` share a
   * `requestId`, and there is a recovery only if the server says that it has carried that out.
   */
  key?(attempt: Arguments<Name>): unknown;
  /**
   * Finds out whether the request `sent` was carried out and, if so, brings about what is `wanted`
   * now. Throws a refusal if it was not.
   */
  recover(attempt: {
    sent: Arguments<Name>;
    wanted: Arguments<Name>;
    userId: string;
  }): Promise<Reply<Name>>;
}

/** `repeat` is safe to send again. `leave` is not sent again here: its caller has its own retry. */
export type LostReplyRule<Name extends EndpointName> = 'repeat' | 'leave' | Recovery<Name>;

const ALREADY_GONE = { code: 'not_found', recover: async () => undefined } as const;

/** A deleted account is refused just as an ended sign-in or a changed password is, so this asks. */
function accountAlreadyGone(
  code: RefusalCode,
): Recovery<'deleteAccount' | 'deleteSuspendedAccount'> {
  return {
    code,
    async recover({ userId }) {
      if (!(await requestOnce('getDeletion', { params: { id: userId } })).deleted) {
        throw new Refusal(code);
      }
    },
  };
}

/** Signs in with the password that was sent, and sets the one that is wanted if that differs. */
async function signInAndCorrect(
  { sent, wanted }: Record<'sent' | 'wanted', Arguments<'signUp'>>,
  { mustBeNew = false } = {},
): Promise<Reply<'signIn'>> {
  const { email = '', password = '', requestId } = wanted.body ?? {};
  const currentPassword = sent.body?.password ?? '';
  const signIn = await requestOnce('signIn', { body: { email, password: currentPassword } });
  // An account that has been used since is no longer the business of whoever holds this form.
  if (mustBeNew && signIn.user.displayName !== null) {
    void revokeTokens(signIn);
    throw new Refusal('email_taken');
  }
  if (currentPassword !== password) {
    await requestOnce(
      'changePassword',
      { body: { currentPassword, password, requestId } },
      { accessToken: signIn.accessToken },
    );
  }
  return signIn;
}

/** What each change does when its reply is lost. A new changing route does not compile without one. */
export const ON_LOST_REPLY: { [Name in ChangeName]: LostReplyRule<Name> } = {
  signUp: {
    code: 'email_taken',
    key: ({ body }) => body?.email,
    recover: attempt => signInAndCorrect(attempt, { mustBeNew: true }),
  },
  resetPassword: {
    code: 'invalid_credentials',
    key: ({ body }) => [body?.email, body?.code],
    recover: async attempt => void revokeTokens(await signInAndCorrect(attempt)),
  },
  changePassword: {
    code: 'wrong_password',
    key: ({ body }) => body?.currentPassword,
    recover: ({ sent, wanted: { body } }) =>
      requestOnce('changePassword', {
        body: body && { ...body, currentPassword: sent.body?.password ?? '' },
      }),
  },
  deleteAccount: accountAlreadyGone('unauthorized'),
  deleteSuspendedAccount: accountAlreadyGone('invalid_credentials'),
  deleteChallenge: ALREADY_GONE,
  deletePost: ALREADY_GONE,
  deleteComment: ALREADY_GONE,
  deleteWaterLog: ALREADY_GONE,
  deleteGroup: ALREADY_GONE,

  signIn: 'leave',
  signOut: 'leave',
  refresh: 'leave',
  uploadMedia: 'leave',
  createEntry: 'leave',
  createPost: 'leave',
  createWaterLog: 'leave',

  updateProfile: 'repeat',
  changeEmail: 'repeat',
  createChallenge: 'repeat',
  updateChallenge: 'repeat',
  featureChallenge: 'repeat',
  replaceInviteCode: 'repeat',
  joinByCode: 'repeat',
  joinChallenge: 'repeat',
  leaveChallenge: 'repeat',
  removeParticipant: 'repeat',
  readmitParticipant: 'repeat',
  decide: 'repeat',
  withdrawEntry: 'repeat',
  eraseEntryPhoto: 'repeat',
  askModerator: 'repeat',
  deleteMessage: 'repeat',
  createGroup: 'repeat',
  updateGroup: 'repeat',
  joinGroup: 'repeat',
  leaveGroup: 'repeat',
  updatePost: 'repeat',
  likePost: 'repeat',
  unlikePost: 'repeat',
  createComment: 'repeat',
  createReport: 'repeat',
  resolveReport: 'repeat',
  suspendUser: 'repeat',
  liftSuspension: 'repeat',
  clearName: 'repeat',
  clearAvatar: 'repeat',
  blockUser: 'repeat',
  unblockUser: 'repeat',
  saveHydrationSettings: 'repeat',
  updateHydrationSettings: 'repeat',
};
