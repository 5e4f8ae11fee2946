import type { Visibility } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface ChallengeRow {
  seq: number;
  id: string;
  title: string;
  description: string;
  visibility: Visibility;
  /** Null unless public and not deleted. */
  month: string | null;
  /** Equals `month` on the featured one; its unique key allows no second. */
  featuredMonth: string | null;
  startDate: string;
  endDate: string;
  inviteCode: string | null;
  /** Null once that account is deleted. */
  creatorId: string | null;
  participantCount: number;
  /** Pending entries of active participants. */
  pendingCount: number;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export function defineChallenge(sequelize: Sequelize): Table<ChallengeRow> {
  return defineTable<ChallengeRow>(sequelize, 'challenges', {
    seq: 'seq',
    id: 'text',
    title: 'text',
    description: 'text',
    visibility: 'text',
    month: 'text',
    featuredMonth: 'text',
    startDate: 'text',
    endDate: 'text',
    inviteCode: 'text',
    creatorId: 'text',
    participantCount: 'number',
    pendingCount: 'number',
    createdAt: 'number',
    deletedAt: 'number',
  });
}
