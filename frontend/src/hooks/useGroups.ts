import type { Group } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { keyOf } from '../services/api/media.ts';
import { editCached, refresh } from '../services/cache/queryClient.ts';
import { isForbiddenOrNotFound } from '../services/failures.ts';
import type { ChosenPhoto } from '../services/photos/types.ts';
import { usePages, useRecord, type Loaded, type Paged } from './useQueries.ts';

export function useGroups(): Paged<Group> {
  return usePages('listGroups');
}

/** Offline, a group never opened is still known from the list. */
export function useGroup(id: string): Loaded<Group> {
  const group = useRecord('getGroup', { params: { id } });
  const listed = usePages('listGroups', {}, { enabled: false }).data?.find(
    other => other.id === id,
  );
  return isForbiddenOrNotFound(group.error) ? group : { ...group, data: group.data ?? listed };
}

export async function setMembership(id: string, joined: boolean): Promise<void> {
  await call(joined ? 'joinGroup' : 'leaveGroup', { params: { id } });
  editCached('getGroup', group => ({ ...group, joined }), { params: { id } });
  refresh('getGroup');
}

export async function saveGroup(
  way: 'createGroup' | 'updateGroup',
  { id, ...text }: Pick<Group, 'id' | 'name' | 'description'>,
  cover: ChosenPhoto | undefined,
): Promise<void> {
  const coverKey = cover ? await keyOf(cover) : null;
  await call(way, { params: { id }, body: { id, ...text, coverKey } });
}
