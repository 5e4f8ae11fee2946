import type { Page } from '@playwright/test';
import { join, log } from '../../../backend/src/testing/challenges.ts';
import { button, tab } from '../../support/fixtures.ts';
import { addPhotos } from '../../support/steps.ts';
import { queued, type Action, type Manner } from '../action.ts';
import { soupWeek, soupWeekWithGuests, type World } from '../world.ts';

const ENTRY: Manner = { ...queued('Queued'), progress: /^Queued\./, quietAfter: ['a refusal'] };

export const DECISION: Manner = {
  unsent: 'No connection',
  unanswered: /^1 decision queued/,
  retriedAfter: ['no network'],
};

const tickOfCy = (page: Page) => page.getByRole('checkbox', { name: /^Select: Cy/ });
export const wrongDay = (page: Page) => page.getByRole('radio', { name: 'Not from that day' });

async function queueOfTwo(world: World) {
  const { challenge, guests } = await soupWeekWithGuests(world);
  for (const guest of guests) {
    await log(guest, challenge, 'Meal');
  }
  return `review?challengeId=${challenge.id}`;
}

async function openLogForm(page: Page) {
  await tab(page, 'Progress').click();
  await button(page, 'Log activity').click();
}

const LOG_A_PROOF: Action = {
  name: 'Log an activity with a photo',
  route: 'uploadMedia',
  manner: ENTRY,
  leadsUp: true,
  arrange: async ({ ana, bo }) =>
    `challenges/challenge/${(await join(ana, await soupWeek(bo))).id}`,
  prepare: page => openLogForm(page).then(() => addPhotos(page, 1)),
  types: { 'Note (optional)': 'Going well' },
  taps: ['Submit'],
  adds: ["Ana's Meal is pending, with a photo", "Ana's Meal has the note Going well"],
  shows: ['Pending', 'Going well'],
  hides: ['Submit', 'Discard'],
  confirmation: 'Logged. It counts once it is approved.',
};

const APPROVE: Action = {
  name: 'Approve an open proof',
  route: 'decide',
  manner: DECISION,
  undoMs: 5000,
  arrange: queueOfTwo,
  prepare: page => button(page, /^Proof: Cy/).click(),
  taps: ['Approve'],
  tapsAfterRefusal: ['OK', 'Previous proof', 'Approve'],
  adds: ['Cy has 10 points', "Cy's Meal is approved, with a photo"],
  removes: ["Cy's Meal is pending, with a photo"],
  shows: ['Di'],
  hides: ['Cy', /^(Approving|Rejecting|1 decision)/],
};

export const PROOF_ACTIONS: Action[] = [
  LOG_A_PROOF,
  {
    ...LOG_A_PROOF,
    name: 'Log an activity',
    route: 'createEntry',
    leadsUp: undefined,
    async prepare(page) {
      await openLogForm(page);
      await page.getByRole('radio', { name: /Weigh-in/ }).click();
    },
    adds: [
      'Ana has 50 points',
      "Ana's Weigh-in is approved",
      "Ana's Weigh-in has the note Going well",
    ],
    shows: ['Approved', 'Going well'],
    confirmation: 'Logged: 50 points.',
  },
  APPROVE,
  {
    ...APPROVE,
    name: 'Approve the selected proofs',
    prepare: page => tickOfCy(page).click(),
    taps: ['Approve 1'],
    tapsAfterRefusal: ['OK', tickOfCy, 'Approve 1'],
  },
  {
    ...APPROVE,
    name: 'Reject a proof',
    taps: ['Reject', wrongDay, 'Reject'],
    tapsAfterRefusal: ['OK', 'Previous proof', 'Reject', wrongDay, 'Reject'],
    adds: ["Cy's Meal is rejected, with a photo", "Cy's Meal has the reason Not from that day"],
  },
];
