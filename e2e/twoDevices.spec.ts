import type { Page } from '@playwright/test';
import { createChallenge } from '../backend/src/testing/challenges.ts';
import { makePhoto } from '../backend/src/testing/photos.ts';
import type { TestServer } from '../backend/src/testing/testServer.ts';
import { button, choosePhotos, expect, field, shown } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { cutConnection, dropConnectionAfter } from './support/outages.ts';
import { test } from './support/quickFixtures.ts';
import { addPhotos, chooseFromMenu, confirm, expectShown, untilWritten } from './support/steps.ts';

async function upcomingChallenge(server: TestServer) {
  const people = [await server.moderator('Mia'), await server.moderator('Max')];
  const { id } = await createChallenge(people[0]!, { startDate: '2027-01-20' });
  return { people, path: `/challenges/${id}`, link: `challenges/challenge/${id}` };
}

const editChallenge = (page: Page) => chooseFromMenu(page, 'Challenge options', 'Edit');

/** `text` and `name` are two of the editor's fields, and `photo` is where the API shows its photo. */
const EDITORS = [
  {
    record: 'profile',
    async setUp(server: TestServer) {
      const ana = await server.member('Ana');
      return { people: [ana, ana], path: '/account', link: 'profile' };
    },
    open: (page: Page) => button(page, 'Edit profile').click(),
    text: { label: 'Goal (optional)', key: 'goal' },
    name: { label: 'Display name', key: 'displayName' },
    photo: 'avatarUrl',
  },
  {
    record: 'post',
    async setUp(server: TestServer) {
      const { ana, post } = await groupWithPost(server);
      return { people: [ana, ana], path: `/posts/${post.id}`, link: `groups/post/${post.id}` };
    },
    open: (page: Page) => chooseFromMenu(page, /^Options:/, 'Edit'),
    text: { label: 'Description', key: 'description' },
    name: { label: 'Title', key: 'title' },
    photo: 'imageKeys',
  },
  {
    record: 'group',
    async setUp(server: TestServer) {
      const { moderator, group } = await groupWithPost(server);
      const people = [moderator, await server.moderator()];
      return { people, path: `/groups/${group.id}`, link: `groups/group/${group.id}` };
    },
    open: (page: Page) => button(page, 'Edit group').click(),
    text: { label: 'Description', key: 'description' },
    name: { label: 'Name', key: 'name' },
    photo: 'coverKey',
  },
  {
    record: 'challenge',
    setUp: upcomingChallenge,
    open: editChallenge,
    text: { label: 'Description', key: 'description' },
    name: { label: 'Title', key: 'title' },
  },
];

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

