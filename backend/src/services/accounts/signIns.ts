import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal, type Tokens } from '@wlc/domain';
import jwt from 'jsonwebtoken';
import { Op, type WhereOptions } from 'sequelize';
import { describeError } from '../../config/log.ts';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, writeInSteps } from '../../database/steps.ts';
import { SIGN_INS, type SignInRow } from '../../models/SignIn.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { settledWithin } from '../../time/deadlines.ts';
import { hashToken } from './passwords.ts';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const SIGN_IN_IDLE_MS = 90 * 24 * 60 * 60_000;
const SIGN_INS_KEPT = 100;
const USE_NOTED_EVERY_MS = 60_000;
const NOTING_WAIT_MS = 100;

const IDENTITY = USERS.as('u').pick('id', 'role').and(SIGN_INS.as('s').pickAs('id', 'signInId'));

function secondsNow({ now }: Context): number {
  return Math.floor(now() / 1000);
}

export function issueAccessToken(context: Context, signInId: string): string {
  return jwt.sign({ sid: signInId, iat: secondsNow(context) }, context.tokenSecret, {
    expiresIn: ACCESS_TOKEN_SECONDS,
  });
}

function signInIdOf(context: Context, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, context.tokenSecret, {
      algorithms: ['HS256'],
      clockTimestamp: secondsNow(context),
    });
    return (claims as { sid: string }).sid;
  } catch {
    throw new Refusal('unauthorized');
  }
}

/** Reads the sign-in and the role each time, so that a change holds from the next request. */
export async function identify(
  context: Context,
  accessToken: string,
): Promise<Omit<Caller, 'timeZone'>> {
  const caller = await context.db.first(
    IDENTITY,
    sql`FROM sign_ins s JOIN users u ON u.id = s.userId
    WHERE s.id = ${signInIdOf(context, accessToken)}`,
  );
  if (!caller) {
    throw new Refusal('unauthorized');
  }
  return caller;
}

/** Ends the account's least recently used sign-ins if it has too many. */
export async function beginSignIn(context: Context, tx: Writer, userId: string): Promise<Tokens> {
  const surplus = await tx.pluck(
    SIGN_INS,
    'id',
    sql`FROM sign_ins WHERE userId = ${userId}
    ORDER BY lastUsedAt DESC LIMIT ${ROWS_PER_STEP} OFFSET ${SIGN_INS_KEPT - 1}`,
  );
  if (surplus.length > 0) {
    await endSignIns(context, tx, { id: surplus });
  }
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await tx
    .model(SIGN_INS)
    .create(
      { id, userId, refreshTokenHash: hashToken(refreshToken), lastUsedAt: context.now() },
      { transaction: tx.transaction },
    );
  return { accessToken: issueAccessToken(context, id), refreshToken };
}

/** A refresh goes on without this write, so that reading outlasts a held lock or a full disk. */
function noteUse({ db, log }: Context, signInId: string, now: number): Promise<unknown> {
  const noted = db
    .write(tx => tx.execute(sql`UPDATE sign_ins SET lastUsedAt = ${now} WHERE id = ${signInId}`))
    .catch((error: unknown) => log.warn("a sign-in's use was not noted", describeError(error)));
  return settledWithin<unknown>(NOTING_WAIT_MS, noted, undefined);
}

/** The refresh token does not rotate, so a lost reply or a second tab locks nobody out. */
export async function refreshSignIn(context: Context, refreshToken: string): Promise<Tokens> {
  const now = context.now();
  const signIn = await context.db.first(
    SIGN_INS,
    sql`FROM sign_ins
    WHERE refreshTokenHash = ${hashToken(refreshToken)} AND lastUsedAt > ${now - SIGN_IN_IDLE_MS}`,
  );
  if (!signIn) {
    throw new Refusal('unauthorized');
  }
  await context.limits.consume('requests', signIn.userId);
  if (now - signIn.lastUsedAt >= USE_NOTED_EVERY_MS) {
    await noteUse(context, signIn.id, now);
  }
  return { accessToken: issueAccessToken(context, signIn.id), refreshToken };
}

/** Ends these sign-ins and closes their sockets. */
export async function endSignIns(
  { events }: Context,
  tx: Writer,
  where: WhereOptions<SignInRow>,
): Promise<void> {
  const { model, transaction } = tx;
  const ended = await model(SIGN_INS).findAll({ attributes: ['id'], where, transaction });
  await model(SIGN_INS).destroy({ where, transaction });
  tx.afterCommit(() =>
    events.publish({ type: 'signInsEnded', signInIds: ended.map(row => row.id) }),
  );
}

export function signOut(context: Context, caller: Caller): Promise<void> {
  return context.db.write(tx => endSignIns(context, tx, { id: caller.signInId }));
}

export function endIdleSignIns(context: Context): Promise<void> {
  const idleSince = context.now() - SIGN_IN_IDLE_MS;
  return writeInSteps(context.db, async tx => {
    const ids = await tx.pluck(
      SIGN_INS,
      'id',
      sql`FROM sign_ins WHERE lastUsedAt <= ${idleSince} LIMIT ${ROWS_PER_STEP}`,
    );
    if (ids.length > 0) {
      await endSignIns(context, tx, { id: ids, lastUsedAt: { [Op.lte]: idleSince } });
    }
    return ids.length === ROWS_PER_STEP;
  });
}
