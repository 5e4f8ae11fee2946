import { once } from 'node:events';
import http from 'node:http';
import {
  endpoints,
  fillPath,
  HEADERS,
  MAX_FRAME_BYTES,
  MAX_JSON_BYTES,
  messageInput,
  type Endpoint,
} from '@wlc/domain';
import { createChallenge, entryFor, JANUARY, join } from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import { COSTLY_TEXTS, textFieldsOf, type TextField } from '../testing/costlyText.ts';
import { PASSWORD, stopAndCheck, TestServer } from '../testing/testServer.ts';
import { measureTextWork, type TextWork } from '../testing/textWork.ts';

// Node takes 16 KB of headers with the address, in which a byte is escaped as three.
const ROOM_IN_BYTES = { body: MAX_JSON_BYTES, query: 5000, frame: MAX_FRAME_BYTES };
const UNDECLARED_LIMIT = 128;
const UNITS_PER_CHARACTER = 6;
// A password is always normalised exactly, and its length alone bounds the cost.
const longestPileFor = (name: string) => (/password/i.test(name) ? 128 * UNITS_PER_CHARACTER : 64);
const MOST_CHARACTERS_READ = 1_000_000;

const server = new TestServer();
beforeAll(() => server.start({ now: '2026-12-20T12:00:00Z' }));
afterAll(() => stopAndCheck(server));

let addresses = 0;

/** A moderator with one of everything, so that a request gets as far into its service as it can. */
async function setScene() {
  server.travelTo('2026-12-20T12:00:00Z');
  const [caller, other] = [await server.moderator(), await server.member()];
  const challenge = await createChallenge(caller);
  const scheduled = await createChallenge(caller, { startDate: '2027-01-10' });
  server.travelTo('2027-01-01T12:00:00Z');
  await join(caller, challenge);
  const group = await caller.ok('POST /groups', { name: 'Running' });
  await caller.ok(`POST /groups/${group.id}/join`);
  const post = await caller.ok(`POST /groups/${group.id}/posts`, {
    title: 'Hello',
    description: 'All',
  });
  const ids: Record<string, string> = {
    challenges: scheduled.id,
    groups: group.id,
    posts: post.id,
    users: other.id,
  };
  const samples = {
    ...(await entryFor(caller, challenge, 'Weigh-in')),
    email: caller.email,
    password: PASSWORD,
    currentPassword: PASSWORD,
    entryId: post.id,
    targetId: post.id,
    startDate: '2027-01-10',
    endDate: JANUARY.endDate,
    dayDate: '2027-01-01',
    loggedAt: '2027-01-01T12:00:00Z',
    startTime: '08:00',
    endTime: '22:00',
  };
  return { caller, challenge, ids, samples };
}

const totalLength = (texts: string[]) => texts.reduce((sum, text) => sum + text.length, 0);

/** An oversized text may meet its format's pattern, or be counted, and nothing more. */
function faultsOfOversized({ rewritten, searched }: TextWork, text: string) {
  const uses = (texts: string[]) =>
    texts.filter(other => other.length >= text.length / 2 && other.startsWith(text.slice(0, 2)));
  return [
    uses(rewritten).length > 0 && 'rewritten before its size was checked',
    uses(searched).length > 2 && `searched ${uses(searched).length} times`,
  ];
}

/** Sends each costly text at the field's limit, at the most that is normalised, and oversized. */
async function faultsOf(field: TextField, room: number, send: (input: unknown) => Promise<string>) {
  const limit = field.maxLength ?? UNDECLARED_LIMIT;
  // Each of these characters takes up to three bytes.
  const mostThatFits = (copies: number) => Math.floor((room - 400 - 100 * copies) / 3 / copies);
  const sizes = [
    { length: limit, copies: field.copies },
    { length: limit * UNITS_PER_CHARACTER, copies: field.copies },
    { length: Infinity, copies: 1 },
  ];
  const faults: string[] = [];
  for (const size of sizes) {
    const length = Math.min(size.length, mostThatFits(size.copies));
    const isOversized = size.length === Infinity && length > limit * UNITS_PER_CHARACTER;
    // Only free text has work to do on what fits, so the other fields get one kind of it.
    const kinds = field.maxLength || /code|email|password/i.test(field.name) ? undefined : 1;
    for (const { kind, make } of COSTLY_TEXTS.slice(0, kinds)) {
      const input = field.inputWith(index => make(length, index), size.copies);
      const work = await measureTextWork(() => send(input));
      const read = totalLength([...work.rewritten, ...work.searched]);
      const found = [
        /internal|too_large|malformed|unauthorized/.test(work.result) && `answered ${work.result}`,
        work.longestPile > longestPileFor(field.name) && `sorted ${work.longestPile} marks`,
        read > MOST_CHARACTERS_READ && `read ${read} characters`,
        ...(isOversized ? faultsOfOversized(work, make(length)) : []),
      ];
      faults.push(
        ...found.flatMap(fault => (fault ? `${field.name}, ${length} ${kind}: ${fault}` : [])),
      );
    }
  }
  return faults;
}

