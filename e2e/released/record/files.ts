import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { fixturePath } from '../releases.ts';

export function writeBytes(name: string, bytes: Buffer | string) {
  const file = fixturePath(name);
  mkdirSync(path.dirname(file), { recursive: true });
  // Never over an existing fixture: what a release wrote does not change.
  writeFileSync(file, bytes, { flag: 'wx' });
}

export function writeFixture(name: string, value: unknown) {
  const text = `${JSON.stringify(value, null, 2)}\n`;
  writeBytes(name, name.endsWith('.gz') ? gzipSync(text, { level: 9 }) : text);
}

export function pack(folder: string, archive: string) {
  const anonymous = ['--owner=0', '--group=0', '--numeric-owner'];
  writeBytes(archive, execFileSync('tar', ['-cz', ...anonymous, '-C', folder, '.']));
}
