import { fillPath } from '@wlc/domain';
import sharp from 'sharp';
import { seededRandom } from '../../backend/src/demo/seededRandom.ts';
import { JANUARY, join, log, tallyOf, times } from '../../backend/src/testing/challenges.ts';
import { eventually, openChat } from '../../backend/src/testing/chat.ts';
import { Client } from '../../backend/src/testing/client.ts';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import { hostileValues, type Schema } from './hostileInput.ts';
import { createMysqlDatabase, Installation, runningChallenge, signUp } from './installation.ts';

const REQUESTS = 10_000;
const CAP = { NODE_OPTIONS: '--max-old-space-size=256' };
const CAP_MEGABYTES = 512;

interface Operation {
  operationId: string;
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const asText = (value: unknown) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value))
      .slice(0, 2000)
      .replace(/\p{Cs}/gu, '?'),
  );

test.each(['SQLite', 'MySQL'])(
  '10,000 requests made up from the OpenAPI document give no 500 and no crash on %s',
  async engine => {
    const database = engine === 'MySQL' ? await createMysqlDatabase() : undefined;
    const site = await new Installation({
      ...CAP,
      DATABASE_URL: database?.url ?? '',
    }).serve();
    const people = await times(12, () => signUp(site));
    const [ana, bo] = people as [Client, Client];
    await site.wlc('moderator', 'add', ana.id);
    const challenge = await runningChallenge(ana);
    const group = await ana.ok('POST /groups', { name: 'Running' });
    await Promise.all(
      people.map(person =>
        Promise.all([join(person, challenge), person.ok(`POST /groups/${group.id}/join`)]),
      ),
    );
    const entry = await log(bo, challenge, 'Meal');
    const known: Record<string, string[]> = {
      challenges: [challenge.id],
      groups: [group.id],
      reviews: [entry.id],
      media: [entry.photoKey],
      users: [ana.id, bo.id],
    };
    const knownIds = [...Object.values(known).flat(), ...challenge.activities.map(({ id }) => id)];

    const random = seededRandom(6);
    const hostile = hostileValues(random, knownIds);
    const photo = await makePhoto();
    const { paths } = await ana.ok('GET /openapi.json');
    const operations = Object.entries<Record<string, Operation>>(paths)
      .flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
      )
      // These two take no input, and would lock the senders out of everything else.
      .filter(({ operationId }) => !['signOut', 'leaveChallenge'].includes(operationId));

    const statuses: string[] = [];
    const failures: string[] = [];
    let sent = 0;
    await times(6, async () => {
      while ((sent += 1) <= REQUESTS) {
        const { path, method, parameters = [], requestBody } = hostile.pick(operations);
        const fitting = known[path.split('/')[1]!] ?? knownIds;
        const address = fillPath(path, () =>
          random() < 0.15
            ? hostile.pick([asText(hostile.nasty()), '%E0%A4%A'])
            : hostile.pick(fitting),
        );
        const query = parameters
          .filter(parameter => parameter.in === 'query' && random() < 0.5)
          .map(({ name, schema }) => `${name}=${asText(hostile.value(schema, name))}`);
        const [type, { schema } = { schema: {} }] =
          Object.entries(requestBody?.content ?? {})[0] ?? [];
        const isUpload = type === 'multipart/form-data';
        const body = type && (isUpload ? hostile.multipart(photo) : hostile.body(schema));
        const reply = await fetch(`${site.url}${address}?${query.join('&')}`, {
          method: method.toUpperCase(),
          body,
          headers: {
            Authorization: `Bearer ${random() < 0.03 ? asText(hostile.nasty()) : hostile.pick(people).accessToken}`,
            'X-Time-Zone': random() < 0.05 ? asText(hostile.nasty()) : ana.timeZone!,
            'Content-Type': isUpload
              ? hostile.pick([
                  'multipart/form-data; boundary=edge',
                  'multipart/form-data; boundary=edge',
                  'multipart/form-data',
                ])
              : hostile.pick([
                  ...Array(20).fill('application/json'),
                  'text/plain; charset=nonsense',
                ]),
          },
        });
        const text = await reply.text();
        statuses.push(String(reply.status));
        if (reply.status >= 500 || /\n\s+at /.test(text)) {
          failures.push(
            `${reply.status} ${method} ${address}?${query} ${String(body).slice(0, 200)}`,
          );
        }
        const made = reply.status === 201 && JSON.parse(text).id;
        if (made) {
          (known[path.split('/').at(-1)!] ??= []).push(made);
          knownIds.push(made);
        }
      }
    });

    const room = await runningChallenge(await signUp(site).then(person => (people[0] = person)));
    const chat = await openChat(site.url, people[0]!, room.id);
    const frame: Schema = {
      type: 'object',
      properties: {
        type: { enum: ['message.send'] },
        id: { type: 'string' },
        text: { type: 'string' },
        imageKey: { type: ['null', 'string'] },
      },
    };
    const frames = Array.from({ length: 500 }, () => hostile.body(frame).slice(0, 2000));
    frames.forEach(data => chat.socket.send(data, { binary: random() < 0.1 }));
    await eventually(() => expect(chat.frames).toHaveLength(frames.length), 60_000);
    chat.socket.send(Buffer.from([0xff]), { binary: false });

    expect([
      await chat.closed,
      failures.slice(0, 5),
      chat.frames.filter(answer => 'code' in answer && answer.code === 'internal'),
    ]).toEqual([1007, [], []]);
    // Or the requests were too broken to test anything behind the validation.
    expect(statuses.filter(status => status.startsWith('2')).length).toBeGreaterThan(REQUESTS / 5);
    expect([(await site.wlc('check')).code, site.peakMegabytes < CAP_MEGABYTES]).toEqual([0, true]);
    console.log(engine, tallyOf(statuses), `${Math.round(site.peakMegabytes)} MB at most`);
    await database?.drop();
  },
  900_000,
);

