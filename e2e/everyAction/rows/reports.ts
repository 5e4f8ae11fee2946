import { join } from '../../../backend/src/testing/challenges.ts';
import { chooseFromMenu } from '../../support/steps.ts';
import { BUTTON, FORM, type Action } from '../action.ts';
import { chatOfTwoMessages, cooking, soupWeek, type World } from '../world.ts';

async function twoReports(world: World) {
  const { ana, bo, server } = world;
  // Every moderator sees every report, so those of earlier attempts are cleared away.
  for (const { id } of (await ana.ok('GET /reports')).items) {
    await ana.ok(`POST /reports/${id}/resolve`, { action: 'keep' });
  }
  const { soup, stew } = await cooking(world, bo);
  const cy = await server.member('Cy');
  for (const { id } of [soup, stew]) {
    await cy.ok('POST /reports', { targetType: 'post', targetId: id, reason: 'Spam' });
  }
  return 'profile/reports';
}

function report(
  kind: string,
  text: string,
  arrange: Action['arrange'],
  menu = `Options: ${text}`,
): Action {
  return {
    name: `Report a ${kind}`,
    route: 'createReport',
    manner: FORM,
    arrange,
    prepare: page => chooseFromMenu(page, menu, 'Report'),
    types: { 'Reason (optional)': 'Too salty' },
    taps: ['Report'],
    adds: [`Ana reports ${text}: Too salty`],
    shows: [text],
    hides: [`Report this ${kind}`],
    confirmation: 'Reported. A moderator will take a look.',
  };
}

export const REPORT_ACTIONS: Action[] = [
  report(
    'post',
    'Soup',
    async world => `groups/group/${(await cooking(world, world.bo)).group.id}`,
  ),
  report('comment', 'Tasty', async world => {
    const { soup } = await cooking(world, world.bo);
    await world.bo.ok(`POST /posts/${soup.id}/comments`, { text: 'Tasty' });
    return `groups/post/${soup.id}`;
  }),
  report('message', 'Evening', world => chatOfTwoMessages(world, world.bo)),
  report('profile', 'Bo', async ({ bo }) => `groups/member/${bo.id}`, 'Member options'),
  report(
    'challenge',
    'Soup week',
    async ({ ana, bo }) => `challenges/challenge/${(await join(ana, await soupWeek(bo))).id}`,
    'Challenge options',
  ),
  {
    name: "Remove someone's post where it is read",
    route: 'deletePost',
    manner: BUTTON,
    arrange: async world => `groups/group/${(await cooking(world, world.bo)).group.id}`,
    taps: ['Options: Soup', 'Remove', 'Remove'],
    removes: ['Bo posted Soup: Simmer it'],
    shows: ['Cooking', 'Stew'],
    hides: ['Soup'],
    confirmation: 'Removed.',
  },
  {
    name: 'Keep a reported post',
    route: 'resolveReport',
    manner: BUTTON,
    arrange: twoReports,
    taps: ['Keep'],
    removes: ['Cy reports Soup: Spam'],
    shows: ['Stew'],
    hides: ['Soup'],
    confirmation: 'Kept.',
  },
  {
    name: 'Remove a reported post',
    route: 'resolveReport',
    manner: BUTTON,
    arrange: twoReports,
    taps: ['Remove', 'Remove'],
    removes: ['Bo posted Soup: Simmer it', 'Cy reports Soup: Spam'],
    shows: ['Reports', 'Stew'],
    hides: ['Soup'],
    confirmation: 'Removed.',
  },
];
