import fc from 'fast-check';
import { Refusal } from '../refusal.ts';
import { BADGE_CODES } from '../rules/badges.ts';
import { serverFrameSchema } from '../schemas/chat.ts';
import { endpoints } from './index.ts';
import { readReply } from './readReply.ts';

const ACCOUNT = {
  id: 'ana',
  authId: 'auth',
  email: 'ana@example.com',
  displayName: 'Ana',
  avatarUrl: null,
  isModerator: false,
  nameCleared: false,
  goal: null,
  role: 'member',
  points: 0,
  level: 1,
  badges: [],
  createdAt: '2027-01-01T00:00:00.000Z',
  deletionRequestedAt: null,
};
const ENTRY = {
  id: 'entry',
  activityId: 'walk',
  dayDate: '2027-01-02',
  status: 'approved',
  resubmittedLater: false,
  reviewedAt: null,
};
const ME = {
  state: 'active',
  joinedAt: '',
  score: 0,
  pendingPoints: 0,
  rank: 1,
  timeZone: 'UTC',
  dayStarts: [],
  overdueWithCreator: 0,
  marks: [ENTRY],
};
const CHALLENGE = {
  id: 'january',
  title: 'January',
  description: '',
  visibility: 'public',
  month: '2027-01',
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  inviteCode: null,
  creatorId: null,
  creator: null,
  status: 'active',
  activities: [],
  participantCount: 1,
  possiblePoints: 1,
  featured: true,
  me: ME,
};

test('unknown badges and fields are left out, and the known badges keep their order', () => {
  const codes = fc.array(fc.oneof(fc.constantFrom(...BADGE_CODES), fc.string()));
  const badge = (code: string) => ({ code, title: code, earnedAt: '' });
  fc.assert(
    fc.property(codes, sent => {
      const reply = {
        ...ACCOUNT,
        pronouns: 'she',
        badges: sent.map(code => ({ ...badge(code), tier: 2 })),
      };
      expect(readReply(endpoints.getAccount.reply, reply).data).toEqual({
        ...ACCOUNT,
        badges: sent.filter(code => BADGE_CODES.includes(code)).map(badge),
      });
    }),
    { seed: 1 },
  );
});

test('an entry in an unknown state is left out, also inside a reply that has two forms', () => {
  const marks = [{ ...ENTRY, status: 'withdrawn' }, ENTRY];
  const reply = { ...CHALLENGE, me: { ...ME, marks } };
  expect(readReply(endpoints.createChallenge.reply, reply).data).toEqual(CHALLENGE);
});

test('an unknown role or state reads as the one that allows least', () => {
  expect(readReply(endpoints.getAccount.reply, { ...ACCOUNT, role: 'owner' }).data).toEqual(
    ACCOUNT,
  );
  const reply = { ...CHALLENGE, status: 'draft', me: { ...ME, state: 'hosting' } };
  expect(readReply(endpoints.getChallenge.reply, reply).data).toMatchObject({
    status: 'scheduled',
    me: { state: 'left' },
  });
});

test.each([
  null,
  '<html>',
  { ...ACCOUNT, points: 'many' },
  { ...ACCOUNT, badges: [{ title: 'No code', earnedAt: '' }] },
])('a reply of the wrong shape is unreadable, not trimmed: %#', reply =>
  expect(readReply(endpoints.getAccount.reply, reply).success).toBe(false),
);

test('a refusal with a new code keeps its status and message, over HTTP and on a socket', () => {
  const body = { code: 'toString', message: 'Not today.', fields: { note: 'Too sad.' } };
  expect(Refusal.fromReply(409, body)).toMatchObject({
    ...body,
    code: 'unrecognised',
    status: 409,
  });
  expect(readReply(serverFrameSchema, { type: 'error', ...body }).data).toMatchObject(body);
});
