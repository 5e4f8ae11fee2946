import type { ReviewItem } from '@wlc/domain';
import { disk } from '../storage/disk.ts';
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

function approve(...ids: string[]) {
  const proofs = ids.map(id => ({
    id,
    member: { displayName: id },
    activity: { name: 'Meal' },
    dayDate: '2027-01-10',
  }));
  decide(proofs as ReviewItem[], { status: 'approved' });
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
    'Di, Meal, Sun 10 Jan: it could no longer be decided.',
  ]);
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
