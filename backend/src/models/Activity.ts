import type { Activity } from '@wlc/domain';
import { FLAG, INTEGER, oneOf, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const ACTIVITIES = defineTable('activities', {
  id: primaryKey(TEXT),
  challengeId: TEXT,
  position: INTEGER,
  name: TEXT,
  points: INTEGER,
  proofRequired: FLAG,
  frequency: oneOf<Activity['frequency']>(),
});

export type ActivityRow = RowOf<typeof ACTIVITIES>;
