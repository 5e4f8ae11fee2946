import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverPerTest } from '../testing/testServer.ts';

const webBuildFolder = mkdtempSync(path.join(tmpdir(), 'wlc-test-'));
const server = serverPerTest({ webBuildFolder });
afterAll(() => rmSync(webBuildFolder, { recursive: true }));

test('a script is read once, and sent compressed only to those who ask for that', async () => {
  const [file, text] = [path.join(webBuildFolder, 'assets/app-1.js'), 'start();'.repeat(1000)];
  async function get(encoding: string) {
    const reply = await fetch(`${server.url}/app/assets/app-1.js`, {
      headers: { 'Accept-Encoding': encoding },
    });
    return [reply.status, reply.headers.get('Content-Encoding'), (await reply.text()) === text];
  }
  expect(await get('identity')).toEqual([404, null, false]);
  mkdirSync(path.dirname(file));
  writeFileSync(file, text);
  expect(await get('gzip, br')).toEqual([200, 'gzip', true]);
  rmSync(file);
  expect(await get('identity')).toEqual([200, null, true]);
});
