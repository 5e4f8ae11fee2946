import type { ReviewFlag } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Row } from '../../components/common/Layout.tsx';
import { Pill, type PillProps } from '../../components/common/Pill.tsx';

export const FLAG_PILLS: Record<ReviewFlag, PillProps> = {
  overdue: { label: 'Overdue', tone: 'danger' },
  sent_late: { label: 'Sent late', tone: 'warning' },
  resubmitted: { label: 'Resubmitted', tone: 'info' },
  for_yesterday: { label: 'For yesterday', tone: 'neutral' },
  reused_photo: { label: 'Reused photo', tone: 'danger' },
};

export function Flags({ flags }: { flags: ReviewFlag[] }): ReactElement | null {
  return flags.length === 0 ? null : (
    <Row wrap gap="xs">
      {flags.map(flag => (
        <Pill key={flag} {...FLAG_PILLS[flag]} />
      ))}
    </Row>
  );
}
