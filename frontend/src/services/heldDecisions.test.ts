import { useAuth } from '../store/auth.ts';
import { setConnectionStatus } from '../store/connection.ts';
import { useOverlays } from '../store/overlays.ts';
import { answerWith, SIGNED_IN } from '../testing/fakeServer.ts';
import { holdDecisions } from './heldDecisions.ts';

const approvals = (...ids: string[]) =>
  ids.map(entryId => ({ entryId, status: 'approved' as const }));
const pass = jest.advanceTimersByTimeAsync;

/** Lists the entry ids of each request. */
function serverDeciding(outcomeOf = (_entryId: string) => 'applied') {
  const requests: string[][] = [];
  answerWith(({ data }) => {
    const ids = data.decisions.map(({ entryId }) => entryId);
    requests.push(ids);
    return [200, { results: ids.map(entryId => ({ entryId, outcome: outcomeOf(entryId) })) }];
  });
  return requests;
}

let state: ReturnType<typeof holdDecisions>['getState'];

beforeEach(() => {
  jest.useFakeTimers();
  useAuth.setState({ signIn: SIGNED_IN });
  useOverlays.setState({ toast: null });
  setConnectionStatus('online');
  state = holdDecisions().getState;
});

test('a batch is sent after five seconds, and Undo takes back only the latest', async () => {
  const requests = serverDeciding();
  state().decide(approvals('a'));
  state().decide(approvals('b', 'c'));
  state().undo();
  await pass(4999);
  expect([requests, [...state().decidedIds]]).toEqual([[], ['a']]);
  await pass(1);
  state().undo();
  expect([requests, [...state().decidedIds]]).toEqual([[['a']], ['a']]);
});

test('leaving sends at once, in requests of 100, and not again later', async () => {
  const requests = serverDeciding();
  state().decide(approvals(...Array.from({ length: 130 }, (_, index) => String(index))));
  state().sendAll();
  await pass(0);
  expect(requests.map(ids => ids.length)).toEqual([100, 30]);
  await pass(5000);
  expect(requests).toHaveLength(2);
});

test('a batch that is refused goes back to the queue', async () => {
  answerWith(() => [403, { code: 'suspended', message: 'You are suspended.' }]);
  state().decide(approvals('a', 'b'));
  await pass(5000);
  expect(state().decidedIds.size).toBe(0);
  expect(useOverlays.getState().toast?.message).toMatch(/You are suspended.*2 proofs went back/);
});

test('an outcome that the app does not know counts as not applied', async () => {
  serverDeciding(id => ({ a: 'applied', b: 'already_reviewed' })[id] ?? 'results_final');
  state().decide(approvals('a', 'b', 'c'));
  await pass(5000);
  expect(useOverlays.getState().toast?.message).toMatch(/^2 proofs/);
});

test.each([
  ['offline', 'No connection'],
  ['outdated', 'too old'],
] as const)('nothing is decided while %s', (status, message) => {
  setConnectionStatus(status);
  expect(() => state().decide(approvals('a'))).toThrow(message);
  expect(state().held).toEqual([]);
});
