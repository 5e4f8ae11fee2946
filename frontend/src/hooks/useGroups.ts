import { mapEdit, type Group } from '@wlc/domain';
import { call } from '../services/api/call.ts';
import { evict } from '../services/cache/eviction.ts';
import { cachedHome, refreshHome } from '../services/cache/home.ts';
import { cancelFetches, editCached, refresh } from '../services/cache/queryClient.ts';
import { isForbiddenOrNotFound } from '../services/failures.ts';
import {
  describePhotos,
  keysOf,
  photosWithKeys,
  saveWithPhotos,
  withUploadedPhotos,
} from '../services/photos/formPhotos.ts';
import type { ChosenPhoto } from '../services/photos/types.ts';
import type { RecordCreator } from '../services/recordCreator.ts';
import type { EditedRecord, RecordEditor } from '../services/recordEditor.ts';
import { usePages, useRecord, withItemsFromHome, type Loaded, type Paged } from './useQueries.ts';

export function useGroups(): Paged<Group> {
  return withItemsFromHome(usePages('listGroups'), home => home.groups);
}

/** Offline, a group never opened is still known from Home or the list. */
export function useGroup(id: string): Loaded<Group> {
  const group = useRecord('getGroup', { params: { id } });
  const listed = usePages('listGroups', {}, { enabled: false }).data?.find(
    other => other.id === id,
  );
  const { home, updatedAt } = cachedHome();
  const onHome =
    updatedAt > group.updatedAt ? home?.groups.find(other => other.id === id) : undefined;
  return isForbiddenOrNotFound(group.error)
    ? group
    : { ...group, data: onHome ?? group.data ?? listed };
}

async function cacheGroup(group: Group): Promise<void> {
  const { id, joined } = group;
  await cancelFetches('getGroup', 'getHome');
  editCached('getGroup', () => group, { params: { id } });
  editCached('listGroups', page => ({
    ...page,
    items: page.items.map(other => (other.id === id ? group : other)),
  }));
  editCached('getHome', home => ({
    ...home,
    groups: home.groups.filter(other => other.id !== id).concat(joined ? group : []),
  }));
  refresh('getGroup');
  void refreshHome();
}

export async function setMembership(group: Group, joined: boolean): Promise<void> {
  await call(joined ? 'joinGroup' : 'leaveGroup', { params: { id: group.id } });
  await cacheGroup({ ...group, joined });
}

export async function deleteGroup(id: string): Promise<void> {
  await call('deleteGroup', { params: { id } });
  await cancelFetches('listGroups', 'getHome');
  evict('getGroup', id);
  void refreshHome();
}

export interface GroupValues extends Pick<Group, 'name' | 'description'> {
  photos: ChosenPhoto[];
}

export function groupValuesOf({
  name = '',
  description = '',
  coverKey,
}: Partial<Group> = {}): GroupValues {
  return { name, description, photos: photosWithKeys(coverKey) };
}

function editedGroup(id: string): EditedRecord<GroupValues> {
  return {
    describe: { photos: describePhotos },
    fetch: async () => groupValuesOf(await call('getGroup', { params: { id } })),
    async send(edit) {
      const body = mapEdit(edit, ({ name, description, photos }: Partial<GroupValues>) => ({
        name,
        description,
        coverKey: photos && (keysOf(photos)[0] ?? null),
      }));
      await cacheGroup(await call('updateGroup', { params: { id }, body }));
    },
  };
}

export function updateGroup(
  id: string,
  editor: RecordEditor<GroupValues>,
  values: GroupValues,
): Promise<void> {
  return saveWithPhotos(editor, values, editedGroup(id));
}

/** Resolves to false if an earlier try with this id had arrived, and that group has been deleted. */
export function createGroup(
  id: string,
  creator: RecordCreator<GroupValues>,
  { photos: chosen, ...text }: GroupValues,
): Promise<boolean> {
  return withUploadedPhotos(chosen, async photos => {
    const [values, body] = [
      { ...text, photos },
      { id, ...text, coverKey: photos[0]?.key },
    ];
    if ('deleted' in (await creator.create(values, () => call('createGroup', { body })))) {
      return false;
    }
    await creator.correct(values, editedGroup(id));
    return true;
  });
}
