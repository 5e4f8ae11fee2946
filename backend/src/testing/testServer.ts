import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import mysql from 'mysql2/promise';
import cron from 'node-cron';
import { readSettings } from '../config/settings.ts';
import { openContext, type Context } from '../context/context.ts';
import { startServer, type RunningServer } from '../server.ts';
import { setRole } from '../services/accounts/moderators.ts';
import { findProblems } from '../services/operations/check.ts';
import { Client } from './client.ts';
import { watchLockOrder } from './lockOrder.ts';
import { watchQueries } from './queryChecks.ts';

export const PASSWORD = 'correct horse battery';

interface Options {
  now?: string;
  /** The clock runs on from `now`, as a browser expects. Otherwise only `travelTo` moves it. */
  ticking?: boolean;
  env?: Record<string, string>;
  webBuildFolder?: string;
}

/** With DATABASE_URL set, each test server gets a database of its own on that MySQL server. */
export async function createScratchDatabase() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    return { url: '', drop: async () => {} };
  }
  const name = `wlc_test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const connection = await mysql.createConnection(serverUrl);
    await connection.query(statement).finally(() => connection.end());
  };
  await run(`CREATE DATABASE ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => run(`DROP DATABASE ${name}`) };
}

/** The real server on a scratch folder and a loopback port, with a clock that the test moves. */
export class TestServer {
  context!: Context;
  /** The server's settings, for a second node or a `wlc` command on the same data. */
  env!: Record<string, string>;
  /** What `watchQueries` and `watchLockOrder` have found since the start. */
  queryFaults = new Set<string>();
  private running!: RunningServer;
  private options: Options = {};
  private dropDatabase = async () => {};
  private setAt = { serverTime: 0, realTime: 0 };
  private signUps = 0;

  now = () => this.setAt.serverTime + (this.options.ticking ? Date.now() - this.setAt.realTime : 0);

  get url() {
    return this.running.url;
  }

  travelTo(instant: string | number) {
    this.setAt = { serverTime: new Date(instant).getTime(), realTime: Date.now() };
  }

  async start(options: Options = {}) {
    this.options = options;
    this.queryFaults.clear();
    this.travelTo(options.now ?? '2027-01-10T12:00:00Z');
    const database = await createScratchDatabase();
    this.dropDatabase = database.drop;
    this.env = {
      DATA_DIR: await mkdtemp(path.join(tmpdir(), 'wlc-test-')),
      DATABASE_URL: database.url,
      BEHIND_PROXY: 'true',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...options.env,
    };
    await this.resume();
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  /** Stops serving and keeps the data. */
  async halt() {
    await this.running.stop(0);
    await this.context.close();
  }

  /** Serves the same data on the same port again. */
  async resume() {
    this.context = await openContext(readSettings(this.env), { now: this.now, passwordCost: 4 });
    const report = (fault: string) => void this.queryFaults.add(fault);
    watchQueries(this.context.db.engine, report);
    if (this.context.settings.databaseUrl === null) {
      await watchLockOrder(this.context.db, report);
    }
    this.running = await startServer(this.context, this.options.webBuildFolder ?? tmpdir());
    // Hourly upkeep follows the real clock, and would finish a test's work behind its back.
    await Promise.all([...cron.getTasks().values()].map(async task => task.stop()));
  }

  async stop() {
    await this.halt();
    await this.dropDatabase();
    await rm(this.context.settings.dataDir, { recursive: true });
  }

  /** Someone who is not signed in. */
  visitor(timeZone?: string) {
    return new Client(this, timeZone);
  }

  /** A new account with its profile set up. */
  async member(displayName = 'Member', timeZone?: string) {
    this.signUps += 1;
    const client = this.visitor(timeZone);
    await client.signUp(`member${this.signUps}@example.com`, PASSWORD);
    await client.ok('PATCH /account', { displayName });
    return client;
  }

  async moderator(displayName = 'Moderator', timeZone?: string) {
    const client = await this.member(displayName, timeZone);
    await setRole(this.context, client.id, 'moderator');
    return client;
  }
}

/** Whatever a test did, all that is stored for speed must still match the records. */
export async function stopAndCheck(server: TestServer) {
  const problems = await findProblems(server.context).finally(() => server.stop());
  expect([...problems, ...server.queryFaults]).toEqual([]);
}

/** A fresh server for each Jest test of the file. */
export function serverPerTest(options?: Options) {
  const server = new TestServer();
  beforeEach(() => server.start(options));
  afterEach(() => stopAndCheck(server));
  return server;
}
