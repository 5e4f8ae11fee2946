import { createChallenge, JANUARY } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const WORDS = ['Seen', 'Theirs', 'Mine'];
const [MEAL, WEIGH_IN] = JANUARY.activities;

const newGroup = async (editor: Client) =>
  `/groups/${(await editor.ok('POST /groups', { name: 'Running' })).id}`;
const newChallenge = async (editor: Client) =>
  `/challenges/${(await createChallenge(editor, { startDate: '2027-01-20' })).id}`;

async function newPost(editor: Client) {
  const group = await newGroup(editor);
  await editor.ok(`POST ${group}/join`);
  return `/posts/${(await editor.ok(`POST ${group}/posts`, { title: 'Hello', description: 'All' })).id}`;
}

test.each([
  {
    create: () => '/account',
    field: 'goal',
    values: [null, 'Theirs', 'Mine'],
    other: { displayName: 'Other' },
  },
  { create: newGroup, field: 'name', values: WORDS, other: { description: 'Other' } },
  { create: newPost, field: 'title', values: WORDS, other: { description: 'Other' } },
  {
    create: newChallenge,
    field: 'activities',
    values: [[MEAL, WEIGH_IN], [MEAL], [WEIGH_IN]],
    other: { title: 'Other' },
  },
  {
    create: () => '/hydration/settings',
    field: 'goalMl',
    values: [1000, 2000, 3000],
    other: { cupMl: 300 },
  },
])(
  'an edit of $field never replaces a value that its author has not seen',
  async ({ create, field, values: [seen, theirs, mine], other }) => {
    const editor = await server.moderator();
    const path = await create(editor);
    const edit = (from: unknown, to: unknown, more = {}) =>
      editor.send(`PATCH ${path}`, { ...more, [field]: to, from: { [field]: from } });
    await editor.ok(`PATCH ${path}`, { [field]: seen });
    expect([(await edit(seen, theirs)).status, (await edit(seen, theirs)).status]).toEqual([
      200, 200,
    ]);

    const before = await editor.ok(`GET ${path}`);
    const { status, body } = await edit(seen, mine, other);
    expect([status, body.code, Object.keys(body.fields)]).toEqual([409, 'edit_conflict', [field]]);
    expect(await editor.ok(`GET ${path}`)).toEqual(before);

    await edit(theirs, mine, other);
    expect(await editor.ok(`GET ${path}`)).toMatchObject({ ...other, [field]: mine });
  },
);

test('an edit that makes a challenge start today can be repeated, and no other can follow', async () => {
  const editor = await server.moderator();
  const path = await newChallenge(editor);
  const edit = (more = {}) =>
    editor.outcome(`PATCH ${path}`, {
      startDate: '2027-01-10',
      from: { startDate: '2027-01-20' },
      ...more,
    });
  expect([await edit(), await edit(), await edit({ title: 'Later' })]).toEqual([
    '200',
    '200',
    '409 challenge_started',
  ]);
});

test('two edits of the reminder hours that do not fit together are not merged', async () => {
  const ana = await server.member();
  await ana.ok('PATCH /hydration/settings', { startTime: '15:00' });
  expect(await ana.outcome('PATCH /hydration/settings', { endTime: '12:00' })).toBe('422 invalid');
});
