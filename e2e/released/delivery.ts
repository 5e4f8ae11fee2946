import type { Client } from '../../backend/src/testing/client.ts';
import type { Queued } from './record/outbox.ts';
import { readBytes } from './releases.ts';

/** Devices come back the next day, while the photo that they uploaded is still kept. */
export const AWAY_MS = 20 * 60 * 60_000;

const download = async (owner: Client, key: string): Promise<string> =>
  (await owner.ok(`GET /media/${key}`)).toString('base64');

/** The server's record of a queued item, with its photos. Undefined until it is delivered. */
export async function deliveredRecord(owner: Client, { listPath, record: { id } }: Queued) {
  const { items } = await owner.ok(`GET ${listPath}?limit=100`);
  const record = items.find(candidate => candidate.id === id);
  const keys: string[] = record?.imageKeys ?? (record?.photoKey ? [record.photoKey] : []);
  return record && { ...record, photos: await Promise.all(keys.map(key => download(owner, key))) };
}

/** What `deliveredRecord` should find. The server re-encodes photos, so each is put through it. */
export async function expectedRecord(owner: Client, { record, photos }: Queued, device: string) {
  const served = photos.map(async ({ file, key }) =>
    download(owner, key ?? (await owner.upload(readBytes(device, file)))),
  );
  return { ...record, photos: await Promise.all(served) };
}
