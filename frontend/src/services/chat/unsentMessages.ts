import { z } from 'zod';
import { disk, keysUnder, readAll, userKey } from '../../storage/disk.ts';
import { MIGRATIONS } from '../../storage/migrations.ts';
import { storedFormat } from '../../storage/storedFormat.ts';
import { keptPhotoName, OUTBOX_FOLDER, withOutboxLock } from '../outbox/outboxStorage.ts';
import { dropKeptPhoto, keepPhoto, openKeptPhoto } from '../photos/keptPhotos';
import type { LocalPhoto } from '../photos/types.ts';
import { serverNow } from '../serverClock.ts';

/** A message of mine that has not come back from the server. */
export interface UnsentMessage {
  id: string;
  text: string;
  photo: LocalPhoto | undefined;
}

const format = storedFormat(
  MIGRATIONS.unsentMessage,
  z.object({ id: z.string(), text: z.string(), writtenAt: z.number() }),
);

/** One person's unsent messages in one chat, kept across restarts. Only Retry sends them. */
export class UnsentMessages {
  private readonly folder: string;

  constructor(userId: string, challengeId: string) {
    // `dropStrayPhotos` keeps only the photos of items in a folder of the outbox's name.
    this.folder = userKey(userId, `chat/${challengeId}/${OUTBOX_FOLDER}`);
  }

  /** Newest first. */
  load(): Promise<UnsentMessage[]> {
    return withOutboxLock(async () =>
      Promise.all(
        (await readAll(await keysUnder(this.folder)))
          .flatMap(([, stored]) => format.decode(stored) ?? [])
          .sort((a, b) => b.writtenAt - a.writtenAt)
          .map(async ({ id, text }) => ({
            id,
            text,
            photo: await openKeptPhoto(keptPhotoName(id, 0)),
          })),
      ),
    );
  }

  add({ id, text, photo }: UnsentMessage): Promise<void> {
    return withOutboxLock(async () => {
      await (photo && keepPhoto(keptPhotoName(id, 0), photo));
      await format.write(this.folder + id, { id, text, writtenAt: serverNow() });
    });
  }

  remove({ id, photo }: UnsentMessage): Promise<void> {
    return withOutboxLock(async () => {
      await disk.removeItem(this.folder + id);
      await (photo && dropKeptPhoto(keptPhotoName(id, 0)));
    });
  }
}
