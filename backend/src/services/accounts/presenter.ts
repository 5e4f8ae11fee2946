import {
  BADGES,
  levelOf,
  Refusal,
  type Account,
  type EarnedBadge,
  type Profile,
  type PublicProfile,
} from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import type { SuspensionRow } from '../../models/Suspension.ts';
import { USERS, type UserRow } from '../../models/User.ts';
import { USER_BADGES } from '../../models/UserBadge.ts';
import type { Caller } from '../../requests/caller.ts';
import { isoOf } from '../../time/instants.ts';
import { findUser } from '../lookups/otherUsers.ts';
import { findSuspension } from '../lookups/suspensions.ts';
import { presentPerson } from '../lookups/users.ts';
import { hasBlocked } from './blocks.ts';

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

async function presentProfile(db: Reader, user: UserRow): Promise<Profile> {
  return {
    ...presentPerson(user.id, user),
    level: levelOf(user.points),
    badges: await badgesOf(db, user.id),
  };
}

export function presentSuspension({
  reason,
  suspendedAt,
}: SuspensionRow): NonNullable<PublicProfile['suspension']> {
  return { reason, suspendedAt: isoOf(suspendedAt) };
}

export async function readPublicProfile(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<PublicProfile> {
  const user = await findUser(db, id);
  const suspension = caller.role === 'moderator' ? await findSuspension(db, id) : undefined;
  return {
    ...(await presentProfile(db, user)),
    blocked: await hasBlocked(db, caller.id, id),
    suspension: suspension ? presentSuspension(suspension) : null,
  };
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
    nameCleared:
      user.displayName === null && (await db.exists(sql`FROM cleared_names WHERE userId = ${id}`)),
    goal: user.goal,
    role: user.role,
    points: user.points,
    createdAt: isoOf(user.createdAt),
    deletionRequestedAt: isoOf(user.deletionRequestedAt),
  };
}
