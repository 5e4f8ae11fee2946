import { nextDayStartAfter, type Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { dateAt } from '../../services/challengeProgress.ts';
import { serverNow } from '../../services/serverClock.ts';
import { formatTime } from '../../wording/dates.ts';
import { Notice } from '../common/Notice.tsx';

/** Shown when the challenge's day and the phone's do not turn together. */
export function DayTurnNote({ challenge }: { challenge: Challenge }): ReactElement | null {
  const { me } = challenge;
  const turn = me && nextDayStartAfter(me.dayStarts, serverNow());
  if (
    !me ||
    !turn ||
    (dateAt(turn - 1) !== dateAt(turn) && dateAt(turn) === dateAt(turn, challenge))
  ) {
    return null;
  }
  return (
    <Notice
      icon="earth"
      text={`Days follow the time zone you joined in (${me.timeZone.replaceAll('_', ' ')}). The next one starts at ${formatTime(turn)} your time.`}
    />
  );
}
