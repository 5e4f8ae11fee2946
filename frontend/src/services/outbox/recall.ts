import { Refusal } from '@wlc/domain';
import type { Recall } from '../../storage/outboxItems.ts';
import { showToast } from '../../store/overlays.ts';
import { call } from '../api/call.ts';
import { forgetEntry } from '../cache/entryCopies.ts';
import { evict } from '../cache/eviction.ts';
import { isRefusal, isWorthKeeping } from '../failures.ts';
import { storeWaterLog } from '../hydration/waterLogs.ts';

/** Withdraws an entry. One that has not arrived is as good as withdrawn: the server will turn it away. */
export async function deleteEntry(userId: string, challengeId: string, id: string): Promise<void> {
  try {
    await call('withdrawEntry', { params: { id } }, { userId });
  } catch (error) {
    if (isRefusal(error, 'not_found')) {
      return;
    }
    throw error;
  }
  await forgetEntry(challengeId, id);
}

/** Deletes the record of a discarded item, if it has one. */
export async function recallRecord(userId: string, { recordId: id, of }: Recall): Promise<void> {
  switch (of.kind) {
    case 'post':
      await call('deletePost', { params: { id } }, { userId });
      return evict('getPost', id);
    case 'water':
      await call('deleteWaterLog', { params: { id } }, { userId });
      return storeWaterLog(id, undefined);
    case 'message':
      return call('deleteMessage', { params: { id } }, { userId });
    case 'entry':
      return deleteEntry(userId, of.challengeId, id).catch((error: unknown) => {
        // No screen lists a recall, so this is its only way to say that the entry stays.
        if (error instanceof Refusal && !isWorthKeeping(error)) {
          showToast(`${of.activityName} stays logged. ${error.message}`, 'danger');
        }
        throw error;
      });
  }
}
