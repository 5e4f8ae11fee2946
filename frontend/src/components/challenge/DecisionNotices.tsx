import type { ReactElement } from 'react';
import { dismissLostDecisions } from '../../services/heldDecisions.ts';
import { useDecisions } from '../../store/decisions.ts';
import { countOf } from '../../wording/numbers.ts';
import { Notice } from '../common/Notice.tsx';

const LINES_SHOWN = 3;

/** My decisions that have not taken effect: those that wait for the server, and those that lost. */
export function DecisionNotices(): ReactElement {
  const { due, delay, lost } = useDecisions();
  const waiting = due.flatMap(batch => batch.decisions).length;
  return (
    <>
      {delay !== null && waiting > 0 && (
        <Notice icon="tray-full" text={`${countOf(waiting, 'decision')} queued. ${delay}`} />
      )}
      {lost.length > 0 && (
        <Notice
          tone="danger"
          text={[
            `${countOf(lost.length, 'decision')} did not count:`,
            ...lost.slice(0, LINES_SHOWN),
          ].join('\n')}
          action={{
            label: lost.length > LINES_SHOWN ? 'Next' : 'OK',
            onPress: () => dismissLostDecisions(LINES_SHOWN),
          }}
        />
      )}
    </>
  );
}
