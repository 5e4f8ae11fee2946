import {
  fieldRefusal,
  hostsChallenge,
  nameKeys,
  PRIVATE_CHALLENGE_SEATS,
  searchKey,
  type Page,
  type Participant,
  type ParticipantQuery,
} from '@wlc/domain';
import { z } from 'zod';
import type { Context } from '../../context/context.ts';
import { INSTANT, nullable } from '../../database/columns.ts';
import type { Database } from '../../database/database.ts';
import { computed, type RowOf, type Selection } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { NAME_KEYS } from '../../models/NameKey.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, readCursor } from '../../requests/paging.ts';
import { isoOf } from '../../time/instants.ts';
import { findChallengeFor } from '../lookups/challenges.ts';
import { joinPosition, participantsAfter } from '../lookups/participants.ts';
import { PERSON, presentName } from '../lookups/users.ts';
import { requireListAccess, requireManager } from '../permissions/permissions.ts';

// Up to this many participants are quicker to look through than the community's names.
const FEW_PARTICIPANTS = 1500;
const LAST_CHARACTER = '\u{10FFFF}';

const LAST_LOGGED = sql`(SELECT MAX(e.loggedAt) FROM entries e
  WHERE e.userId = p.userId AND e.challengeId = p.challengeId)`;
const PARTICIPANT = PARTICIPATIONS.as('p').pick('userId', 'score', 'joinedAt').and(PERSON);
const HOSTED_PARTICIPANT = PARTICIPANT.and(
  computed('lastLoggedAt', nullable(INSTANT), LAST_LOGGED),
);
const NAME_KEY = NAME_KEYS.as('n').pick('nameKey');

const namePosition = z.tuple([z.string(), z.string()]);

type Row = RowOf<typeof PARTICIPANT> & { lastLoggedAt?: number | null };
type Lister = (
  db: Database,
  selection: Selection<Row>,
  challenge: ChallengeRow,
  query: ParticipantQuery,
) => Promise<Page<Row>>;

const byJoinTime: Lister = async (db, selection, { id }, query) => {
  const among = { challengeId: id, state: query.state };
  const after = readCursor(query, joinPosition);
  const rows = await participantsAfter(db, selection, among, after, query.limit + 1);
  return cutPage(rows, query, row => [row.joinedAt, row.userId]);
};

async function areFew(
  db: Database,
  { id, participantCount }: ChallengeRow,
  state: ParticipantQuery['state'],
): Promise<boolean> {
  if (state === 'active') {
    return participantCount <= FEW_PARTICIPANTS;
  }
  const beyond = await db.pluck(
    PARTICIPATIONS,
    'joinedAt',
    sql`FROM participations WHERE challengeId = ${id} AND state = ${state} LIMIT 1 OFFSET ${FEW_PARTICIPANTS}`,
  );
  return beyond.length === 0;
}

const byName: Lister = async (db, selection, challenge, query) => {
  const key = searchKey(query.search);
  if (key === '') {
    return { items: [], nextCursor: null };
  }
  const [afterKey, afterUser] = readCursor(query, namePosition) ?? [key, ''];
  const { orderedJoin } = db.engine;
  const tables = (await areFew(db, challenge, query.state))
    ? sql`participations p ${orderedJoin} name_keys n`
    : sql`name_keys n ${orderedJoin} participations p`;
  // Someone with two matching words is listed under the first.
  const rows = await db.select(
    selection.and(NAME_KEY),
    sql`FROM ${tables} ON p.userId = n.userId ${orderedJoin} users u ON u.id = p.userId
      WHERE p.challengeId = ${challenge.id} AND p.state = ${query.state} AND u.deletionRequestedAt IS NULL
        AND n.nameKey >= ${afterKey.startsWith(key) ? afterKey : key} AND n.nameKey < ${key + LAST_CHARACTER}
        AND (n.nameKey > ${afterKey} OR n.userId > ${afterUser})
        AND NOT EXISTS (SELECT 1 FROM name_keys earlier
          WHERE earlier.userId = n.userId AND earlier.nameKey >= ${key} AND earlier.nameKey < n.nameKey)
      ORDER BY n.nameKey, n.userId LIMIT ${query.limit + 1}`,
  );
  return cutPage(rows, query, row => [row.nameKey, row.userId]);
};

/** For a private challenge, whose seats are few enough to sort here. */
const quietestFirst: Lister = async (db, selection, { id }, query) => {
  const among = { challengeId: id, state: query.state };
  const everyone = await participantsAfter(
    db,
    selection,
    among,
    undefined,
    PRIVATE_CHALLENGE_SEATS,
  );
  const key = searchKey(query.search);
  const positionOf = (row: Row): [number, string] => [row.lastLoggedAt ?? 0, row.userId];
  const compare = (a: [number, string], b: [number, string]): number =>
    a[0] - b[0] || a[1].localeCompare(b[1]);
  const after = readCursor(query, joinPosition) ?? [-1, ''];
  const rows = everyone
    .filter(
      ({ displayName }) =>
        query.search === '' ||
        (key !== '' && nameKeys(displayName ?? '').some(name => name.startsWith(key))),
    )
    .filter(row => compare(positionOf(row), after) > 0)
    .sort((a, b) => compare(positionOf(a), positionOf(b)));
  return cutPage(rows, query, positionOf);
};

export async function listParticipants(
  { db }: Context,
  caller: Caller,
  challengeId: string,
  query: ParticipantQuery,
): Promise<Page<Participant>> {
  const { challenge, participation } = await findChallengeFor(db, caller, challengeId);
  const { state, order, search } = query;
  if (state !== 'active' || order === 'quietest') {
    requireManager(challenge, caller);
  }
  requireListAccess(challenge, participation, caller);
  const isHost = hostsChallenge(challenge, caller.id);
  if (order === 'quietest' && (!isHost || state !== 'active')) {
    throw fieldRefusal(
      'invalid',
      'order',
      'Only those active in a private challenge can be listed so.',
    );
  }
  const lister = order === 'quietest' ? quietestFirst : search === '' ? byJoinTime : byName;
  const { items, nextCursor } = await lister(
    db,
    isHost ? HOSTED_PARTICIPANT : PARTICIPANT,
    challenge,
    query,
  );
  return {
    items: items.map(row => ({
      userId: row.userId,
      ...presentName(row),
      score: row.score,
      joinedAt: isoOf(row.joinedAt),
      state,
      ...(isHost && { lastLoggedAt: isoOf(row.lastLoggedAt ?? null) }),
    })),
    nextCursor,
  };
}
