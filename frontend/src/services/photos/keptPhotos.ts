import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { LocalPhoto } from './types.ts';

// Queued photos live here because the system may empty the cache folder that the resizer writes
// to. They are known by name alone: iOS moves the folder when the app is updated.
const FOLDER = `${DocumentDirectoryPath}/outbox`;

export async function keepPhoto(name: string, { uri }: LocalPhoto): Promise<void> {
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  await copyFile(decodeURI(uri), `${FOLDER}/${name}`);
}

export async function openKeptPhoto(name: string): Promise<LocalPhoto | undefined> {
  return (await exists(`${FOLDER}/${name}`))
    ? { uri: encodeURI(`file://${FOLDER}/${name}`) }
    : undefined;
}

export function dropKeptPhoto(name: string): Promise<void> {
  return unlink(`${FOLDER}/${name}`);
}

export async function listKeptPhotos(): Promise<string[]> {
  return (await exists(FOLDER)) ? readdir(FOLDER) : [];
}
