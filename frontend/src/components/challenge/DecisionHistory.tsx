import type { PastDecision } from '@wlc/domain';
import type { ReactElement } from 'react';
import { formatMoment } from '../../wording/dates.ts';
import { spokenName } from '../../wording/people.ts';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { PersonName } from '../common/PersonName.tsx';
import { Text } from '../common/Text.tsx';

const VERDICTS = {
  approved: { verb: 'Approved', icon: 'check', color: 'success' },
  rejected: { verb: 'Rejected', icon: 'close', color: 'danger' },
} as const;
const DELETED_REVIEWER = 'a deleted account';

function DecisionRow({ decision }: { decision: PastDecision }): ReactElement {
  const { status, reviewer, decidedAt } = decision;
  const { verb, icon, color } = VERDICTS[status];
  const moment = formatMoment(decidedAt);
  const reason = decision.reason ?? (status === 'rejected' ? 'No reason was given.' : null);
  const who = reviewer ? spokenName(reviewer) : DELETED_REVIEWER;
  return (
    <Row
      top
      accessible
      role="listitem"
      aria-label={[`${verb} by ${who}`, moment, reason].filter(Boolean).join(', ')}
    >
      <Icon name={icon} color={color} />
      <Column gap="none" grow>
        <Row gap="xs" wrap>
          <Text variant="caption">{reviewer ? `${verb} by` : `${verb} by ${who}`}</Text>
          {reviewer && <PersonName person={reviewer} variant="caption" />}
        </Row>
        <Text variant="caption">{moment}</Text>
        {reason !== null && <Text>{reason}</Text>}
      </Column>
    </Row>
  );
}

/** Who decided what about an entry, when and why. Oldest first, so the last one stands. */
export function DecisionHistory({ decisions }: { decisions: PastDecision[] }): ReactElement | null {
  return decisions.length === 0 ? null : (
    <Column gap="sm" role="list" aria-label="Decisions">
      {decisions.map((decision, index) => (
        <DecisionRow key={index} decision={decision} />
      ))}
    </Column>
  );
}