for (const { record, setUp, open, text, name, photo } of EDITORS) {
  test(`a ${record} edited on two devices keeps both changes, and shows one to the same field`, async ({
    server,
    phoneAt,
  }) => {
    const { people, path, link } = await setUp(server);
    const [theirs, mine] = await Promise.all(people.map(person => phoneAt(person, link)));
    const stored = () => people[0].ok(`GET ${path}`);

    await Promise.all([open(theirs), open(mine)]);
    await field(theirs, text.label).fill('Their words');
    await (photo && addPhotos(theirs, 1));
    await field(mine, name.label).fill('My name');
    await save(theirs);
    const theirPhoto = photo && { [photo]: (await stored())[photo] };
    await save(mine);
    expect(await stored()).toMatchObject({
      [text.key]: 'Their words',
      [name.key]: 'My name',
      ...theirPhoto,
    });

    await Promise.all([open(theirs), open(mine)]);
    await expect(field(mine, text.label)).toHaveValue('Their words');
    await field(theirs, text.label).fill('Their second thought');
    await field(mine, text.label).fill('My words');
    for (const [index, page] of photo ? [theirs, mine].entries() : []) {
      await button(page, 'Remove photo 1').click();
      await addPhotos(page, 2 + index);
    }
    await save(theirs);
    const afterTheirs = await stored();
    await button(mine, 'Save').click();
    await expectShown(mine, /^Changed elsewhere to “Their second thought”/);
    await (photo && expectShown(mine, /^Changed elsewhere to another photo/));
    await expect(field(mine, text.label)).toHaveValue('My words');
    expect(await stored()).toEqual(afterTheirs);

    await save(mine);
    const afterMine = await stored();
    expect(afterMine).toMatchObject({ [text.key]: 'My words', [name.key]: 'My name' });
    if (photo) {
      expect(afterMine[photo]).toHaveLength(afterTheirs[photo].length);
      expect(afterMine[photo]).not.toEqual(afterTheirs[photo]);
    }
  });

  test(`a ${record} corrected after a lost reply ends as last typed, with no word of another device`, async ({
    server,
    phoneAt,
  }) => {
    const { people, path, link } = await setUp(server);
    const page = await phoneAt(people[0], link);
    const stored = () => people[0].ok(`GET ${path}`);
    const firstName = (await stored())[name.key];
    await open(page);
    await field(page, name.label).fill('Regretted');
    await field(page, text.label).fill('Wrods');
    await (photo && addPhotos(page, 1));
    const reconnect = await dropConnectionAfter(page, `PATCH ${path}`);
    await button(page, 'Save').click();
    await expectShown(page, /^No connection/);
    const arrived = await stored();
    expect(arrived[name.key]).toBe('Regretted');

    reconnect();
    await field(page, name.label).fill(firstName);
    await field(page, text.label).fill('Words');
    await save(page);
    expect(await stored()).toMatchObject({
      [name.key]: firstName,
      [text.key]: 'Words',
      ...(photo && { [photo]: arrived[photo] }),
    });
  });
}

test('a post can be saved after another device removed an image that this one still shows', async ({
  server,
  phoneAt,
}) => {
  const { ana, group, post } = await groupWithPost(server);
  const removed = await ana.upload();
  await ana.ok(`PATCH /posts/${post.id}`, { imageKeys: [removed] });
  const page = await phoneAt(ana, `post-editor/${group.id}?postId=${post.id}`);
  await choosePhotos(page, () => button(page, 'Gallery').click(), await makePhoto());
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await ana.ok(`PATCH /posts/${post.id}`, { imageKeys: [] });
  await button(page, 'Save').click();
  await expectShown(page, /^Changed elsewhere to no photo.*stays deleted/);
  await save(page);
  const { imageKeys } = await ana.ok(`GET /posts/${post.id}`);
  expect(imageKeys).toEqual([expect.not.stringContaining(removed)]);
});

