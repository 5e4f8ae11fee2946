import type { EntryStatus, ProofAudience } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Flag, type Instant, type Table } from './table.ts';

export interface EntryRow {
  seq: number;
  id: string;
  challengeId: string;
  activityId: string;
  userId: string;
  dayDate: string;
  /** Part of a unique key. Null once rejected, which frees the slot. */
  slot: string | null;
  note: string | null;
  photoKey: string | null;
  status: EntryStatus;
  /** Stored, because a takeover by moderators leaves decided proofs as private as they were. */
  audience: ProofAudience;
  reviewerId: string | null;
  reason: string | null;
  resubmitOf: string | null;
  resubmittedLater: Flag;
  sentLate: Flag;
  reusedPhoto: Flag;
  loggedAt: Instant;
  createdAt: Instant;
  reviewedAt: Instant | null;
}

export function defineEntry(sequelize: Sequelize): Table<EntryRow> {
  return defineTable<EntryRow>(sequelize, 'entries', {
    seq: 'seq',
    id: 'text',
    challengeId: 'text',
    activityId: 'text',
    userId: 'text',
    dayDate: 'text',
    slot: 'text',
    note: 'text',
    photoKey: 'text',
    status: 'text',
    audience: 'text',
    reviewerId: 'text',
    reason: 'text',
    resubmitOf: 'text',
    resubmittedLater: 'number',
    sentLate: 'number',
    reusedPhoto: 'number',
    loggedAt: 'number',
    createdAt: 'number',
    reviewedAt: 'number',
  });
}
