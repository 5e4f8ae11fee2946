import type { ReportTargetType } from '@wlc/domain';
import { nullable, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** An item as it read when it was reported. It is kept until the reports are resolved. */
export const REPORTED_COPIES = defineTable('reported_copies', {
  seq: SEQ,
  targetId: TEXT,
  targetType: oneOf<ReportTargetType>(),
  authorId: nullable(TEXT),
  title: nullable(TEXT),
  text: TEXT,
  /** A JSON array. */
  imageKeys: TEXT,
});

export type ReportedCopyRow = RowOf<typeof REPORTED_COPIES>;
