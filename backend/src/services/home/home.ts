import { monthOf, shiftDate, shiftMonth, type Home } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { INTEGER } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';
import { dateIn } from '../../time/timeZones.ts';
import { readAccount } from '../accounts/presenter.ts';
import { presentChallenges } from '../challenges/browsing.ts';
import { decisionNotices } from '../entries/decisions.ts';
import { joinedGroups } from '../groups/groups.ts';
import { readHydrationSettings } from '../hydration/settings.ts';
import { waterLogsOn } from '../hydration/waterLogs.ts';
import { countToReview } from '../reviews/counts.ts';

const REMIND_FROM_DAY = 20;
// A challenge's zone can be up to 26 hours behind the phone's.
const MOST_DAYS_BEHIND = 2;
const MOST_CHALLENGES = 20;

const JOINED_CHALLENGE = CHALLENGES.as('c');
const COUNT = computed('total', INTEGER, sql`COUNT(*)`);

async function monthToPublish(db: Reader, caller: Caller, today: string): Promise<string | null> {
  if (caller.role !== 'moderator' || Number(today.slice(8)) < REMIND_FROM_DAY) {
    return null;
  }
  const next = shiftMonth(monthOf(today), 1);
  return (await db.exists(sql`FROM challenges WHERE featuredMonth = ${next}`)) ? null : next;
}

export async function readHome(context: Context, caller: Caller): Promise<Home> {
  const { db } = context;
  const today = dateIn(caller.timeZone, context.now());
  const month = monthOf(today);
  const fromJoined = sql`FROM participations p JOIN challenges c ON c.id = p.challengeId
    WHERE p.userId = ${caller.id} AND p.state = 'active' AND c.deletedAt IS NULL
      AND c.endDate >= ${shiftDate(today, -MOST_DAYS_BEHIND)}`;
  // Those that may have ended come last, so that they never crowd out one that runs.
  const joined = await db.select(
    JOINED_CHALLENGE,
    sql`${fromJoined} ORDER BY c.endDate < ${today}, c.startDate, c.seq LIMIT ${MOST_CHALLENGES}`,
  );
  const mine = await presentChallenges(context, caller, joined);
  const featured =
    mine.find(challenge => challenge.featured && challenge.month === month) ??
    (
      await presentChallenges(
        context,
        caller,
        await db.select(CHALLENGES, sql`FROM challenges WHERE featuredMonth = ${month}`),
      )
    )[0];
  const isCutShort = mine.length === MOST_CHALLENGES || mine.length < joined.length;
  const running =
    isCutShort && (await db.first(COUNT, sql`${fromJoined} AND c.endDate >= ${today}`));
  const account = await readAccount(db, caller.id);
  return {
    account,
    featured: featured ?? null,
    challenges: mine.filter(challenge => challenge.status !== 'ended'),
    moreChallenges: running ? Math.max(0, running.total - mine.length) : 0,
    notices: await decisionNotices(db, caller.id, context.now()),
    groups: await joinedGroups(db, caller),
    badges: account.badges,
    toReview: await countToReview(db, caller),
    monthToPublish: await monthToPublish(db, caller, today),
    hydration: {
      settings: await readHydrationSettings(db, caller.id),
      logs: await waterLogsOn(db, caller.id, today),
    },
  };
}
