import type { ParticipationState } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface ParticipationRow {
  userId: string;
  challengeId: string;
  /** Of the first join, like `timeZone`. */
  joinedAt: Instant;
  timeZone: string;
  score: number;
  state: ParticipationState;
}

export function defineParticipation(sequelize: Sequelize): Table<ParticipationRow> {
  return defineTable<ParticipationRow>(sequelize, 'participations', {
    userId: 'key',
    challengeId: 'key',
    joinedAt: 'number',
    timeZone: 'text',
    score: 'number',
    state: 'text',
  });
}
