import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { TestServer } from '../../../backend/src/testing/testServer.ts';

/** Runs the built `wlc` on the server's data and at its time, and gives what it printed. */
export async function wlc(server: TestServer, ...args: string[]) {
  const setClock = `--import=data:text/javascript,Date.now=()=>${server.now()}`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [setClock, require.resolve('../../../backend/dist/wlc.js'), ...args],
    { env: server.env },
  );
  return stdout;
}
