import { createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, link, mkdir, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const OWNER_ONLY = { folder: 0o700, file: 0o600 } as const;

export interface DataFolder {
  database: string;
  media: string;
  /** Uploads as they arrived, for the moment until they are decoded. */
  incoming: string;
  /** Holds some space, to be given up when the disk is full. */
  ballast: string;
  secret: string;
  certificate: string;
  certificateKey: string;
  authority: string;
}

export function dataFolderAt(root: string): DataFolder {
  return {
    database: path.join(root, 'wlc.sqlite'),
    media: path.join(root, 'media'),
    incoming: path.join(root, 'incoming'),
    ballast: path.join(root, 'ballast'),
    secret: path.join(root, 'token-secret'),
    certificate: path.join(root, 'localhost.crt'),
    certificateKey: path.join(root, 'localhost.key'),
    authority: path.join(root, 'localhost-ca.crt'),
  };
}

export async function createDataFolder(root: string): Promise<DataFolder> {
  const folder = dataFolderAt(root);
  await mkdir(root, { recursive: true });
  // A folder that holds other things keeps its permissions; all that we put in it is owner-only.
  if ((await readdir(root)).length === 0) {
    await chmod(root, OWNER_ONLY.folder);
  }
  for (const inner of [folder.media, folder.incoming]) {
    await mkdir(inner, { recursive: true, mode: OWNER_ONLY.folder });
  }
  return folder;
}

/** Makes a file, or the names in a folder, outlast a power cut. */
export async function flush(fileOrFolder: string): Promise<void> {
  // Windows cannot flush a folder, and its file system journals names anyway.
  if (process.platform !== 'win32') {
    const handle = await open(fileOrFolder);
    await handle.sync().finally(() => handle.close());
  }
}

/** The key that signs access tokens, made on first use. */
export async function loadTokenSecret({ secret }: DataFolder): Promise<KeyObject> {
  if (!existsSync(secret)) {
    // A link appears whole and never replaces a file, so nodes that start together agree on one.
    const draft = `${secret}.${randomUUID()}`;
    await writeFile(draft, randomBytes(32), { mode: OWNER_ONLY.file, flush: true });
    await link(draft, secret)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST') {
          throw error;
        }
      })
      .finally(() => rm(draft));
  }
  return createSecretKey(await readFile(secret));
}
