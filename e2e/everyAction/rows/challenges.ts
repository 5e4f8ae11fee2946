import { join } from '../../../backend/src/testing/challenges.ts';
import { field, tab } from '../../support/fixtures.ts';
import { BUTTON, FORM, type Action } from '../action.ts';
import { soupWeek, soupWeekWithGuests } from '../world.ts';

const PUBLIC = { visibility: 'public' };
const pathOf = ({ id }: { id: string }) => `challenges/challenge/${id}`;

export const CHALLENGE_ACTIONS: Action[] = [
  {
    name: 'Create a private challenge',
    route: 'createChallenge',
    manner: FORM,
    arrange: async () => 'challenge-editor',
    types: { Title: 'Step up', Name: 'Walk' },
    taps: ['Save'],
    adds: [
      'Step up is a private challenge',
      /^Step up has the code/,
      'Step up asks for Walk',
      'Ana in Step up: active',
    ],
    shows: ['Mine', 'Step up'],
    hides: ['Save'],
    confirmation: 'Saved.',
  },
  {
    name: 'Publish a monthly challenge',
    route: 'createChallenge',
    manner: FORM,
    // The month's first challenge would also become its featured one.
    arrange: ({ bo }) => soupWeek(bo, PUBLIC).then(() => 'challenge-editor?visibility=public'),
    types: { Title: 'Step up', Name: 'Walk' },
    taps: ['Publish'],
    adds: ['Step up is a public challenge', 'Step up asks for Walk'],
    shows: ['Monthly', 'Join with code'],
    hides: ['New monthly challenge'],
    confirmation: 'Published.',
  },
  {
    name: 'Edit a challenge',
    route: 'updateChallenge',
    manner: FORM,
    arrange: async ({ ana }) =>
      `challenge-editor?editId=${(await soupWeek(ana, { startDate: '2027-01-20' })).id}`,
    types: { Description: 'A bowl a day' },
    taps: ['Save'],
    adds: ['Soup week is about: A bowl a day'],
    shows: ['Hello, Ana'],
    hides: ['Save'],
    confirmation: 'Saved.',
  },
  {
    name: 'Delete a challenge',
    route: 'deleteChallenge',
    manner: BUTTON,
    async arrange({ ana }) {
      await soupWeek(ana, { ...PUBLIC, title: 'Salad week' });
      return pathOf(await soupWeek(ana));
    },
    taps: ['Challenge options', 'Delete', 'Delete'],
    removes: [
      'Soup week is a private challenge',
      /^Soup week has the code/,
      'Soup week asks for Meal',
      'Soup week asks for Weigh-in',
      'Ana in Soup week: active',
    ],
    shows: [/^(Join with code|Not available)$/],
    hides: ['Soup week'],
  },
  {
    name: 'Feature a challenge',
    route: 'featureChallenge',
    manner: BUTTON,
    async arrange({ ana }) {
      const { id } = await soupWeek(ana, { ...PUBLIC, title: 'Salad week' });
      await ana.ok(`POST /challenges/${id}/feature`);
      return pathOf(await soupWeek(ana, PUBLIC));
    },
    taps: ['Challenge options', 'Feature it'],
    adds: ['Soup week is featured'],
    removes: ['Salad week is featured'],
    shows: ['Soup week', 'Featured'],
    confirmation: 'It is now its month’s featured challenge.',
  },
  {
    name: 'Replace the invite code',
    route: 'replaceInviteCode',
    manner: BUTTON,
    arrange: ({ ana }) => soupWeek(ana).then(pathOf),
    taps: ['Challenge options', 'Replace invite code', 'Replace'],
    adds: [/^Soup week has the code/],
    removes: [/^Soup week has the code/],
    shows: ([newCode]) => [newCode?.split(' ').at(-1) ?? 'a new code'],
    confirmation: 'The code has been replaced.',
  },
  {
    name: 'Join with a code',
    route: 'joinByCode',
    manner: FORM,
    arrange: async () => 'challenges',
    prepare: async (page, { bo }) =>
      field(page, 'Join with code').fill((await soupWeek(bo)).inviteCode!),
    taps: ['Join'],
    adds: ['Ana in Soup week: active'],
    shows: ['Soup week', 'Leave challenge'],
    confirmation: 'You are in Soup week.',
  },
  {
    name: 'Join a monthly challenge',
    route: 'joinChallenge',
    manner: BUTTON,
    arrange: ({ bo }) => soupWeek(bo, PUBLIC).then(pathOf),
    taps: ['Join'],
    adds: ['Ana in Soup week: active'],
    shows: ['Leave challenge'],
    confirmation: 'You are in. Good luck!',
  },
  {
    name: 'Leave a challenge',
    route: 'leaveChallenge',
    manner: BUTTON,
    arrange: async ({ ana, bo }) => join(ana, await soupWeek(bo, PUBLIC)).then(pathOf),
    taps: ['Leave challenge', 'Leave'],
    adds: ['Ana in Soup week: left'],
    removes: ['Ana in Soup week: active'],
    shows: ['Rejoin'],
  },
  {
    name: 'Take part in my own private challenge',
    route: 'joinChallenge',
    manner: BUTTON,
    async arrange(world) {
      const { challenge } = await soupWeekWithGuests(world);
      await world.ana.ok(`POST /challenges/${challenge.id}/leave`);
      return pathOf(challenge);
    },
    taps: ['Take part'],
    adds: ['Ana in Soup week: active'],
    removes: ['Ana in Soup week: left'],
    shows: ['Leave challenge'],
    confirmation: 'You are in. Good luck!',
  },
  {
    name: 'Remove a participant',
    route: 'removeParticipant',
    manner: BUTTON,
    arrange: async world => `${pathOf((await soupWeekWithGuests(world)).challenge)}/participants`,
    taps: ['Options: Cy', 'Remove', 'Remove'],
    adds: ['Cy in Soup week: removed'],
    removes: ['Cy in Soup week: active'],
    shows: ['Participants', 'Di'],
    hides: ['Cy'],
    confirmation: 'Cy has been removed.',
  },
  {
    name: 'Readmit a participant',
    route: 'readmitParticipant',
    manner: BUTTON,
    async arrange(world) {
      const { challenge, guests } = await soupWeekWithGuests(world);
      for (const { id } of guests) {
        await world.ana.ok(`DELETE /challenges/${challenge.id}/participants/${id}`);
      }
      return `${pathOf(challenge)}/participants`;
    },
    prepare: page => tab(page, 'Removed').click(),
    taps: ['Options: Cy', 'Readmit'],
    adds: ['Cy in Soup week: left'],
    removes: ['Cy in Soup week: removed'],
    shows: ['Participants', 'Di'],
    hides: ['Cy'],
    confirmation: 'Cy may join again.',
  },
];
