import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type ParamsOf,
  type Parsed,
} from '@wlc/domain';
import type { Reader } from '../database/database.ts';
import type { DailyKind } from '../rateLimits/dailyLimits.ts';
import type { Caller } from '../requests/caller.ts';
import { hasJoined } from '../services/challenges/repeatedJoins.ts';

export interface Cost<Body = never, Params = never> {
  /** The daily limit that the route counts against, which also says if it may use the reserve. */
  daily?: DailyKind;
  amount?: (body: Body) => number;
  /** For a create without an id: whether it has been done already, so that no limit applies. */
  isRepeat?: (db: Reader, caller: Caller, sent: { body: Body; params: Params }) => Promise<boolean>;
  /** Refused when the disk is down to its reserve, though there is no account to count for. */
  needsRoom?: true;
  /** In place of the usual: `writes` for a change, and none for a read. */
  queue?: 'passwords' | 'uploads' | 'exports' | 'none';
}

type Endpoints = typeof endpoints;
type Change = {
  [Name in EndpointName]: Endpoints[Name]['method'] extends 'get' ? never : Name;
}[EndpointName];
type Costs = {
  [Name in EndpointName]: Cost<Parsed<Endpoints[Name], 'body'>, ParamsOf<Endpoints[Name]>>;
};

/** Deletes, or overwrites what is there. */
const STORES_NO_MORE = {};

/** Every route that changes something must say what it costs. */
const COSTS: Pick<Costs, Change> & Partial<Costs> = {
  signUp: { queue: 'passwords', needsRoom: true },
  // `beginSignIn` bounds the sign-ins that an account keeps.
  signIn: { queue: 'passwords' },
  refresh: { queue: 'none' },
  signOut: STORES_NO_MORE,
  resetPassword: { queue: 'passwords' },
  changePassword: { queue: 'passwords' },
  changeEmail: { queue: 'passwords' },
  updateProfile: { daily: 'edits' },
  deleteAccount: { queue: 'passwords' },
  deleteSuspendedAccount: { queue: 'passwords' },

  createChallenge: { daily: 'publications' },
  updateChallenge: { daily: 'edits' },
  deleteChallenge: STORES_NO_MORE,
  featureChallenge: STORES_NO_MORE,
  replaceInviteCode: STORES_NO_MORE,
  joinByCode: { daily: 'joins', isRepeat: (db, caller, { body }) => hasJoined(db, caller, body) },
  joinChallenge: {
    daily: 'joins',
    isRepeat: (db, caller, { params }) => hasJoined(db, caller, params),
  },
  leaveChallenge: STORES_NO_MORE,
  removeParticipant: STORES_NO_MORE,
  readmitParticipant: STORES_NO_MORE,
  askModerator: STORES_NO_MORE,
  getResultsCsv: { queue: 'exports' },

  createEntry: { daily: 'entries' },
  withdrawEntry: { daily: 'withdrawals' },
  eraseEntryPhoto: STORES_NO_MORE,
  decide: { daily: 'decisions', amount: body => body.decisions.length },
  // The route counts its own bytes.
  uploadMedia: { queue: 'uploads' },

  createGroup: { daily: 'publications' },
  updateGroup: { daily: 'edits' },
  deleteGroup: STORES_NO_MORE,
  joinGroup: { daily: 'joins' },
  leaveGroup: STORES_NO_MORE,
  createPost: { daily: 'posts' },
  updatePost: { daily: 'edits' },
  deletePost: STORES_NO_MORE,
  likePost: { daily: 'likes' },
  unlikePost: STORES_NO_MORE,
  createComment: { daily: 'comments' },
  deleteComment: STORES_NO_MORE,
  deleteMessage: STORES_NO_MORE,

  saveHydrationSettings: STORES_NO_MORE,
  updateHydrationSettings: STORES_NO_MORE,
  createWaterLog: { daily: 'cups' },
  deleteWaterLog: STORES_NO_MORE,

  // `createReport` counts a day's reports in the database.
  createReport: {},
  resolveReport: STORES_NO_MORE,
  suspendUser: STORES_NO_MORE,
  liftSuspension: STORES_NO_MORE,
  clearName: STORES_NO_MORE,
  clearAvatar: STORES_NO_MORE,
  blockUser: { daily: 'blocks' },
  unblockUser: STORES_NO_MORE,
};

export function costOf(endpoint: Endpoint): Cost {
  const name = (Object.keys(COSTS) as EndpointName[]).find(key => endpoints[key] === endpoint);
  return (name && COSTS[name]) ?? {};
}
