import { chromium, type Page } from '@playwright/test';
import type { TestServer } from '../../../backend/src/testing/testServer.ts';
import { launchOptions } from '../../support/chromium.ts';
import { button, choosePhotos, field, shown, signIn, tab } from '../../support/fixtures.ts';
import { confirm, untilStored } from '../../support/steps.ts';
import { blobsIn, readDatabases } from '../indexedDb.ts';
import type { People } from '../serving.ts';
import type { Community } from './community.ts';
import { writeBytes, writeFixture } from './files.ts';
import { describeOutboxes } from './outbox.ts';
import { tinyPhoto } from './photos.ts';

async function open(page: Page, path: string) {
  await untilStored(page);
  await page.goto(path);
}

async function visit(page: Page, screens: Record<string, string[]>) {
  for (const [path, texts] of Object.entries(screens)) {
    await open(page, path);
    await Promise.all(texts.map(text => shown(page, text).waitFor()));
  }
}

async function addPhotos(page: Page, ...jpegs: Buffer[]) {
  await choosePhotos(page, () => button(page, 'Gallery').click(), ...jpegs);
  await button(page, `Remove photo ${jpegs.length}`).waitFor();
}

async function submit(page: Page, label: string) {
  await button(page, label).click();
  await button(page, label).waitFor({ state: 'hidden' });
}

async function logMeal(page: Page, challengeId: string, note: string) {
  await open(page, `/app/log/${challengeId}`);
  await field(page, 'Note (optional)').fill(note);
  await addPhotos(page, await tinyPhoto());
  await submit(page, 'Submit');
}

async function writePost(page: Page, groupId: string, title: string) {
  await open(page, `/app/post-editor/${groupId}`);
  await field(page, 'Title').fill(title);
  await field(page, 'Description').fill('Offline ✈️');
  await addPhotos(page, await tinyPhoto(), await tinyPhoto());
}

/** Bo queues a proof and signs out. Ana then signs in, loses the network, and carries on. */
async function useApp(page: Page, { ana, bo }: People, { challenges, groups }: Community) {
  await page.goto('/app/');
  await signIn(page, bo.email);
  await page.route('**/media', route => route.abort());
  await logMeal(page, challenges.january, 'Bean stew');
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await signIn(page, ana.email);
  await page.unroute('**/media');

  await ana.ok(`POST /groups/${groups.recipes}/join`);
  await writePost(page, groups.recipes, 'Lentil soup');
  await ana.ok(`POST /groups/${groups.recipes}/leave`);
  await submit(page, 'Publish');

  const cached = {
    '/app/home': ['Hello, Ana', 'January reset', 'Office lunches', '1 item not sent'],
    '/app/challenges': ['January reset', 'Last week'],
    [`/app/challenges/challenge/${challenges.january}`]: ['January reset', 'Walk'],
    [`/app/chat/${challenges.january}`]: ['Who is cooking tonight?', 'Message deleted', '加油 💪'],
    '/app/groups': ['Running', 'Recipes'],
    [`/app/groups/group/${groups.running}`]: ['First run ever', 'New shoes'],
  };
  await visit(page, { ...cached, '/app/home/hydration': ['15%'] });

  await page.route('**/entries', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/entries')),
    logMeal(page, challenges.january, 'Porridge'),
  ]);

  await page.route(
    url => url.protocol !== 'blob:' && !url.pathname.startsWith('/app/'),
    route => (route.request().isNavigationRequest() ? route.continue() : route.abort()),
  );
  await logMeal(page, challenges.office, 'Salad 🥗');
  await writePost(page, groups.running, 'From the air');
  await submit(page, 'Publish');
  await open(page, '/app/home/hydration');
  await button(page, '+1 cup').click();
  await field(page, 'Daily goal (ml)').fill('2400');
  await button(page, 'Save settings').click();
  await shown(page, '25%').waitFor();
  const draft = { path: '/app/challenge-editor', title: 'Spring steps' };
  await open(page, draft.path);
  await field(page, 'Title').fill(draft.title);

  const screens = {
    ...cached,
    '/app/home/hydration': ['25%', 'Of 2,400 ml', 'Queued'],
    '/app/home/unsent': ['Lentil soup', 'Porridge', 'Salad 🥗', 'From the air', '300 ml of water'],
  };
  await visit(page, screens);
  await untilStored(page);
  return { screens, draft };
}

export async function recordBrowser(
  server: TestServer,
  people: People,
  community: Community,
  folder: string,
) {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      timezoneId: 'UTC',
      locale: 'en-GB',
    });
    await page.clock.setSystemTime(server.now());
    const shows = await useApp(page, people, community);

    const databases = await readDatabases(page);
    for (const { key, blob } of blobsIn(databases)) {
      writeBytes(`${folder}/blobs/${key}`, Buffer.from(blob.content, 'base64'));
      blob.content = `blobs/${key}`;
    }
    const stored = databases.find(({ name }) => name === 'wlc')!.stores.entries as Record<
      string,
      string
    >;
    writeFixture(`${folder}/indexedDb.json`, databases);
    writeFixture(`${folder}/expected.json`, {
      ...shows,
      outboxes: describeOutboxes(Object.entries(stored), people, 'blobs'),
      hydration: JSON.parse(stored[`user/${people.ana.id}/hydration`]!).value,
    });
  } finally {
    await browser.close();
  }
}
