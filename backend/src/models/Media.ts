import { INSTANT, nullable, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const MEDIA = defineTable('media', {
  seq: SEQ,
  /** The key that records store. */
  id: TEXT,
  ownerId: TEXT,
  /**
   * A job deletes the files of a discarded photo. A reported one has left its record, and is kept
   * for the moderators.
   */
  purpose: oneOf<
    'unattached' | 'avatar' | 'proof' | 'post' | 'cover' | 'message' | 'reported' | 'discarded'
  >(),
  recordId: nullable(TEXT),
  fingerprint: TEXT,
  createdAt: INSTANT,
});

export type MediaRow = RowOf<typeof MEDIA>;
