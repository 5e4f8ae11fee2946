import { rmSync } from 'node:fs';
import type { Client } from '../../backend/src/testing/client.ts';
import type { TestServer } from '../../backend/src/testing/testServer.ts';
import type { Community } from './record/community.ts';
import { readFixture, unpack } from './releases.ts';

export type People = Record<keyof Community['people'], Client>;

/** Each holds the tokens that the release gave them. */
export function peopleOf(server: TestServer, { people }: Community) {
  return Object.fromEntries(
    Object.entries(people).map(([name, person]) => [name, Object.assign(server.visitor(), person)]),
  ) as People;
}

/** Serves the data that `server.env` names, with the clock at the moment of its recording. */
export async function serveRecorded(server: TestServer, community: Community) {
  server.travelTo(community.recordedAt);
  // A start erases deleted accounts in the background, and only a halt waits for that.
  await server.resume();
  await server.halt();
  await server.resume();
  return peopleOf(server, community);
}

/** Gives a running test server a copy of the release's SQLite data folder in place of its own. */
export async function switchToRelease(server: TestServer, release: string) {
  await server.halt();
  server.env.DATABASE_URL = '';
  rmSync(server.env.DATA_DIR!, { recursive: true });
  unpack(`${release}/sqlite/data.tar.gz`, server.env.DATA_DIR!);
  return serveRecorded(server, readFixture(release, 'sqlite/community.json'));
}