const inputs = Object.values<Endpoint>(endpoints).flatMap(endpoint =>
  (['body', 'query'] as const)
    .filter(part => endpoint[part])
    .map(part => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, part, endpoint] as const),
);

test.each(inputs)(
  '%s does little work on any text in its %s',
  async (_, part, endpoint) => {
    const { caller, ids, samples } = await setScene();
    const { fields, plainInput } = textFieldsOf(endpoint[part]!, samples);
    // If this fails for a new route, add what it needs to `samples`.
    expect(endpoint[part]!.safeParse(plainInput).error).toBeUndefined();
    const path = fillPath(endpoint.path, () => ids[endpoint.path.split('/')[1]!] ?? caller.id);

    async function send(input: unknown) {
      const query =
        part === 'query' ? `?${new URLSearchParams(input as Record<string, string>)}` : '';
      addresses += 1;
      const reply = await fetch(server.url + path + query, {
        method: endpoint.method.toUpperCase(),
        body: part === 'body' ? JSON.stringify(input) : undefined,
        headers: {
          Authorization: `Bearer ${caller.accessToken}`,
          'X-Forwarded-For': `10.0.${addresses >> 8}.${addresses & 255}`,
        },
      });
      const body = await reply.text();
      // A made-up refresh token is rightly unknown.
      return reply.ok || (endpoint.open && reply.status === 401) ? 'done' : JSON.parse(body).code;
    }

    const faults = [];
    for (const field of fields) {
      faults.push(...(await faultsOf(field, ROOM_IN_BYTES[part], send)));
    }
    expect([fields.length > 0, faults]).toEqual([true, []]);
  },
  60_000,
);

test('the chat does little work on any text in a frame', async () => {
  const { caller, challenge, samples } = await setScene();
  const { socket } = await openChat(server.url, caller, challenge.id);
  async function send(input: unknown) {
    socket.send(JSON.stringify({ type: 'message.send', text: 'Hello', ...(input as object) }));
    const [frame] = await once(socket, 'message');
    return JSON.parse(String(frame)).code ?? 'done';
  }
  const faults = [];
  for (const field of textFieldsOf(messageInput, samples).fields) {
    faults.push(...(await faultsOf(field, ROOM_IN_BYTES.frame, send)));
  }
  expect(faults).toEqual([]);
});

test('no header is read more than a few times', async () => {
  const { caller, challenge } = await setScene();
  const long = `1${' '.repeat(15_000)}1`;
  const upgrade = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Protocol': 'bearer, unknown',
  };
  for (const [path, plain] of [
    ['/home', { Authorization: `Bearer ${caller.accessToken}` }],
    [`/ws?challengeId=${challenge.id}`, upgrade],
  ] as const) {
    for (const name of [...Object.values(HEADERS), Object.keys(plain).at(-1)!]) {
      const { result, rewritten, searched } = await measureTextWork(async () => {
        const request = http.get(server.url + path, { headers: { ...plain, [name]: long } });
        const [reply] = await once(request, 'response');
        return reply.resume().statusCode;
      });
      const uses = [...rewritten, ...searched].filter(text => text.length >= long.length);
      expect([name, result < 500, uses.length <= 1]).toEqual([name, true, true]);
    }
  }
});

test('a body of over 2,000 values is refused before it is parsed', async () => {
  const { caller } = await setScene();
  const withValues = (count: number) => ({ goal: '",[{\\', other: Array(count - 2).fill(0) });
  expect(await caller.outcome('PATCH /account', withValues(2000))).toBe('200');
  expect(await caller.outcome('PATCH /account', withValues(2001))).toBe('413 too_large');
  const commas = { title: 'Commas', description: '\\",'.repeat(1000) + ' '.repeat(50_000) };
  const group = await caller.ok('POST /groups', { name: 'Punctuation' });
  await caller.ok(`POST /groups/${group.id}/join`);
  expect(await caller.outcome(`POST /groups/${group.id}/posts`, commas)).toBe('201');
});
