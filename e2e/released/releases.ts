import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Each release has a folder here, named by its commit. */
export const RELEASES = readdirSync(__dirname).filter(name => /^[0-9a-f]{7,}$/.test(name));

export const fixturePath = (...parts: string[]) => path.join(__dirname, ...parts);

export function readBytes(...parts: string[]) {
  const file = fixturePath(...parts);
  return file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file);
}

export const readFixture = (...parts: string[]) => JSON.parse(String(readBytes(...parts)));

export function unpack(archive: string, folder: string) {
  mkdirSync(folder, { recursive: true });
  execFileSync('tar', ['-xzmf', fixturePath(archive), '-C', folder]);
  return folder;
}