test('each limit refuses, by name, within the memory cap', async () => {
  const site = await new Installation(CAP).serve();
  const [ana, bo, cy] = (await times(3, () => signUp(site))) as [Client, Client, Client];
  const challenge = await runningChallenge(ana);

  /** Sends until it is refused for its rate, and says how many got through before that. */
  async function untilLimited(
    send: (index: number) => PromiseLike<{
      status: number;
      headers: Record<string, string>;
      body: { message?: string };
    }>,
  ) {
    for (let passed = 0; ; passed += 1) {
      const { status, headers, body } = await send(passed);
      if (status === 429) {
        expect(Number(headers['retry-after'])).toBeGreaterThan(0);
        return `${passed}: ${body.message!.split('.')[0]}`;
      }
    }
  }
  const from = (address: string, line: string, body: object, person = new Client(site)) =>
    person.raw(line).set('X-Forwarded-For', address).send(body);

  expect(await ana.outcome('POST /entries', { note: 'x'.repeat(256 * 1024) })).toBe(
    '413 too_large',
  );
  expect(
    await ana.outcome('POST /reviews', {
      decisions: Array(101).fill({ entryId: ana.id, status: 'approved' }),
    }),
  ).toBe('422 invalid');
  expect(await ana.outcome('POST /reviews', { decisions: Array(80_000).fill({}) })).toBe(
    '413 too_large',
  );
  expect(await ana.outcome('GET /groups?limit=101')).toBe('422 invalid');
  const later = {
    ...JANUARY,
    visibility: 'private',
    startDate: challenge.startDate,
    endDate: challenge.endDate,
  };
  expect(await untilLimited(() => bo.send('POST /challenges', later))).toBe(
    '10: The limit is 10 new private challenges a day',
  );
  expect(await untilLimited(() => bo.send('POST /challenges/join', { code: '222222' }))).toBe(
    '10: The limit is 10 wrong invite codes an hour',
  );
  expect(
    await untilLimited(() =>
      from('192.0.2.1', 'POST /auth/login', { email: ana.email, password: 'wrong' }),
    ),
  ).toMatch(/^10: The limit is 10 wrong passwords/);
  expect(
    await untilLimited(() => bo.raw('POST /media').attach('file', Buffer.from('x'), 'x.jpg')),
  ).toBe('300: The limit is 300 uploads an hour');
  expect(await untilLimited(() => cy.send('GET /account'))).toBe(
    '1200: The limit is 1200 requests a minute',
  );

  const noise = await sharp({
    create: {
      width: 4000,
      height: 4000,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 6 },
    },
  })
    .jpeg({ progressive: true, quality: 60, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const whileDecoding = await site.peakMegabytesWithChildren(() =>
    times(30, () => ana.upload(Buffer.concat([noise], 5_242_880))),
  );
  expect(whileDecoding).toBeLessThan(CAP_MEGABYTES);

  const chat = await openChat(site.url, ana, challenge.id);
  expect(tallyOf(await times(61, async () => (await chat.say('Hello')).code ?? 'sent'))).toEqual({
    sent: 60,
    rate_limited: 1,
  });
  chat.socket.send('x'.repeat(16 * 1024 + 1));
  expect([await chat.closed, site.peakMegabytes < CAP_MEGABYTES]).toEqual([1009, true]);
  console.log(
    `${Math.round(site.peakMegabytes)} MB at most; ${Math.round(whileDecoding)} MB with the decoder`,
  );
}, 600_000);
