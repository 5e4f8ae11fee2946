import type { Message } from '@wlc/domain';
import fc from 'fast-check';
import { disk } from '../../storage/disk.ts';
import { useAuth } from '../../store/auth.ts';
import { answerWith, SIGNED_IN } from '../../testing/fakeServer.ts';
import { cacheFolder, restoreCache } from '../cache/persistence.ts';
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

function writeAs(senderId: string) {
  write(1);
  const sender = { id: senderId, displayName: senderId, avatarUrl: null, isModerator: false };
  Object.assign(chat[0]!, { senderId, sender });
}

test("a deleted account's messages lose their words and sender, offline and in late copies too", () => {
  ['bo', 'cy', 'bo'].forEach(writeAs);
  const transcript = new Transcript('c');
  transcript.add(chat.slice(0, 2));
  transcript.markSenderDeleted('bo');
  transcript.add(chat);
  const { messages } = new Transcript('c');
  expect(lines(messages)).toEqual(['3 Message deleted', '2 Text 2', '1 Message deleted']);
  expect(messages!.map(({ sender }) => sender?.id)).toEqual([undefined, 'cy', undefined]);
});

test('a block drops their messages and a reply asked for before it; unblocking fetches them again', async () => {
  ['bo', 'cy'].forEach(writeAs);
  const transcript = new Transcript('c');
  await transcript.catchUp();
  const underWay = transcript.catchUp();
  transcript.startOver('bo');
  await underWay;
  expect(lines(transcript.messages)).toEqual(['2 Text 2']);

  jest.advanceTimersByTime(10 * 60_000);
  transcript.startOver();
  await transcript.catchUp();
  expect(lines(transcript.messages)).toEqual(['2 Text 2', '1 Text 1']);
});

test('empty pages are passed over until one has a message', async () => {
  write(1);
  answerWith(({ params: { cursor = '0' } = {} }) => [
    200,
    cursor === '2'
      ? { items: chat, nextCursor: null }
      : { items: [], nextCursor: `${+cursor + 1}` },
  ]);
  const transcript = new Transcript('c');
  await transcript.catchUp();
  expect(lines(transcript.messages)).toEqual(['1 Text 1']);
});

test('a transcript stored before senders were marked as moderators still opens', async () => {
  write(1);
  const sender = { id: 'bo', displayName: 'Bo', avatarUrl: null };
  const value = {
    queryKey: ['listMessages', { params: { id: 'c' } }],
    updatedAt: 1,
    data: { items: [{ ...chat[0], senderId: 'bo', sender }], nextCursor: null },
  };
  await disk.setItem(`${cacheFolder('ana')}chat`, JSON.stringify({ version: 1, value }));
  await restoreCache('ana');
  expect(new Transcript('c').messages).toMatchObject([
    { text: 'Text 1', sender: { ...sender, isModerator: false } },
  ]);
});
