import { createChallenge, join, log } from './challenges.ts';
import { openChat } from './chat.ts';
import type { TestServer } from './testServer.ts';

// The owner has written the proof, post, comment and message. Owner, fellow and creator are in the
// challenges and the group; the leaver has left them; the moderator and outsider never joined.
export const ROLES = [
  'owner',
  'fellow',
  'creator',
  'moderator',
  'leaver',
  'outsider',
  'signedOut',
] as const;

export const CUP = { amountMl: 250, loggedAt: '2027-01-10T10:00:00Z', dayDate: '2027-01-10' };

export async function buildWorld(server: TestServer) {
  const [owner, fellow, creator, leaver, outsider] = await Promise.all(
    Array.from({ length: 5 }, () => server.member()),
  );
  const people = {
    owner: owner!,
    fellow: fellow!,
    creator: creator!,
    leaver: leaver!,
    outsider: outsider!,
    moderator: await server.moderator(),
    signedOut: server.visitor(),
  };
  const later = { startDate: '2027-01-20' };
  const running = await createChallenge(people.creator, {
    visibility: 'private',
    startDate: '2027-01-10',
  });
  const upcoming = await createChallenge(people.creator, { visibility: 'private', ...later });
  const open = await createChallenge(people.moderator, later);
  const group = await people.moderator.ok('POST /groups', { name: 'Running' });
  for (const member of [people.owner, people.fellow, people.creator, people.leaver]) {
    for (const challenge of [running, upcoming, open]) {
      await join(member, challenge);
      await (member === leaver && member.ok(`POST /challenges/${challenge.id}/leave`));
    }
    await (member !== leaver && member.ok(`POST /groups/${group.id}/join`));
  }
  const proof = await log(people.owner, running, 'Meal');
  const post = await people.owner.ok(`POST /groups/${group.id}/posts`, {
    title: 'Hello',
    description: 'All',
    imageKeys: [await people.owner.upload()],
  });
  const comment = await people.owner.ok(`POST /posts/${post.id}/comments`, { text: 'Me again' });
  const chat = await openChat(server.url, people.owner, running.id);
  const imageKey = await people.owner.upload();
  const message = await chat.say('Hello', { imageKey });
  chat.socket.close();
  const report = await people.fellow.ok('POST /reports', {
    targetType: 'comment',
    targetId: comment.id,
  });
  const cup = await people.owner.ok('POST /hydration/logs', CUP);
  return {
    ...people,
    cup,
    running,
    upcoming,
    open,
    group,
    proof,
    post,
    comment,
    message,
    imageKey,
    report,
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
