import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { TestServer } from '../../../backend/src/testing/testServer.ts';
import { ROOT, scratchFolder } from '../../operations/installation.ts';
import { dumpDatabase } from '../mariadb.ts';
import { fixturePath } from '../releases.ts';
import { peopleOf, serveRecorded } from '../serving.ts';
import { recordBrowser } from './browser.ts';
import { buildCommunity, type Community } from './community.ts';
import { pack, writeBytes, writeFixture } from './files.ts';
import { recordPhone } from './phone.ts';
import { surveyApi } from './survey.ts';
import { wlc } from './wlc.ts';

const release = String(execFileSync('git', ['rev-parse', '--short=7', 'HEAD'])).trim();
if (existsSync(fixturePath(release))) {
  throw new Error(`${release} is recorded already.`);
}
if (!process.env.DATABASE_URL) {
  throw new Error('Set DATABASE_URL to a MariaDB server on which databases may be created.');
}

function emptyTablesIn(file: string) {
  const database = new Sqlite(file, { fileMustExist: true });
  const empty = database
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .pluck()
    .all()
    .filter(table => !database.prepare(`SELECT 1 FROM ${table}`).get());
  database.close();
  return empty;
}

/** Starts the halted server as the tests will, so that both have erased the same accounts. */
async function recordReplies(server: TestServer, community: Community, folder: string) {
  const people = await serveRecorded(server, community);
  writeFixture(`${folder}/community.json`, community);
  writeFixture(`${folder}/replies.json.gz`, await surveyApi(people, community));
}

const server = new TestServer();
afterEach(() => server.stop());

test('records a SQLite community, its backup, a phone and a browser', async () => {
  await server.start({
    env: { DATABASE_URL: '' },
    webBuildFolder: path.join(ROOT, 'frontend/dist'),
  });
  const community = await buildCommunity(server);
  expect(emptyTablesIn(path.join(server.env.DATA_DIR!, 'wlc.sqlite'))).toEqual([]);
  const people = peopleOf(server, community);
  await recordBrowser(server, people, community, `${release}/browser`);
  await recordPhone(server, people, community, `${release}/phone`);

  await server.halt();
  pack(server.env.DATA_DIR!, `${release}/sqlite/data.tar.gz`);
  const backup = scratchFolder();
  await wlc(server, 'backup', backup);
  pack(backup, `${release}/sqlite/backup.tar.gz`);
  await recordReplies(server, community, `${release}/sqlite`);
});

test('records a MariaDB community', async () => {
  await server.start();
  const community = await buildCommunity(server);
  expect(await wlc(server, 'check')).toContain('all in order');

  await server.halt();
  writeBytes(`${release}/mariadb/wlc.sql.gz`, gzipSync(dumpDatabase(server.env.DATABASE_URL!)));
  pack(server.env.DATA_DIR!, `${release}/mariadb/data.tar.gz`);
  await recordReplies(server, community, `${release}/mariadb`);
});