test("a cancelled challenge edit does not come back over another moderator's changes", async ({
  server,
  phoneAt,
}) => {
  const { people, path, link } = await upcomingChallenge(server);
  const [mia, max] = people;
  const page = await phoneAt(mia, link);
  await editChallenge(page);
  await field(page, 'Title').fill('Cancelled');
  await button(page, 'Cancel').click();
  await confirm(page, 'Discard');
  const walk = { name: 'Walk', points: 5, proofRequired: false, frequency: 'daily' };
  await max.ok(`PATCH ${path}`, { title: 'By Max', activities: [walk] });

  await editChallenge(page);
  await expect(field(page, 'Title')).toHaveValue('By Max');
  await expect(field(page, 'Name')).toHaveValue('Walk');
  await field(page, 'Points').fill('8');
  await max.ok(`PATCH ${path}`, { activities: [{ ...walk, points: 7 }] });
  await button(page, 'Save').click();
  await expect(shown(page, /^Changed elsewhere to Walk \(7/)).toBeInViewport({ ratio: 1 });
  await field(page, 'Description').fill('By Mia');
  await expectShown(page, /^Changed elsewhere to Walk/);
  await save(page);
  expect(await max.ok(`GET ${path}`)).toMatchObject({
    title: 'By Max',
    description: 'By Mia',
    activities: [{ name: 'Walk', points: 8 }],
  });
});

const GOAL = 'Daily goal (ml)';
const CUP = 'Cup size (ml)';

async function saveSetting(page: Page, label: string, value: string) {
  await field(page, label).fill(value);
  await button(page, 'Save settings').click();
}

test('water settings edited on two devices keep both changes, and ask about one to the same field', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const [theirs, mine] = await Promise.all([ana, ana].map(me => phoneAt(me, 'home/hydration')));
  const expectStored = (settings: Record<string, number>) =>
    expect.poll(() => ana.ok('GET /hydration/settings')).toMatchObject(settings);
  await field(mine, CUP).fill('300');
  await saveSetting(theirs, GOAL, '2500');
  await expectStored({ goalMl: 2500 });
  await button(mine, 'Save settings').click();
  await expectStored({ goalMl: 2500, cupMl: 300 });
  await expect(field(mine, GOAL)).toHaveValue('2500');

  await saveSetting(theirs, GOAL, '2600');
  await expectStored({ goalMl: 2600, cupMl: 300 });
  await saveSetting(mine, GOAL, '3000');
  await expectShown(mine, /Changed elsewhere to a goal of 2,600 ml/);
  expect(await shown(mine, 'Saved.').isVisible()).toBe(false);
  await expect(button(mine, 'Keep mine')).toBeInViewport({ ratio: 1 });
  await expect(field(mine, GOAL)).toHaveValue('3000');
  await button(mine, 'Keep mine').click();
  await expectStored({ goalMl: 3000 });

  const reconnect = await cutConnection(theirs);
  await field(theirs, CUP).fill('330');
  await saveSetting(theirs, GOAL, '1800');
  await expectShown(theirs, /queued for your others/);
  await button(theirs, 'Back').click();
  reconnect();
  await theirs.clock.fastForward(30_000);
  await expectShown(theirs, 'Your water settings were changed on two devices.');
  await button(theirs, 'Choose').click();
  await expect(button(theirs, 'Discard mine')).toBeInViewport({ ratio: 1 });
  await button(theirs, 'Discard mine').click();
  await expect(field(theirs, GOAL)).toHaveValue('3000');
  await expectStored({ goalMl: 3000, cupMl: 330 });

  await saveSetting(mine, CUP, '300');
  await expectShown(mine, 'You changed nothing, so nothing was saved.');
  await expect(field(mine, CUP)).toHaveValue('330');
});

test('water settings corrected after a lost reply end as last typed, with no word of another device', async ({
  server,
  phoneAt,
}) => {
  const ana = await server.member();
  const page = await phoneAt(ana, 'home/hydration');
  const storedGoal = async () => (await ana.ok('GET /hydration/settings')).goalMl;
  const reconnect = await dropConnectionAfter(page, 'PATCH /hydration/settings');
  await saveSetting(page, GOAL, '2500');
  await expectShown(page, /queued for your others/);
  expect(await storedGoal()).toBe(2500);
  await page.clock.fastForward(10_000);
  await expect(shown(page, /queued for your others/)).toBeHidden();
  await saveSetting(page, GOAL, '2600');
  await expectShown(page, /queued for your others/);
  await page.goto('about:blank');
  reconnect();
  await page.goto('/app/');
  await expect.poll(storedGoal).toBe(2600);
});

test('water settings queued in two tabs both arrive', async ({ server, phoneAt }) => {
  const ana = await server.member();
  const first = await phoneAt(ana, 'home/hydration');
  await untilWritten(first);
  const second = await first.context().newPage();
  await second.goto('/app/home/hydration');
  await expect(field(second, GOAL)).toHaveValue('2000');
  const [, reconnect] = await Promise.all([cutConnection(first), cutConnection(second)]);
  await saveSetting(first, GOAL, '3000');
  await expectShown(first, /queued for your others/);
  await first.close();
  await saveSetting(second, CUP, '400');
  await expectShown(second, /queued for your others/);
  reconnect();
  await second.reload();
  await expect
    .poll(() => ana.ok('GET /hydration/settings'))
    .toMatchObject({ goalMl: 3000, cupMl: 400 });
});
