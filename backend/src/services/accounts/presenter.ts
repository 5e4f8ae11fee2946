import {
  BADGES,
  levelOf,
  Refusal,
  type Account,
  type EarnedBadge,
  type PublicProfile,
} from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS, type UserRow } from '../../models/User.ts';
import { USER_BADGES } from '../../models/UserBadge.ts';
import { isoOf } from '../../time/instants.ts';
import { presentPerson } from '../lookups/users.ts';

const ACCOUNT = USERS.as('u').and(CREDENTIALS.as('c').pick('email'));

async function badgesOf(db: Reader, userId: string): Promise<EarnedBadge[]> {
  const rows = await db.select(
    USER_BADGES,
    sql`FROM user_badges WHERE userId = ${userId} ORDER BY earnedAt DESC, badgeCode`,
  );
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
  const user = await db.first(
    USERS,
    sql`FROM users WHERE id = ${id} AND deletionRequestedAt IS NULL`,
  );
  if (!user) {
    throw new Refusal('not_found');
  }
  return presentProfile(db, user);
}

export async function readAccount(db: Reader, id: string): Promise<Account> {
  const user = await db.first(
    ACCOUNT,
    sql`FROM users u JOIN credentials c ON c.authId = u.authId WHERE u.id = ${id}`,
  );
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
