import { issueResetCode } from '../../../backend/src/services/accounts/passwordChanges.ts';
import { PASSWORD } from '../../../backend/src/testing/testServer.ts';
import { button, field, tab } from '../../support/fixtures.ts';
import { addPhotos } from '../../support/steps.ts';
import { BUTTON, FORM, FORM_NEEDING_REPLY, type Action } from '../action.ts';
import { NEW_PASSWORD } from '../world.ts';

const EDIT_PROFILE: Action = {
  name: 'Edit the profile',
  route: 'updateProfile',
  manner: FORM,
  arrange: async () => 'profile',
  prepare: page => button(page, 'Edit profile').click(),
  types: { 'Goal (optional)': 'Run 5 km' },
  taps: ['Save'],
  adds: ['Ana has the goal Run 5 km'],
  shows: ['Badges', 'Run 5 km'],
  hides: ['Save'],
};

export const ACCOUNT_ACTIONS: Action[] = [
  {
    name: 'Sign up',
    route: 'signUp',
    manner: FORM,
    arrange: async () => null,
    async prepare(page, { ana }) {
      await tab(page, 'Sign up').click();
      await field(page, 'E-mail').fill(`new.${ana.email}`);
    },
    types: { Password: PASSWORD },
    taps: ['Create account'],
    adds: [
      'Someone is signed in',
      /^Someone has the e-mail new\./,
      `Someone has the password ${PASSWORD}`,
    ],
    shows: ['Set up your profile'],
  },
  {
    name: 'Sign in',
    route: 'signIn',
    manner: FORM_NEEDING_REPLY,
    arrange: ({ ana }) => ana.ok('POST /auth/logout').then(() => null),
    prepare: (page, { ana }) => field(page, 'E-mail').fill(ana.email),
    types: { Password: PASSWORD },
    taps: ['Sign in'],
    adds: ['Ana is signed in'],
    shows: ['Hello, Ana'],
  },
  {
    name: 'Sign out',
    route: 'signOut',
    manner: { ...BUTTON, retriedAfter: [] },
    needsNoAnswer: true,
    arrange: async () => 'profile',
    taps: ['Sign out', 'Sign out'],
    removes: ['Ana is signed in'],
    shows: ['Forgot your password?'],
  },
  {
    name: 'Reset the password',
    route: 'resetPassword',
    manner: FORM,
    arrange: async () => null,
    async prepare(page, { server, ana }) {
      await button(page, 'Forgot your password?').click();
      await field(page, 'E-mail').fill(ana.email);
      await field(page, 'Reset code').fill((await issueResetCode(server.context, ana.email))!);
    },
    types: { 'New password': NEW_PASSWORD },
    taps: ['Set password'],
    adds: [`Ana has the password ${NEW_PASSWORD}`],
    removes: ['Ana is signed in', `Ana has the password ${PASSWORD}`],
    shows: ['Forgot your password?'],
    confirmation: 'Password changed. Sign in with it.',
  },
  {
    name: 'Change the password',
    route: 'changePassword',
    manner: FORM,
    arrange: async () => 'change-password',
    types: { 'Current password': PASSWORD, 'New password': NEW_PASSWORD },
    taps: ['Save'],
    adds: [`Ana has the password ${NEW_PASSWORD}`],
    removes: [`Ana has the password ${PASSWORD}`],
    shows: ['Hello, Ana'],
    hides: ['Save'],
    confirmation: 'Password changed.',
  },
  {
    name: 'Change the e-mail',
    route: 'changeEmail',
    manner: FORM,
    arrange: async () => 'change-email',
    async prepare(page, { ana }) {
      await button(page, 'Save').waitFor();
      await field(page, 'E-mail').fill(`new.${ana.email}`);
    },
    types: { Password: PASSWORD },
    taps: ['Save'],
    adds: [/^Ana has the e-mail new\./],
    removes: [/^Ana has the e-mail member/],
    shows: ['Hello, Ana'],
    hides: ['Save'],
    confirmation: /^Your e-mail is new\./,
  },
  {
    name: 'Delete the account',
    route: 'deleteAccount',
    manner: FORM,
    arrange: async () => 'delete-account',
    types: { 'Your password': PASSWORD },
    taps: ['Delete my account'],
    removes: ['Ana is signed in', /^Ana has the e-mail/, /^Ana has the password/],
    shows: ['Forgot your password?'],
    hides: [/because your password was changed/],
    confirmation: 'Your account has been deleted.',
  },
  {
    name: 'Set up the profile',
    route: 'updateProfile',
    manner: FORM,
    arrange: ({ ana }) => ana.signUp(`new.${ana.email}`, PASSWORD).then(() => 'home'),
    types: { 'Display name': 'Ana' },
    taps: ['Continue'],
    adds: ['Ana is signed in', /^Ana has the e-mail/, /^Ana has the password/],
    removes: ['Someone is signed in', /^Someone has the e-mail/, /^Someone has the password/],
    shows: ['Hello, Ana'],
  },
  EDIT_PROFILE,
  {
    ...EDIT_PROFILE,
    name: 'Choose an avatar',
    route: 'uploadMedia',
    manner: FORM_NEEDING_REPLY,
    leadsUp: true,
    async prepare(page) {
      await button(page, 'Edit profile').click();
      await addPhotos(page, 1);
    },
    adds: ['Ana has the goal Run 5 km', 'Ana has an avatar'],
  },
  {
    ...EDIT_PROFILE,
    name: 'Edit the profile for longer than a token lasts',
    route: 'refresh',
    leadsUp: true,
    dawdlesMs: 16 * 60_000,
  },
];
