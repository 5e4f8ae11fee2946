import { setImmediate } from 'node:timers/promises';
import type { OpenReport, Page, PageQuery, ReportedItem } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { REPORTS } from '../../models/Report.ts';
import { REPORTED_ITEMS, type ReportedItemRow } from '../../models/ReportedItem.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove } from '../../requests/paging.ts';
import { imageKeysOf } from '../groups/feeds.ts';
import { findPerson, PERSON, presentPerson } from '../lookups/users.ts';
import { requireModerator } from '../permissions/permissions.ts';
import { isSameContent, readCopies, type Content } from '../reports/copies.ts';
import { isAbout } from '../reports/counting.ts';
import { presentReport } from './reports.ts';
import { TARGETS } from './targets.ts';

const REPORTS_READ = 20;
const REASONS_SHOWN = 5;
const REPORTERS_SHOWN = 5;

const REPORT_AND_REPORTER = REPORTS.as('r').and(PERSON.orNull());

/** Nothing, while the item or all its reporters are being deleted or suspended. */
async function presentItem(db: Reader, listed: ReportedItemRow): Promise<OpenReport[]> {
  const item = await TARGETS[listed.targetType].read(db, listed.targetId);
  const reports = await db.select(
    REPORT_AND_REPORTER,
    sql`FROM reports r LEFT JOIN users u ON u.id = r.reporterId
    WHERE ${isAbout(listed)} AND r.state = 'open' AND u.deletionRequestedAt IS NULL
      AND NOT EXISTS (SELECT 1 FROM suspensions s WHERE s.userId = r.reporterId)
    ORDER BY r.seq LIMIT ${REPORTS_READ}`,
  );
  if (!item || !reports[0]) {
    return [];
  }
  const author = await findPerson(db, item.authorId);
  const present = (content: Content): ReportedItem => ({
    author,
    title: content.title,
    text: content.text,
    imageKeys: imageKeysOf(content),
    hidden: item.hidden ?? false,
  });
  const [first = item, ...later] = await readCopies(db, listed);
  if (!isSameContent(later.at(-1) ?? first, item)) {
    later.push(item);
  }
  return [
    {
      ...presentReport(reports[0]),
      target: present(first),
      laterVersions: later.map(present),
      count: reports.length < REPORTS_READ ? reports.length : listed.total,
      reasons: [...new Set(reports.map(report => report.reason))]
        .filter(Boolean)
        .slice(0, REASONS_SHOWN),
      reporters: reports.slice(0, REPORTERS_SHOWN).map(row => presentPerson(row.reporterId, row)),
    },
  ];
}

export async function listOpenReports(
  db: Reader,
  caller: Caller,
  query: PageQuery,
): Promise<Page<OpenReport>> {
  requireModerator(caller);
  const rows = await db.select(
    REPORTED_ITEMS,
    sql`FROM reported_items WHERE firstReportSeq > ${seqAbove(query)}
    ORDER BY firstReportSeq LIMIT ${query.limit + 1}`,
  );
  const page = cutPage(rows, query, row => row.firstReportSeq);
  const items: OpenReport[] = [];
  for (const listed of page.items) {
    items.push(...(await presentItem(db, listed)));
    // SQLite's reads do not yield, and a page makes hundreds.
    await setImmediate();
  }
  return { items, nextCursor: page.nextCursor };
}
