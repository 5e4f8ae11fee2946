import type { ReviewItem } from '@wlc/domain';
import { disk, userKey } from '../storage/disk.ts';
import { useAuth } from '../store/auth.ts';
import { setConnectionStatus } from '../store/connection.ts';
import { useDecisions } from '../store/decisions.ts';
import { useOverlays } from '../store/overlays.ts';
import { ACCOUNT, answerWith, SIGNED_IN } from '../testing/fakeServer.ts';
import {
  decide,
  forgetDecisions,
  releaseDecisions,
  restoreDecisions,
  undoDecisions,
} from './heldDecisions.ts';

const state = useDecisions.getState;
const pass = jest.advanceTimersByTimeAsync;

function entries(ids: string[], status = 'pending') {
  return ids.map(id => ({
    id,
    status,
    member: { displayName: id },
    activity: { name: 'Meal' },
    dayDate: '2027-01-10',
  })) as ReviewItem[];
}

function approve(...ids: string[]) {
  decide(entries(ids), { status: 'approved' });
}

/** Lists the decisions of each request, and applies them all. */
function serverRecording() {
  const requests: { entryId: string }[][] = [];
  answerWith(({ data }) => {
    requests.push(data.decisions);
    return [
      200,
      { results: data.decisions.map(({ entryId }) => ({ entryId, outcome: 'applied' })) },
    ];
  });
  return requests;
}

/** Lists the entry ids of each request. */
function serverDeciding(results: Record<string, object> = {}) {
  const requests: string[][] = [];
  answerWith(({ data }) => {
    const ids = data.decisions.map(({ entryId }) => entryId);
    requests.push(ids);
    return [
      200,
      { results: ids.map(entryId => ({ entryId, outcome: 'applied', ...results[entryId] })) },
    ];
  });
  return requests;
}

async function restart() {
  jest.clearAllTimers();
  forgetDecisions();
  await restoreDecisions(ACCOUNT.id);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await disk.clear();
  useAuth.setState({ signIn: SIGNED_IN });
  setConnectionStatus('online');
  await restart();
});

test('a batch is sent after five seconds, and Undo takes back only the latest', async () => {
  const requests = serverDeciding();
  approve('a');
  approve('b', 'c');
  await undoDecisions();
  await pass(4999);
  expect([requests, [...state().decidedIds]]).toEqual([[], ['a']]);
  await pass(1);
  await undoDecisions();
  expect([requests, [...state().decidedIds]]).toEqual([[['a']], ['a']]);
});

test('leaving sends at once, in requests of 100, and not again later', async () => {
  const requests = serverDeciding();
  approve(...Array.from({ length: 130 }, (_, index) => String(index)));
  releaseDecisions();
  await pass(0);
  expect(requests.map(ids => ids.length)).toEqual([100, 30]);
  await pass(5000);
  await restart();
  await pass(5000);
  expect(requests).toHaveLength(2);
});

test('a held batch outlasts a restart, and an undone one does not', async () => {
  const requests = serverDeciding();
  approve('a');
  approve('b');
  await undoDecisions();
  await restart();
  expect([...state().decidedIds]).toEqual(['a']);
  await pass(5000);
  expect(requests).toEqual([['a']]);
});

test('a batch that gets no answer stays queued, and is sent later', async () => {
  answerWith(() => undefined);
  approve('a');
  await pass(5000);
  expect(state()).toMatchObject({ delay: 'No connection.', due: [{}], lost: [] });
  const requests = serverDeciding();
  await pass(1000);
  expect([requests, state().due, state().delay]).toEqual([[['a']], [], null]);
});

test('a batch that is refused goes back to the queue', async () => {
  answerWith(() => [403, { code: 'suspended', message: 'You are suspended.' }]);
  approve('Bo');
  await pass(5000);
  expect([state().decidedIds.size, state().lost]).toEqual([
    0,
    ['Bo, Meal, Sun 10 Jan: You are suspended.'],
  ]);
});

test('each decision that lost is named, and one of mine that had already arrived is not', async () => {
  serverDeciding({
    Bo: { outcome: 'already_reviewed', status: 'rejected', reviewerId: 'other' },
    Cy: { outcome: 'already_reviewed', status: 'approved', reviewerId: ACCOUNT.id },
    Di: { outcome: 'not_found' },
  });
  approve('Al', 'Bo', 'Cy', 'Di');
  await pass(5000);
  expect(state().lost).toEqual([
    'Bo, Meal, Sun 10 Jan: already rejected by another reviewer.',
    'Di, Meal, Sun 10 Jan: withdrawn, or no longer yours to review.',
  ]);
});

