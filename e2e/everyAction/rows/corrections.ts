import type { Page } from '@playwright/test';
import { decide, join, log } from '../../../backend/src/testing/challenges.ts';
import { tab } from '../../support/fixtures.ts';
import { BUTTON, queued, type Action } from '../action.ts';
import { soupWeek, type World } from '../world.ts';

const openProgress = (page: Page) => tab(page, 'Progress').click();

/** Ana has logged an activity of Bo's Soup week. */
async function logged({ ana, bo }: World, name: string) {
  const challenge = await join(ana, await soupWeek(bo));
  return { entry: await log(ana, challenge, name), path: `challenges/challenge/${challenge.id}` };
}

export const CORRECTION_ACTIONS: Action[] = [
  {
    name: 'Withdraw an entry',
    route: 'withdrawEntry',
    manner: { ...queued('Withdrawal queued'), progress: /^Queued\./, quietAfter: ['a refusal'] },
    arrange: async world => (await logged(world, 'Weigh-in')).path,
    prepare: openProgress,
    taps: [/^Withdraw Weigh-in,/, 'Withdraw'],
    removes: ['Ana has 50 points', "Ana's Weigh-in is approved"],
    shows: ['No entries yet'],
    confirmation: 'Weigh-in is withdrawn.',
  },
  {
    name: 'Erase the photo of a rejected entry',
    route: 'eraseEntryPhoto',
    manner: BUTTON,
    async arrange(world) {
      const { entry, path } = await logged(world, 'Meal');
      await decide(world.bo, entry, 'rejected');
      return path;
    },
    prepare: openProgress,
    taps: [/^Erase photo/, 'Erase'],
    adds: ["Ana's Meal is rejected"],
    removes: ["Ana's Meal is rejected, with a photo"],
    shows: ['Rejected'],
    hides: ['Erase photo'],
    confirmation: 'The photo is erased.',
  },
  {
    name: 'Ask a moderator',
    route: 'askModerator',
    manner: BUTTON,
    async arrange(world) {
      const { server } = world;
      const now = server.now();
      // The proof is made in the past, since the phone's clock stays where it is.
      server.travelTo('2027-01-01T12:00:00Z');
      const challenge = await join(
        world.ana,
        await soupWeek(world.bo, { startDate: '2027-01-01' }),
      );
      await log(world.ana, challenge, 'Meal');
      server.travelTo(now);
      return `challenges/challenge/${challenge.id}`;
    },
    taps: ['Ask a moderator', 'Ask'],
    adds: ["Ana's Meal is open to moderators"],
    shows: ['Leave challenge'],
    hides: ['Ask a moderator'],
    confirmation: 'Moderators have been asked.',
  },
];
