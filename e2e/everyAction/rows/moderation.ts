import { PASSWORD } from '../../../backend/src/testing/testServer.ts';
import { button, field } from '../../support/fixtures.ts';
import { chooseFromMenu } from '../../support/steps.ts';
import { BUTTON, FORM, type Action } from '../action.ts';
import { cooking, type World } from '../world.ts';

const profileOf = ({ id }: { id: string }) => `groups/member/${id}`;

async function suspended({ server, bo }: World, name: string) {
  const member = await server.member(name);
  await bo.ok(`PUT /users/${member.id}/suspension`, { reason: `${name} was unkind` });
  return member;
}

let suspendedEmail: string;

export const MODERATION_ACTIONS: Action[] = [
  {
    name: 'Suspend a member',
    route: 'suspendUser',
    manner: FORM,
    arrange: ({ server }) => server.member('Cy').then(profileOf),
    prepare: page => chooseFromMenu(page, 'Member options', 'Suspend'),
    types: { Reason: 'Unkind' },
    taps: ['Suspend'],
    adds: ['Cy is suspended: Unkind'],
    removes: ['Cy is signed in'],
    shows: [/^Suspended .+ Reason: Unkind$/],
    hides: ['Suspend Cy?'],
    confirmation: 'Suspended.',
  },
  {
    name: 'Lift a suspension',
    route: 'liftSuspension',
    manner: BUTTON,
    async arrange(world) {
      // Every moderator sees every suspension, so those of earlier attempts are cleared away.
      for (const { id } of (await world.bo.ok('GET /suspensions')).items) {
        await world.bo.ok(`DELETE /users/${id}/suspension`);
      }
      await suspended(world, 'Di');
      await suspended(world, 'Cy');
      return 'profile/suspensions';
    },
    taps: ['Lift suspension', 'Lift'],
    removes: ['Cy is suspended: Cy was unkind'],
    shows: ['Di was unkind'],
    hides: ['Cy was unkind'],
    confirmation: 'Suspension lifted.',
  },
  {
    name: 'Delete a suspended account',
    route: 'deleteSuspendedAccount',
    manner: FORM,
    async arrange(world) {
      suspendedEmail = (await suspended(world, 'Cy')).email;
      return null;
    },
    async prepare(page) {
      await field(page, 'E-mail').fill(suspendedEmail);
      await field(page, 'Password').fill(PASSWORD);
      await button(page, 'Sign in').click();
    },
    taps: ['Delete my account', 'Delete'],
    removes: [/^Cy has the e-mail/, /^Cy has the password/, /^Cy is suspended/],
    shows: ['Forgot your password?'],
    confirmation: 'Your account has been deleted.',
  },
  {
    name: 'Clear a name',
    route: 'clearName',
    manner: BUTTON,
    arrange: ({ server }) => server.member('Cy').then(profileOf),
    taps: ['Member options', 'Clear name', 'Clear'],
    adds: ['Someone is signed in', /^Someone has the e-mail/, /^Someone has the password/],
    removes: ['Cy is signed in', /^Cy has the e-mail/, /^Cy has the password/],
    shows: ['New member'],
    confirmation: 'Name cleared.',
  },
  {
    name: 'Clear an avatar',
    route: 'clearAvatar',
    manner: BUTTON,
    async arrange({ server }) {
      const cy = await server.member('Cy');
      await cy.ok('PATCH /account', { avatarKey: await cy.upload() });
      return profileOf(cy);
    },
    taps: ['Member options', 'Clear avatar', 'Clear'],
    removes: ['Cy has an avatar'],
    shows: ['C'],
    confirmation: 'Avatar cleared.',
  },
  {
    name: 'Block someone',
    route: 'blockUser',
    manner: BUTTON,
    arrange: world => cooking(world, world.bo).then(() => profileOf(world.bo)),
    taps: ['Member options', 'Block', 'Block'],
    adds: ['Ana blocks Bo'],
    shows: ['You have blocked them'],
    hides: ['Soup'],
    confirmation: 'Blocked.',
  },
  {
    name: 'Unblock someone',
    route: 'unblockUser',
    manner: BUTTON,
    async arrange({ server, ana, bo }) {
      for (const { id } of [await server.member('Cy'), bo]) {
        await ana.ok(`PUT /users/${id}/block`);
      }
      return 'profile/blocked';
    },
    taps: ['Unblock Bo'],
    removes: ['Ana blocks Bo'],
    shows: ['Cy'],
    hides: ['Bo'],
    confirmation: 'Unblocked.',
  },
  {
    name: 'Delete a group',
    route: 'deleteGroup',
    manner: BUTTON,
    arrange: async world => `groups/group/${(await cooking(world, world.bo)).group.id}`,
    taps: ['Delete group', 'Delete'],
    removes: [
      'Cooking is a group',
      'Ana is a member of Cooking',
      'Bo is a member of Cooking',
      'Bo posted Soup: Simmer it',
      'Bo posted Stew: Simmer it',
    ],
    shows: [/^(Groups|Not available)$/],
    hides: ['Soup', 'Leave group'],
    confirmation: 'Group deleted.',
  },
];
