import { sql } from '../../backend/src/database/sql.ts';
import type { Table } from '../../backend/src/database/table.ts';
import { ACTIVITIES } from '../../backend/src/models/Activity.ts';
import { BLOCKS } from '../../backend/src/models/Block.ts';
import { CHALLENGES } from '../../backend/src/models/Challenge.ts';
import { COMMENTS } from '../../backend/src/models/Comment.ts';
import { CREDENTIALS } from '../../backend/src/models/Credential.ts';
import { ENTRIES } from '../../backend/src/models/Entry.ts';
import { TOPIC_GROUPS } from '../../backend/src/models/Group.ts';
import { GROUP_MEMBERS } from '../../backend/src/models/GroupMember.ts';
import { HYDRATION_SETTINGS } from '../../backend/src/models/HydrationSettings.ts';
import { MESSAGES } from '../../backend/src/models/Message.ts';
import { PARTICIPATIONS } from '../../backend/src/models/Participation.ts';
import { POSTS } from '../../backend/src/models/Post.ts';
import { POST_LIKES } from '../../backend/src/models/PostLike.ts';
import { REPORTS } from '../../backend/src/models/Report.ts';
import { SIGN_INS } from '../../backend/src/models/SignIn.ts';
import { SUSPENSIONS } from '../../backend/src/models/Suspension.ts';
import { USERS } from '../../backend/src/models/User.ts';
import { WATER_LOGS } from '../../backend/src/models/WaterLog.ts';
import { passwordMatches } from '../../backend/src/services/accounts/passwords.ts';
import { PASSWORD, type TestServer } from '../../backend/src/testing/testServer.ts';
import { NEW_PASSWORD } from './world.ts';

/** Sentences by a key that names their record, so that a twin is a second fact. */
export type Facts = Map<string, string>;

const passwordsByHash = new Map<string, string>();

async function learnPasswords({ context }: TestServer) {
  for (const hash of await context.db.pluck(CREDENTIALS, 'passwordHash', sql`FROM credentials`)) {
    for (const password of [PASSWORD, NEW_PASSWORD]) {
      if (!passwordsByHash.has(hash) && (await passwordMatches(context, password, hash))) {
        passwordsByHash.set(hash, password);
      }
    }
  }
}

const withPhoto = (hasPhoto: unknown) => (hasPhoto ? ', with a photo' : '');

/** All that people have put on the server, from its database. Unattached uploads expire unseen. */
export async function factsOn(server: TestServer): Promise<Facts> {
  const { db } = server.context;
  const facts: Facts = new Map();
  const names: Record<string, string> = {};
  const named = (id: string, name: string) => (names[id] = name);

  async function describe<Row>(table: Table<Row>, say: (row: Row) => unknown[]) {
    for (const row of await db.select(table, sql`FROM ${table.name}`)) {
      const key = table.keyColumns.map(column => row[column as keyof Row]);
      const sentences = (row as { deletedAt?: number }).deletedAt ? [] : say(row).filter(Boolean);
      sentences.forEach(sentence => facts.set(`${key} ${sentence}`, String(sentence)));
    }
  }

  const signedIn = await db.pluck(SIGN_INS, 'userId', sql`FROM sign_ins`);
  await describe(USERS, ({ id, authId, displayName, goal, avatarKey, points }) => {
    const name = named(id, named(authId, displayName ?? 'Someone'));
    return [
      signedIn.includes(id) && `${name} is signed in`,
      goal && `${name} has the goal ${goal}`,
      avatarKey && `${name} has an avatar`,
      points && `${name} has ${points} points`,
    ];
  });
  await learnPasswords(server);
  await describe(CREDENTIALS, ({ authId, email, passwordHash }) => [
    `${names[authId]} has the e-mail ${email}`,
    `${names[authId]} has the password ${passwordsByHash.get(passwordHash)}`,
  ]);
  await describe(CHALLENGES, ({ id, title, description, visibility, ...challenge }) => [
    `${named(id, title)} is a ${visibility} challenge`,
    description && `${title} is about: ${description}`,
    challenge.inviteCode && `${title} has the code ${challenge.inviteCode}`,
    challenge.featuredMonth && `${title} is featured`,
  ]);
  await describe(ACTIVITIES, ({ id, challengeId, name }) => [
    names[challengeId] && `${names[challengeId]} asks for ${named(id, name)}`,
  ]);
  await describe(PARTICIPATIONS, ({ userId, challengeId, state }) => [
    names[challengeId] && `${names[userId]} in ${names[challengeId]}: ${state}`,
  ]);
  await describe(ENTRIES, ({ userId, activityId, status, photoKey, note, reason, audience }) => {
    const entry = `${names[userId]}'s ${names[activityId]}`;
    return [
      `${entry} is ${status}${withPhoto(photoKey)}`,
      note && `${entry} has the note ${note}`,
      reason && `${entry} has the reason ${reason}`,
      audience === 'both' && `${entry} is open to moderators`,
    ];
  });
  await describe(MESSAGES, ({ id, senderId, text, imageKey }) => [
    `${names[senderId!]} said ${named(id, text)}${withPhoto(imageKey)}`,
  ]);
  await describe(TOPIC_GROUPS, ({ id, name, description, coverKey }) => [
    `${named(id, name)} is a group${withPhoto(coverKey)}`,
    description && `${name} is about: ${description}`,
  ]);
  await describe(GROUP_MEMBERS, ({ userId, groupId }) => [
    `${names[userId]} is a member of ${names[groupId]}`,
  ]);
  await describe(POSTS, ({ id, authorId, title, description, imageKeys }) => [
    `${names[authorId]} posted ${named(id, title)}: ${description}${withPhoto(imageKeys !== '[]')}`,
  ]);
  await describe(POST_LIKES, ({ userId, postId }) => [`${names[userId]} likes ${names[postId]}`]);
  await describe(COMMENTS, ({ id, authorId, postId, text }) => [
    `${names[authorId]} commented on ${names[postId]}: ${named(id, text)}`,
  ]);
  await describe(REPORTS, ({ reporterId, targetId, reason, state }) => [
    state === 'open' && `${names[reporterId]} reports ${names[targetId]}: ${reason}`,
  ]);
  // A deleted account's suspension waits, unseen, for its erasure.
  const deleted = await db.pluck(
    USERS,
    'id',
    sql`FROM users WHERE deletionRequestedAt IS NOT NULL`,
  );
  await describe(SUSPENSIONS, ({ userId, reason }) => [
    !deleted.includes(userId) && `${names[userId]} is suspended: ${reason}`,
  ]);
  await describe(BLOCKS, ({ blockerId, blockedId }) => [
    `${names[blockerId]} blocks ${names[blockedId]}`,
  ]);
  await describe(HYDRATION_SETTINGS, ({ userId, goalMl, cupMl }) => [
    `${names[userId]} aims for ${goalMl} ml in cups of ${cupMl}`,
  ]);
  await describe(WATER_LOGS, ({ userId, amountMl }) => [`${names[userId]} drank ${amountMl} ml`]);
  return facts;
}

export function changesBetween(before: Facts, after: Facts) {
  const onlyIn = (facts: Facts, others: Facts) =>
    [...facts].flatMap(([key, sentence]) => (others.has(key) ? [] : sentence));
  return { added: onlyIn(after, before), removed: onlyIn(before, after) };
}
