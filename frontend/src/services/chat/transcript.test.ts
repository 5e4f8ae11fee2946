import type { Message } from '@wlc/domain';
import fc from 'fast-check';
import { useAuth } from '../../store/auth.ts';
import { answerWith, SIGNED_IN } from '../../testing/fakeServer.ts';
import { queryClient } from '../cache/queryClient.ts';
import { Transcript } from './transcript.ts';

/** Newest first, as the server lists them. */
let chat: (Message & { changedAt: number })[];

function write(count: number) {
  for (let left = count; left > 0; left -= 1) {
    const seq = chat.length + 1;
    chat.unshift({
      id: `m${seq}`,
      challengeId: 'c',
      seq,
      senderId: null,
      sender: null,
      text: `Text ${seq}`,
      imageKey: null,
      createdAt: '',
      deleted: false,
      changedAt: Date.now(),
    });
  }
}

function erase(index: number) {
  chat[index] = { ...chat[index]!, deleted: true, text: 'Message deleted', changedAt: Date.now() };
}

const lines = (messages: Message[] = []) => messages.map(({ seq, text }) => `${seq} ${text}`);

function reset() {
  chat = [];
  queryClient.clear();
}

beforeEach(() => {
  jest.useFakeTimers();
  reset();
  useAuth.setState({ signIn: SIGNED_IN });
  answerWith(({ params: { since = 0, cursor = Infinity, limit = 30 } = {} }) => {
    const found = chat.filter(
      ({ seq, changedAt }) => seq < Number(cursor) && changedAt >= new Date(since).getTime(),
    );
    const items = found.slice(0, limit);
    return [200, { items, nextCursor: found.length > limit ? String(items.at(-1)!.seq) : null }];
  });
});

test('after any absences, it holds the newest messages with no gap, each once, deletions included', async () => {
  const absence = fc.record({
    written: fc.nat(130),
    erased: fc.array(fc.nat(200), { maxLength: 3 }),
    scrollsBack: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(absence, { minLength: 1, maxLength: 5 }), async absences => {
      reset();
      const transcript = new Transcript('c');
      for (const { written, erased, scrollsBack } of absences) {
        write(written);
        erased.filter(index => index < chat.length).forEach(erase);
        jest.advanceTimersByTime(10 * 60_000);
        await transcript.catchUp();
        await (scrollsBack && transcript.loadOlder());
        expect(lines(transcript.messages)).toEqual(
          lines(chat.slice(0, Math.max(30, transcript.messages!.length))),
        );
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a deletion holds when an older copy of the message arrives after it', () => {
  write(1);
  const transcript = new Transcript('c');
  transcript.markDeleted('m1');
  transcript.add([...chat, ...chat]);
  expect(lines(transcript.messages)).toEqual(['1 Message deleted']);
});

test('the newest 60 are there offline, until the reader is shut out', () => {
  write(70);
  new Transcript('c').add(chat);
  const reopened = new Transcript('c');
  expect(lines(reopened.messages)).toEqual(lines(chat.slice(0, 60)));
  reopened.forget();
  expect(new Transcript('c').messages).toBeUndefined();
});
