import { z } from 'zod';
import {
  accountSchema,
  changeEmailInput,
  changePasswordInput,
  deleteAccountInput,
  profileInput,
  publicProfileSchema,
  refreshInput,
  resetPasswordInput,
  signedInSchema,
  signInInput,
  signUpInput,
  tokensSchema,
} from '../schemas/account.ts';
import { homeSchema } from '../schemas/home.ts';
import type { Endpoint } from './endpoint.ts';

export const accountEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account',
    open: true,
    body: signUpInput,
    creates: true,
    reply: signedInSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    open: true,
    body: signInInput,
    reply: signedInSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    open: true,
    body: refreshInput,
    reply: tokensSchema,
  },
  signOut: { method: 'post', path: '/auth/logout', summary: 'End this sign-in' },
  resetPassword: {
    method: 'post',
    path: '/auth/reset',
    summary: 'Set a password with a reset code',
    open: true,
    body: resetPasswordInput,
  },
  changePassword: {
    method: 'post',
    path: '/account/password',
    summary: 'Change my password',
    body: changePasswordInput,
  },
  changeEmail: {
    method: 'post',
    path: '/account/email',
    summary: 'Change my e-mail address',
    body: changeEmailInput,
    reply: accountSchema,
  },
  getAccount: { method: 'get', path: '/account', summary: 'My account', reply: accountSchema },
  updateProfile: {
    method: 'patch',
    path: '/account',
    summary: 'Edit my profile',
    body: profileInput,
    reply: accountSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete my account',
    body: deleteAccountInput,
  },
  getDeletion: {
    method: 'get',
    path: '/users/{id}/deletion',
    summary: 'Whether an account was deleted; false for an unknown id',
    open: true,
    reply: z.object({ deleted: z.boolean() }),
  },
  getUser: {
    method: 'get',
    path: '/users/{id}',
    summary: "A member's public profile",
    reply: publicProfileSchema,
  },
  getHome: { method: 'get', path: '/home', summary: 'All that Home shows', reply: homeSchema },
} as const satisfies Record<string, Endpoint>;
