import { createChallenge, joinNew, publishJanuary } from '../backend/src/testing/challenges.ts';
import { makePhoto } from '../backend/src/testing/photos.ts';
import { button, choosePhotos, expect, field } from './support/fixtures.ts';
import { groupWithPost } from './support/groups.ts';
import { test } from './support/quickFixtures.ts';
import { addPhotos, expectShown } from './support/steps.ts';

test("a member who opens a moderator's screen by its link is told that it is not for them", async ({
  server,
  phone,
}) => {
  const { id } = await createChallenge(await server.moderator(), { startDate: '2027-01-20' });
  const page = await phone(await server.member());
  for (const link of [
    'profile/moderator',
    'profile/reports',
    'review',
    'group-editor',
    'challenge-editor?visibility=public',
    `challenge-editor?editId=${id}`,
  ]) {
    await page.goto(`/app/${link}`);
    await expectShown(page, /^This screen is only for /);
  }
  await button(page, 'Back').click();
  await expectShown(page, 'Hello, Member');
});

test('one unreadable image among several does not drop the others', async ({ server, phoneAt }) => {
  const { ana, group } = await groupWithPost(server);
  const page = await phoneAt(ana, `post-editor/${group.id}`);
  await field(page, 'Title').fill('Three views');
  await field(page, 'Description').fill('From the top');
  const files = [await makePhoto(1), Buffer.from('not a photo'), await makePhoto(2)];
  await choosePhotos(page, () => button(page, 'Gallery').click(), ...files);
  await expect(button(page, /^Remove photo/)).toHaveCount(2);
  await expectShown(page, /^1 of 3 left out. That file could not be read/);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await button(page, 'Publish').click();
  await expect
    .poll(async () => (await ana.ok(`GET /groups/${group.id}/posts`)).items[0].imageKeys)
    .toHaveLength(2);
});

test('a log form opened at 23:58 and sent at 00:01 counts for the day that it names', async ({
  server,
  phoneAt,
  travelTo,
}) => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  server.travelTo('2027-01-10T23:58:00Z');
  const page = await phoneAt(ana, `log/${challenge.id}`);
  await addPhotos(page, 1);
  await travelTo('2027-01-11T00:01:00Z');
  await expectShown(
    page,
    'A new day has begun. This still counts for Sun 10 Jan.',
    'For Sun 10 Jan',
  );
  await button(page, 'Submit').click();
  await expect
    .poll(async () => (await ana.ok(`GET ${path}/entries`)).items)
    .toMatchObject([{ dayDate: '2027-01-10' }]);
  await expect(button(page, 'Log Meal')).toBeVisible();
});
