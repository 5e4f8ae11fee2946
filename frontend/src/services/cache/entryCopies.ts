import {
  entrySummarySchema,
  type EntryStatus,
  type EntrySummary,
  type ProgressEntry,
} from '@wlc/domain';
import { sumBy } from 'es-toolkit/math';
import { activityOf } from '../challengeProgress.ts';
import { clearImageCache } from '../photos/imageCache';
import { CHALLENGE_HOLDERS, editChallenge, refreshChallenges } from './challengeCopies.ts';
import { refreshHome } from './home.ts';
import { cacheSaved } from './persistence.ts';
import { cancelFetches, editCached, headedBy, refresh, removeFromList } from './queryClient.ts';

// An entry of mine is cached in my list, and as a mark in each copy of its challenge.

/** Replaces or removes a mark. The score follows, in case the connection drops before a refetch. */
function setMark(challengeId: string, id: string, mark?: EntrySummary): void {
  editChallenge(challengeId, challenge => {
    const { me } = challenge;
    const marks = (me?.marks ?? []).filter(other => other.id !== id).concat(mark ?? []);
    const pointsOf = (status: EntryStatus): number =>
      sumBy(marks, entry =>
        entry.status === status ? (activityOf(challenge, entry)?.points ?? 0) : 0,
      );
    return {
      ...challenge,
      me: me && { ...me, marks, score: pointsOf('approved'), pendingPoints: pointsOf('pending') },
    };
  });
}

/** A phone's image cache cannot drop one photo, so all go, and are fetched again when shown. */
async function forgetPhotos(): Promise<void> {
  await clearImageCache().catch(() => undefined);
}

export async function cacheEntry(entry: ProgressEntry): Promise<void> {
  const { id, challengeId } = entry;
  await cancelFetches(...CHALLENGE_HOLDERS, 'listMyEntries');
  setMark(challengeId, id, entrySummarySchema.parse(entry));
  editCached('listMyEntries', headedBy(entry), { params: { id: challengeId } });
  refreshChallenges();
}

/** Takes a withdrawn entry off this device, with its note and photo. */
export async function forgetEntry(challengeId: string, id: string): Promise<void> {
  await cancelFetches(...CHALLENGE_HOLDERS, 'listMyEntries');
  setMark(challengeId, id);
  removeFromList('listMyEntries', entry => entry.id === id);
  editCached('getHome', home => ({
    ...home,
    notices: home.notices.filter(({ entryId }) => entryId !== id),
  }));
  refreshChallenges();
  // Home's copy holds the points, level and badges that show offline.
  void refreshHome();
  await forgetPhotos();
}

export async function forgetEntryPhoto(id: string): Promise<void> {
  await cancelFetches('listMyEntries');
  editCached('listMyEntries', page => ({
    ...page,
    items: page.items.map(entry => (entry.id === id ? { ...entry, photoKey: null } : entry)),
  }));
  refresh('listMyEntries');
  await Promise.all([forgetPhotos(), cacheSaved()]);
}
