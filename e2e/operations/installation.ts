import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { shiftDate } from '@wlc/domain';
import { createChallenge } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import { Client } from '../../backend/src/testing/client.ts';
import { createScratchDatabase, PASSWORD } from '../../backend/src/testing/testServer.ts';

export const ROOT = path.join(__dirname, '../..');

const folders: string[] = [];
const children: ChildProcess[] = [];

afterAll(async () => {
  await Promise.all(children.map(child => stop(child)));
  folders.forEach(folder => rmSync(folder, { recursive: true, force: true }));
});

export function scratchFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'wlc-operations-')));
  return folders.at(-1)!;
}

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A program that is ended, if need be, when the file's tests are over. */
export function launch(
  command: string,
  args: string[],
  options: { env?: NodeJS.ProcessEnv; cwd?: string } = {},
) {
  const child = Object.assign(spawn(command, args, options), { output: '' });
  [child.stdout, child.stderr].forEach(stream =>
    stream.on('data', chunk => (child.output += chunk)),
  );
  children.push(child);
  return child;
}

export async function stop(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'close');
  }
  return child.exitCode;
}

/** The built `wlc`, as an operator runs it, on the real clock. */
export class Installation {
  env: NodeJS.ProcessEnv;
  url = '';
  server!: ReturnType<typeof launch>;
  now = () => Date.now();
  private bin: string;
  private cwd = scratchFolder();

  constructor(settings: NodeJS.ProcessEnv = {}, bin = path.join(ROOT, 'backend/dist/wlc.js')) {
    this.bin = bin;
    this.env = {
      PATH: process.env.PATH,
      PORT: '0',
      BEHIND_PROXY: 'true',
      DATA_DIR: path.join(this.cwd, 'data'),
      ...settings,
    };
  }

  start(...args: string[]) {
    return launch(this.bin, args, { env: this.env, cwd: this.cwd });
  }

  async serve() {
    this.server = this.start('serve');
    this.url = await eventually(() => {
      expect(this.server.output).toContain('/app/');
      return /http\S+(?=\/app\/)/.exec(this.server.output)![0];
    }, 60_000);
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  wlc(...args: string[]) {
    return new Promise<{ code: unknown; output: string }>(resolve =>
      execFile(this.bin, args, { env: this.env, cwd: this.cwd }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, output: stdout + stderr }),
      ),
    );
  }

  /** Does `work`, and resolves to the most that the server and its children held together. */
  async peakMegabytesWithChildren(work: () => Promise<unknown>) {
    const pid = String(this.server.pid);
    let most = 0;
    const watch = setInterval(() => {
      const sizes = execFileSync('ps', ['-o', 'rss=', '--pid', pid, '--ppid', pid], {
        encoding: 'utf8',
      });
      most = Math.max(
        most,
        sizes.split('\n').reduce((sum, size) => sum + Number(size) / 1024, 0),
      );
    }, 25);
    await work().finally(() => clearInterval(watch));
    return most;
  }

  /** The most memory that the server has held at once. */
  get peakMegabytes() {
    return (
      Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${this.server.pid}/status`, 'utf8'))![1]) /
      1024
    );
  }
}

// It is about noon there, so no test meets midnight. The sign of an Etc zone is backwards.
const hoursPastNoon = new Date().getUTCHours() - 12;
const NOON_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

export function signUp(server: Client['server']) {
  return new Client(server, NOON_ZONE).signUp(`${crypto.randomUUID()}@example.com`, PASSWORD);
}

/** A private challenge that starts today. */
export function runningChallenge(creator: Client, changes: object = {}) {
  const startDate = new Date().toLocaleDateString('sv', { timeZone: NOON_ZONE });
  return createChallenge(creator, {
    visibility: 'private',
    startDate,
    endDate: shiftDate(startDate, 20),
    ...changes,
  });
}

/** A database of the test's own on MySQL. Without a server it fails, and does not pass on SQLite. */
export function createMysqlDatabase() {
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'Set DATABASE_URL to a MySQL or MariaDB server on which tests may create databases.',
    );
  }
  return createScratchDatabase();
}
