import type { Writer } from '../../database/database.ts';
import { refreshReportedItem } from './counting.ts';

export function refreshHiding(tx: Writer, postId: string): Promise<void> {
  return refreshReportedItem(tx, { targetType: 'post', targetId: postId });
}
