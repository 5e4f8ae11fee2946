import sharp from 'sharp';
import { decide, joinNew, log, publishJanuary, times } from '../backend/src/testing/challenges.ts';
import { makePhoto } from '../backend/src/testing/photos.ts';
import { button, expect, test } from './support/fixtures.ts';
import { expectShown } from './support/steps.ts';

test('a moderator clears 60 proofs in at most 12 taps, and only the reused photo is flagged', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const members = await times(6, () => joinNew(server, challenge));
  for (let day = 1; day <= 10; day += 1) {
    server.travelTo(Date.UTC(2027, 0, day, 13));
    await Promise.all(
      members.map(async (member, index) =>
        log(member, challenge, 'Meal', {
          photoKey: await member.upload(await makePhoto(day * 10 + index, 800, 600)),
        }),
      ),
    );
  }
  server.travelTo('2027-01-11T13:00:00Z');
  await log(members[0]!, challenge, 'Meal', {
    photoKey: await members[0]!.upload(
      await sharp(await makePhoto(30, 800, 600))
        .resize(500)
        .jpeg({ quality: 50 })
        .toBuffer(),
    ),
  });

  const page = await phone(creator);
  const tiles = page.getByRole('button', { name: /^Proof:/ });
  const loaded = page.getByRole('checkbox');
  await button(page, /^61 to review/).click();
  let taps = 1;
  for (let left = 60; left > 0; taps += 2) {
    await expect
      .poll(
        async () =>
          (await loaded.count()) >= Math.min(left, 24) &&
          (await loaded.count()) === (await tiles.count()),
      )
      .toBe(true);
    await button(page, 'Select all').click();
    const approve = button(page, /^Approve \d+$/);
    left -= Number(/\d+/.exec(await approve.innerText())![0]);
    await approve.click();
  }
  expect(taps).toBeLessThanOrEqual(12);
  await expect(tiles).toHaveAccessibleName(/Reused photo/);
  await expect
    .poll(async () => (await creator.ok('GET /reviews')).items.map(({ flags }) => flags))
    .toEqual([['reused_photo']]);
  console.log(`60 proofs took ${taps} taps`);
});

test('Undo takes a decision back, a photo that has not loaded cannot be approved, and a second reviewer is told', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const [first, broken] = [
    await log(await joinNew(server, challenge, 'Ana'), challenge, 'Meal'),
    await log(await joinNew(server, challenge, 'Bo'), challenge, 'Meal'),
  ];
  const page = await phone(creator, { serviceWorkers: 'block' });
  await page.route(`**/media/${broken.photoKey}*`, () => {});
  await button(page, /^2 to review/).click();
  const approveAll = async () => {
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await button(page, 'Select all').click();
    await button(page, 'Approve 1').click();
  };
  await approveAll();
  await button(page, 'Undo').click();
  await expect(button(page, /^Proof: Ana/)).toBeVisible();
  expect(await decide(await server.moderator(), first, 'rejected')).toBe('applied');
  await approveAll();
  await expectShown(page, /Ana, Meal, Fri 1 Jan: already rejected by another reviewer/);
  expect((await creator.ok('GET /reviews')).items).toMatchObject([{ id: broken.id }]);
});

test('a decision still held for Undo is sent when the page is closed', async ({
  server,
  phone,
}) => {
  const { creator, challenge } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  await log(ana, challenge, 'Meal');
  const page = await phone(creator);
  await button(page, /^1 to review/).click();
  await page.getByRole('checkbox').click();
  await button(page, 'Approve 1').click();
  await page.goto('about:blank');
  await expect.poll(async () => (await ana.ok('GET /account')).points).toBe(10);
});
