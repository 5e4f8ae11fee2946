import type { TestServer } from '../../backend/src/testing/testServer.ts';

/** A group that Ana has joined, with one post of hers. */
export async function groupWithPost(server: TestServer) {
  const [moderator, ana] = [await server.moderator(), await server.member('Ana')];
  const group = await moderator.ok('POST /groups', { name: 'Running', description: 'Any pace' });
  await ana.ok(`POST /groups/${group.id}/join`);
  const write = (title: string) =>
    ana.ok(`POST /groups/${group.id}/posts`, { title, description: 'Round the lake' });
  return { moderator, ana, group, post: await write('First run'), write };
}
