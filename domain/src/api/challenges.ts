import { z } from 'zod';
import { challengeChanges, challengeInput, challengeSchema } from '../schemas/challenge.ts';
import {
  monthField,
  numberParameter,
  pageOf,
  pageQuery,
  tombstoneSchema,
} from '../schemas/fields.ts';
import { joinByCodeInput } from '../schemas/inviteCode.ts';
import { leaderboardSchema, participantQuery, participantSchema } from '../schemas/leaderboard.ts';
import type { Endpoint } from './endpoint.ts';

export const challengeEndpoints = {
  listChallenges: {
    method: 'get',
    path: '/challenges',
    summary: "A month's public challenges (this month's by default), or mine",
    query: pageQuery.extend({
      month: monthField.optional(),
      mine: z.enum(['true', 'false']).optional(),
      includeLeft: z.enum(['true', 'false']).optional(),
    }),
    reply: pageOf(challengeSchema),
  },
  createChallenge: {
    method: 'post',
    path: '/challenges',
    summary: 'Create a private challenge, or publish a public one',
    body: challengeInput,
    creates: true,
    reply: challengeSchema.or(tombstoneSchema),
  },
  joinByCode: {
    method: 'post',
    path: '/challenges/join',
    summary: 'Join a private challenge',
    body: joinByCodeInput,
    creates: true,
    reply: challengeSchema,
  },
  getChallenge: {
    method: 'get',
    path: '/challenges/{id}',
    summary: 'One challenge',
    reply: challengeSchema,
  },
  updateChallenge: {
    method: 'patch',
    path: '/challenges/{id}',
    summary: 'Edit a challenge before it starts',
    body: challengeChanges,
    reply: challengeSchema,
  },
  deleteChallenge: {
    method: 'delete',
    path: '/challenges/{id}',
    summary: 'Delete a challenge that nobody else is in',
  },
  featureChallenge: {
    method: 'post',
    path: '/challenges/{id}/feature',
    summary: "Make it its month's featured challenge",
    reply: challengeSchema,
  },
  replaceInviteCode: {
    method: 'post',
    path: '/challenges/{id}/invite-code',
    summary: 'Replace the invite code',
    reply: challengeSchema,
  },
  joinChallenge: {
    method: 'post',
    path: '/challenges/{id}/join',
    summary: 'Join a public challenge',
    creates: true,
    reply: challengeSchema,
  },
  leaveChallenge: { method: 'post', path: '/challenges/{id}/leave', summary: 'Leave a challenge' },
  listParticipants: {
    method: 'get',
    path: '/challenges/{id}/participants',
    summary: 'Participants by join time, by name when searched, or the quietest first',
    query: participantQuery,
    reply: pageOf(participantSchema),
  },
  removeParticipant: {
    method: 'delete',
    path: '/challenges/{id}/participants/{userId}',
    summary: 'Remove a participant, or someone who has left',
  },
  readmitParticipant: {
    method: 'post',
    path: '/challenges/{id}/participants/{userId}/readmit',
    summary: 'Let a removed participant join again or, after the end, put them back',
  },
  askModerator: {
    method: 'post',
    path: '/challenges/{id}/ask-moderator',
    summary: 'Open my overdue entries to moderators as well as the creator',
    reply: challengeSchema,
  },
  getLeaderboard: {
    method: 'get',
    path: '/challenges/{id}/leaderboard',
    summary: 'Ranks for the whole challenge or one week',
    query: pageQuery.extend({
      week: numberParameter({ min: 1, max: 9 }).optional(),
      around: z.literal('me').optional(),
    }),
    reply: leaderboardSchema,
  },
  getResultsCsv: {
    method: 'get',
    path: '/challenges/{id}/results.csv',
    summary: 'The results, for a spreadsheet',
    download: 'text/csv',
  },
} as const satisfies Record<string, Endpoint>;
