import type { Page } from '@playwright/test';
import { decide, joinNew, log } from '../../../backend/src/testing/challenges.ts';
import { button, tab } from '../../support/fixtures.ts';
import { BUTTON, type Action } from '../action.ts';
import { soupWeek, soupWeekWithGuests, type World } from '../world.ts';
import { DECISION, wrongDay } from './proofs.ts';

const DAY_MS = 24 * 60 * 60_000;
const REJECT_INSTEAD = /^Reject instead: Cy/;
const APPROVE_INSTEAD = /^Approve instead: Cy/;
const BATCH = /^Batch: Cy/;
const UNDER_WAY = /^(Approving|Rejecting|\d decision)/;

async function decidedProof(world: World, status: string) {
  const { challenge, guests } = await soupWeekWithGuests(world);
  await decide(world.ana, await log(guests[0]!, challenge, 'Meal'), status);
  return { challenge, cy: guests[0]! };
}

/** Cy joined five days ago, and has only now sent the walks of the first two. */
async function twoLateWalks(world: World) {
  const { server, ana } = world;
  const now = server.now();
  const daysAgo = (days: number) => new Date(now - days * DAY_MS).toISOString();
  server.travelTo(daysAgo(5));
  const challenge = await soupWeek(ana, {
    startDate: daysAgo(5).slice(0, 10),
    activities: [{ name: 'Walk', points: 10, proofRequired: false, frequency: 'daily' }],
  });
  const cy = await joinNew(server, challenge, 'Cy');
  server.travelTo(now);
  for (const days of [5, 4]) {
    await log(cy, challenge, 'Walk', { loggedAt: daysAgo(days) });
  }
  return 'review';
}

const approveInstead = (page: Page) => button(page, APPROVE_INSTEAD);

export const HOSTING_ACTIONS: Action[] = [
  {
    name: 'Take an approval back',
    route: 'decide',
    manner: DECISION,
    undoMs: 5000,
    arrange: world => decidedProof(world, 'approved').then(() => 'review'),
    prepare: page => tab(page, 'Reviewed').click(),
    taps: [REJECT_INSTEAD, wrongDay, 'Reject'],
    tapsAfterRefusal: ['OK', REJECT_INSTEAD, wrongDay, 'Reject'],
    adds: ["Cy's Meal is rejected, with a photo", "Cy's Meal has the reason Not from that day"],
    removes: ['Cy has 10 points', "Cy's Meal is approved, with a photo"],
    shows: ['Rejected', approveInstead],
    hides: ['Approved', UNDER_WAY],
  },
  {
    name: "Approve a rejected proof in a member's month",
    route: 'decide',
    manner: DECISION,
    undoMs: 5000,
    async arrange(world) {
      const { challenge, cy } = await decidedProof(world, 'rejected');
      return `month/${challenge.id}/${cy.id}`;
    },
    taps: [APPROVE_INSTEAD],
    tapsAfterRefusal: ['OK', APPROVE_INSTEAD],
    adds: ['Cy has 10 points', "Cy's Meal is approved, with a photo"],
    removes: ["Cy's Meal is rejected, with a photo"],
    shows: ['Approved'],
    hides: ['Rejected', UNDER_WAY],
  },
  {
    name: 'Approve a late batch',
    route: 'decide',
    manner: { ...DECISION, unanswered: /^2 decisions queued/ },
    undoMs: 5000,
    arrange: twoLateWalks,
    prepare: page => button(page, BATCH).click(),
    taps: ['Approve all'],
    tapsAfterRefusal: ['OK', BATCH, 'Approve all'],
    adds: ['Cy has 20 points', "Cy's Walk is approved", "Cy's Walk is approved"],
    removes: ["Cy's Walk is pending", "Cy's Walk is pending"],
    shows: ['Nothing to review'],
    hides: [UNDER_WAY],
  },
  {
    name: 'Remove someone who has left',
    route: 'removeParticipant',
    manner: BUTTON,
    async arrange(world) {
      const { challenge, guests } = await soupWeekWithGuests(world);
      await Promise.all(guests.map(guest => guest.ok(`POST /challenges/${challenge.id}/leave`)));
      return `challenges/challenge/${challenge.id}/participants`;
    },
    prepare: page => tab(page, 'Left').click(),
    taps: ['Options: Cy', 'Remove', 'Remove'],
    adds: ['Cy in Soup week: removed'],
    removes: ['Cy in Soup week: left'],
    shows: ['Participants', 'Di'],
    hides: ['Cy'],
    confirmation: 'Cy has been removed.',
  },
];
