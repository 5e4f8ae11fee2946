import type { Message, Page, PageQuery } from '@wlc/domain';
import { z } from 'zod';
import type { Flag } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { readCursor, seqBelow } from '../../requests/paging.ts';
import { readShownPage } from '../../requests/shownPages.ts';
import { isNotBlocked, shownIf } from '../lookups/visibility.ts';
import { requireChatAccess } from './messages.ts';
import { JOIN_SENDER, presentMessage, SHOWN_MESSAGE } from './presenter.ts';

type ReadMessages = (
  range: Sql,
  count: number,
) => Promise<(RowOf<typeof SHOWN_MESSAGE> & { isShown: Flag })[]>;

const changePosition = z.object({ changedAt: z.int(), seq: z.int() });
const LAST_CHANGE = { changedAt: Number.MAX_SAFE_INTEGER, seq: 0 };

/** In the order of the index of changes, so that a page costs the same however far back `since` is. */
function listChanges(
  readMessages: ReadMessages,
  query: PageQuery,
  since: number,
): Promise<Page<Message>> {
  return readShownPage(query, {
    start: readCursor(query, changePosition) ?? LAST_CHANGE,
    // Two ranges, since SQLite would walk an `OR` through all that changed at one instant.
    async read({ changedAt, seq }, count) {
      const sameInstant = await readMessages(
        sql`m.changedAt = ${changedAt} AND m.seq < ${seq} ORDER BY m.seq DESC`,
        count,
      );
      const earlier = await readMessages(
        sql`m.changedAt >= ${since} AND m.changedAt < ${changedAt} ORDER BY m.changedAt DESC, m.seq DESC`,
        count - sameInstant.length,
      );
      return [...sameInstant, ...earlier];
    },
    positionOf: ({ changedAt, seq }) => ({ changedAt, seq }),
    present: presentMessage,
  });
}

export async function listMessages(
  db: Reader,
  caller: Caller,
  challengeId: string,
  query: PageQuery & { since?: string },
): Promise<Page<Message>> {
  await requireChatAccess(db, caller, challengeId);
  const selection = SHOWN_MESSAGE.and(shownIf(isNotBlocked(sql`m.senderId`, caller.id)));
  const index = throughIndex(query.since ? 'messages_by_change' : 'messages_by_challenge');
  const readMessages: ReadMessages = (range, count) =>
    db.select(
      selection,
      sql`FROM messages m ${index} ${JOIN_SENDER}
      WHERE m.challengeId = ${challengeId} AND ${range} LIMIT ${count}`,
    );
  if (query.since) {
    return listChanges(readMessages, query, Date.parse(query.since));
  }
  return readShownPage(query, {
    start: seqBelow(query),
    read: (after, count) => readMessages(sql`m.seq < ${after} ORDER BY m.seq DESC`, count),
    positionOf: row => row.seq,
    present: presentMessage,
  });
}
