import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface MediaRow {
  seq: number;
  /** The key that records store. */
  id: string;
  ownerId: string;
  /** A job deletes the files of a discarded one. */
  purpose: 'unattached' | 'avatar' | 'proof' | 'post' | 'cover' | 'message' | 'discarded';
  recordId: string | null;
  fingerprint: string;
  createdAt: Instant;
}

export function defineMedia(sequelize: Sequelize): Table<MediaRow> {
  return defineTable<MediaRow>(sequelize, 'media', {
    seq: 'seq',
    id: 'text',
    ownerId: 'text',
    purpose: 'text',
    recordId: 'text',
    fingerprint: 'text',
    createdAt: 'number',
  });
}
