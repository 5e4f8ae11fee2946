import {
  fieldRefusal,
  weekCount,
  withSharedRanks,
  type Leaderboard,
  type LeaderboardRow,
  type PageQuery,
} from '@wlc/domain';
import { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { STANDINGS, type StandingRow } from '../../models/Standing.ts';
import type { Caller } from '../../requests/caller.ts';
import { readCursor, writeCursor } from '../../requests/paging.ts';
import { findChallengeFor, hasFinalResults } from '../lookups/challenges.ts';
import { PERSON, presentName } from '../lookups/users.ts';
import { requireListAccess } from '../permissions/permissions.ts';
import { pendingWith } from './pendingResults.ts';
import { rankOf, WHOLE_CHALLENGE } from './standings.ts';

const BOARD_ROW = STANDINGS.as('s').pick('userId', 'score', 'joinedAt').and(PERSON);

const cursorShape = z.object({
  direction: z.enum(['below', 'above']),
  score: z.int(),
  joinedAt: z.int(),
  userId: z.string(),
});
type Direction = z.infer<typeof cursorShape>['direction'];
type Position = Pick<StandingRow, 'score' | 'joinedAt' | 'userId'>;
type Row = RowOf<typeof BOARD_ROW>;
type Query = PageQuery & { week?: number; around?: 'me' };

interface Board {
  db: Reader;
  challenge: ChallengeRow;
  week: number;
}

const ABOVE_EVERYONE: Position = { score: 1e9, joinedAt: 0, userId: '' };

const WALKS = {
  below: { later: sql`>`, worse: sql`<`, byJoin: sql`ASC`, byScore: sql`DESC` },
  above: { later: sql`<`, worse: sql`>`, byJoin: sql`DESC`, byScore: sql`ASC` },
};

function rowsWhere({ db, challenge, week }: Board, rest: Sql): Promise<Row[]> {
  return db.select(
    BOARD_ROW,
    sql`FROM standings s JOIN users u ON u.id = s.userId
    WHERE s.challengeSeq = ${challenge.seq} AND s.week = ${week} AND u.deletionRequestedAt IS NULL
      AND ${rest}`,
  );
}

/** Rows next to a position, nearest first. Ties, then other scores: each is one index range. */
async function walk(
  board: Board,
  direction: Direction,
  { score, joinedAt, userId }: Position,
  count: number,
): Promise<Row[]> {
  const { later, worse, byJoin, byScore } = WALKS[direction];
  const joinOrder = sql`s.joinedAt ${byJoin}, s.userId ${byJoin}`;
  const ties = await rowsWhere(
    board,
    sql`s.score = ${score} AND s.joinedAt ${later}= ${joinedAt}
      AND (s.joinedAt <> ${joinedAt} OR s.userId ${later} ${userId})
      ORDER BY ${joinOrder} LIMIT ${count}`,
  );
  return ties.length === count
    ? ties
    : ties.concat(
        await rowsWhere(
          board,
          sql`s.score ${worse} ${score} ORDER BY s.score ${byScore}, ${joinOrder} LIMIT ${count - ties.length}`,
        ),
      );
}

interface Window {
  rows: Row[];
  moreAbove: boolean;
  moreBelow: boolean;
}

async function windowBelow(board: Board, from: Position, size: number): Promise<Window> {
  const rows = await walk(board, 'below', from, size + 1);
  return {
    rows: rows.slice(0, size),
    moreAbove: from !== ABOVE_EVERYONE,
    moreBelow: rows.length > size,
  };
}

async function windowAbove(board: Board, from: Position, size: number): Promise<Window> {
  const rows = await walk(board, 'above', from, size + 1);
  return { rows: rows.slice(0, size).reverse(), moreAbove: rows.length > size, moreBelow: true };
}

async function windowFor(board: Board, query: Query, me: Row | undefined): Promise<Window> {
  const cursor = readCursor(query, cursorShape);
  if (cursor) {
    return (cursor.direction === 'below' ? windowBelow : windowAbove)(board, cursor, query.limit);
  }
  if (!query.around || !me) {
    return windowBelow(board, ABOVE_EVERYONE, query.limit);
  }
  const above = await windowAbove(board, me, Math.floor((query.limit - 1) / 2));
  const below = await windowBelow(board, me, query.limit - above.rows.length - 1);
  return {
    rows: [...above.rows, me, ...below.rows],
    moreAbove: above.moreAbove,
    moreBelow: below.moreBelow,
  };
}

/** `rows` are neighbours in leaderboard order. */
async function presentRows({ db, challenge, week }: Board, rows: Row[]): Promise<LeaderboardRow[]> {
  const [top] = rows;
  if (!top) {
    return [];
  }
  const topRank = await rankOf(db, challenge, week, top.score);
  // The first row with a lower score has its position for a rank, and so places the top row.
  const firstBelow = rows.findIndex(row => row.score < top.score);
  const position =
    firstBelow === -1 ? topRank : (await rankOf(db, challenge, week, top.score - 1)) - firstBelow;
  return withSharedRanks(rows, { rank: topRank, position }).map(({ rank, row }) => ({
    rank,
    userId: row.userId,
    ...presentName(row),
    score: row.score,
  }));
}

function cursorFrom(direction: Direction, row: Row | undefined): string | null {
  return row
    ? writeCursor({ direction, score: row.score, joinedAt: row.joinedAt, userId: row.userId })
    : null;
}

export async function readLeaderboard(
  context: Context,
  caller: Caller,
  id: string,
  query: Query,
): Promise<Leaderboard> {
  const { db } = context;
  const { challenge, participation } = await findChallengeFor(db, caller, id);
  requireListAccess(challenge, participation, caller);
  const { week = WHOLE_CHALLENGE } = query;
  if (week > weekCount(challenge)) {
    throw fieldRefusal(
      'invalid',
      'week',
      `This challenge's last week is week ${weekCount(challenge)}.`,
    );
  }
  const board = { db, challenge, week };
  const mine = await rowsWhere(board, sql`s.userId = ${caller.id}`);
  const { rows, moreAbove, moreBelow } = await windowFor(board, query, mine[0]);
  return {
    items: await presentRows(board, rows),
    nextCursor: moreBelow ? cursorFrom('below', rows.at(-1)) : null,
    previousCursor: moreAbove ? cursorFrom('above', rows[0]) : null,
    me: (await presentRows(board, mine))[0] ?? null,
    final: hasFinalResults(context, challenge),
    pendingCount: challenge.pendingCount,
    pendingWith: await pendingWith(db, challenge),
  };
}
