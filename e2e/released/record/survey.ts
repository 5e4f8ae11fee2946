import { getReplies, type Replies } from '../replies.ts';
import type { People } from '../serving.ts';
import type { Community } from './community.ts';

const ALL = 'limit=100';

const under = (root: string, ids: unknown[], tails: string[]) =>
  ids.flatMap(id => tails.map(tail => `${root}/${id}${tail}`));

function recordPaths(community: Community) {
  const { people, deletedPeople, challenges, groups, posts, pendingProofs } = community;
  const userIds = [...Object.values(people), ...deletedPeople].map(({ id }) => id);
  const proofIds = pendingProofs.map(({ id }) => id);
  return [
    '/account',
    '/home',
    '/hydration/settings',
    `/hydration/logs?${ALL}`,
    `/challenges?${ALL}`,
    `/challenges?month=2026-12&${ALL}`,
    `/challenges?mine=true&includeLeft=true&${ALL}`,
    `/reviews?${ALL}`,
    '/reviews/counts',
    `/groups?${ALL}`,
    `/reports?${ALL}`,
    ...under('/users', userIds, ['', '/deletion', `/posts?${ALL}`]),
    ...under('/challenges', Object.values(challenges), [
      '',
      `/entries?${ALL}`,
      `/messages?${ALL}`,
      `/participants?${ALL}`,
      `/participants?state=removed&${ALL}`,
      `/leaderboard?${ALL}`,
      `/leaderboard?week=1&${ALL}`,
    ]),
    `/challenges/${challenges.january}/leaderboard?week=2&${ALL}`,
    ...under('/reviews', proofIds, [`/earlier?${ALL}`]),
    ...under('/groups', Object.values(groups), ['', `/posts?${ALL}`]),
    ...under('/posts', Object.values(posts), ['', `/comments?${ALL}`]),
  ];
}

/** Everyone asks for every record and photo, so the refusals are recorded too. */
export async function surveyApi(people: People, community: Community) {
  const replies: Replies = {};
  async function ask(paths: string[]) {
    for (const [name, person] of Object.entries(people)) {
      replies[name] = { ...replies[name], ...(await getReplies(person, paths)) };
    }
  }
  await ask(recordPaths(community));
  const photoKeys = new Set(JSON.stringify(replies).match(/\b[0-9a-f]{32}\b/g));
  await ask(under('/media', [...photoKeys, community.toErase.photoKey], ['', '?size=thumb']));
  return replies;
}
