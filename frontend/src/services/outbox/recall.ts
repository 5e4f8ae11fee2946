import type { Recall } from '../../storage/outboxItems.ts';
import { showToast } from '../../store/overlays.ts';
import { call } from '../api/call.ts';
import { cacheChallenge } from '../cache/challengeCopies.ts';
import { evict } from '../cache/eviction.ts';
import { storeWaterLog } from '../hydration/waterLogs.ts';

/** Deletes the record of a discarded item, if it has one. An entry cannot be deleted, so its owner is told. */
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
    case 'entry': {
      const challenge = await call('getChallenge', { params: { id: of.challengeId } }, { userId });
      if (challenge.me?.marks.some(entry => entry.id === id)) {
        await cacheChallenge(challenge);
        showToast(`Too late to discard: ${of.activityName} had already been logged.`, 'warning');
      }
    }
  }
}