test.each([
  [{ outcome: 'results_final' }, 'the results are final.'],
  [{ outcome: 'slot_taken' }, 'another entry has taken its place.'],
  [{ outcome: 'too_many_decisions' }, 'it has been decided too often to be approved again.'],
  [
    { outcome: 'already_reviewed', status: 'approved', reviewerId: 'other' },
    'already approved by another reviewer.',
  ],
  [{ outcome: 'already_reviewed', status: 'approved', reviewerId: ACCOUNT.id }, null],
])('a second look that meets %j', async (result, why) => {
  serverDeciding({ Bo: result });
  decide(entries(['Bo'], 'rejected'), { status: 'approved' });
  await pass(5000);
  expect(state().lost).toEqual(why ? [`Bo, Meal, Sun 10 Jan: ${why}`] : []);
});

test('a second look keeps the status that was seen through a restart', async () => {
  const requests = serverRecording();
  decide(entries(['a'], 'approved'), { status: 'rejected', reason: 'Cake' });
  await restart();
  await pass(5000);
  expect(requests).toEqual([
    [{ entryId: 'a', from: 'approved', status: 'rejected', reason: 'Cake' }],
  ]);
});

test('undoing a second look does not put its entry back in the queue', async () => {
  serverDeciding();
  approve('a');
  await pass(5000);
  decide(entries(['a'], 'approved'), { status: 'rejected', reason: 'Cake' });
  await undoDecisions();
  expect([...state().decidedIds]).toEqual(['a']);
});

test('a batch that 0.1.0 held is sent', async () => {
  const requests = serverRecording();
  const decision = { entryId: 'a', status: 'rejected', reason: '' };
  const value = { id: 'old', sendAt: 0, decisions: [{ ...decision, label: 'Ana' }] };
  await disk.setItem(userKey(ACCOUNT.id, 'decisions/old'), JSON.stringify({ version: 1, value }));
  await restart();
  await pass(5000);
  expect([requests, [...state().decidedIds]]).toEqual([[[{ ...decision, reason: null }]], ['a']]);
});

test('late entries that lose are told once for each cause', async () => {
  const taken = { outcome: 'already_reviewed', status: 'rejected', reviewerId: 'other' };
  serverDeciding({ a: taken, b: taken, c: { outcome: 'not_found' } });
  decide(entries(['a', 'b', 'c', 'd']), { status: 'approved' }, { lateEntriesOf: 'Ana' });
  await pass(5000);
  expect(state().lost).toEqual([
    'Ana, 2 late entries: already rejected by another reviewer.',
    'Ana, 1 late entry: withdrawn, or no longer yours to review.',
  ]);
});

test('with a long reason, each request stays small enough to outlive its page', async () => {
  const requests = serverRecording();
  const ids = Array.from({ length: 130 }, (_, index) => String(index).padStart(36, '0'));
  decide(entries(ids), { status: 'rejected', reason: '늦'.repeat(280) });
  await pass(5000);
  expect(requests.flat().map(({ entryId }) => entryId)).toEqual(ids);
  const sizes = requests.map(decisions => Buffer.byteLength(JSON.stringify({ decisions })));
  expect(Math.max(...sizes)).toBeLessThan(64 * 1024);
});

test.each([
  ['an unknown outcome', { results: [{ entryId: 'Bo', outcome: 'from_the_future' }] }],
  ['an unreadable reply', { results: 'in a new form' }],
])('after %s, a decision is said neither to have counted nor to have lost', async (_, reply) => {
  answerWith(() => [200, reply]);
  approve('Bo');
  await pass(5000);
  expect([state().lost, state().due, state().decidedIds.size]).toEqual([[], [], 0]);
  expect(useOverlays.getState().toast?.message).toMatch('cannot tell what became of 1 decision');
});

test('a batch waits for the next sign-in after a 401 with an unknown code', async () => {
  answerWith(() => [401, { code: 'from_the_future', message: 'Sign in again.' }]);
  approve('a');
  await pass(5000);
  useAuth.setState({ signIn: SIGNED_IN });
  const requests = serverDeciding();
  await restart();
  await pass(5000);
  expect(requests).toEqual([['a']]);
});

test.each([
  ['offline', 'No connection'],
  ['outdated', 'too old'],
] as const)('nothing is decided while %s', (status, message) => {
  setConnectionStatus(status);
  expect(() => approve('a')).toThrow(message);
  expect(state().held).toEqual([]);
});
