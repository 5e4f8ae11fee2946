import {
  BADGES,
  levelOf,
  mediaUrl,
  Refusal,
  type Account,
  type EarnedBadge,
  type Person,
  type PublicProfile,
} from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { UserRow } from '../../models/User.ts';
import type { UserBadgeRow } from '../../models/UserBadge.ts';
import { isoOf } from '../instants.ts';

/** What a list joins from `users` to show someone. */
export type PersonColumns = Pick<UserRow, 'displayName' | 'avatarKey'>;

export function presentName({ displayName, avatarKey }: PersonColumns): Omit<Person, 'id'> {
  return { displayName, avatarUrl: avatarKey && mediaUrl(avatarKey) };
}

export function presentPerson(id: string, columns: PersonColumns): Person {
  return { id, ...presentName(columns) };
}

/** Every write for a user takes this, so that none lands after the account is deleted. */
export async function lockUser(tx: Writer, id: string): Promise<UserRow> {
  const user = await tx.lock<UserRow>(sql`SELECT * FROM users WHERE id = ${id}`);
  if (!user || user.deletionRequestedAt !== null) {
    throw new Refusal('unauthorized');
  }
  return user;
}

async function badgesOf(db: Reader, userId: string): Promise<EarnedBadge[]> {
  const rows = await db.select<UserBadgeRow>(sql`
    SELECT * FROM user_badges WHERE userId = ${userId} ORDER BY earnedAt DESC, badgeCode`);
  return rows.map(({ badgeCode, earnedAt }) => ({
    code: badgeCode,
    title: BADGES[badgeCode].title,
    earnedAt: isoOf(earnedAt),
  }));
}

async function presentProfile(db: Reader, user: UserRow): Promise<PublicProfile> {
  return {
    ...presentPerson(user.id, user),
    level: levelOf(user.points),
    badges: await badgesOf(db, user.id),
  };
}

export async function readPublicProfile(db: Reader, id: string): Promise<PublicProfile> {
  const user = await db.first<UserRow>(
    sql`SELECT * FROM users WHERE id = ${id} AND deletionRequestedAt IS NULL`,
  );
  if (!user) {
    throw new Refusal('not_found');
  }
  return presentProfile(db, user);
}

export async function readAccount(db: Reader, id: string): Promise<Account> {
  const user = await db.first<UserRow & { email: string }>(sql`
    SELECT u.*, c.email FROM users u JOIN credentials c ON c.authId = u.authId WHERE u.id = ${id}`);
  if (!user) {
    throw new Refusal('unauthorized');
  }
  return {
    ...(await presentProfile(db, user)),
    authId: user.authId,
    email: user.email,
    goal: user.goal,
    role: user.role,
    points: user.points,
    createdAt: isoOf(user.createdAt),
    deletionRequestedAt: isoOf(user.deletionRequestedAt),
  };
}
