import { call } from './api/call.ts';
import { evictWritingsOf, WRITINGS } from './cache/eviction.ts';
import { cacheSaved } from './cache/persistence.ts';
import { cancelFetches, editCached, refresh, removeFromList } from './cache/queryClient.ts';

type BlockListener = (userId: string, blocked: boolean) => void;

const listeners = new Set<BlockListener>();

/** For what holds messages outside the cache. Returns the way to stop. */
export function onBlockChange(listener: BlockListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Brings this device into line with a block that the server has made or lifted. */
export async function applyBlock(id: string, blocked: boolean): Promise<void> {
  const affected = [...WRITINGS, 'getUser', 'listBlocks'] as const;
  await cancelFetches(...affected);
  editCached('getUser', member => ({ ...member, blocked }), { params: { id } });
  if (blocked) {
    evictWritingsOf(id);
  } else {
    removeFromList('listBlocks', person => person.id === id);
  }
  listeners.forEach(listener => listener(id, blocked));
  refresh(...affected);
  await cacheSaved();
}

export async function setBlocked(id: string, blocked: boolean): Promise<void> {
  await call(blocked ? 'blockUser' : 'unblockUser', { params: { id } });
  await applyBlock(id, blocked);
}
