import type { ReviewFlag } from '@wlc/domain';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '../common/Layout.tsx';
import { Pill, type PillProps } from '../common/Pill.tsx';

export const FLAG_PILLS: Record<ReviewFlag, PillProps> = {
  overdue: { label: 'Overdue', tone: 'danger' },
  sent_late: { label: 'Sent late', tone: 'warning' },
  resubmitted: { label: 'Resubmitted', tone: 'info' },
  for_yesterday: { label: 'For yesterday', tone: 'neutral' },
  reused_photo: { label: 'Reused photo', tone: 'danger' },
};

/** `children` are pills that come first. */
export function Flags({
  flags,
  children,
}: {
  flags: ReviewFlag[];
  children?: ReactNode;
}): ReactElement | null {
  return flags.length === 0 && !children ? null : (
    <Row wrap gap="xs">
      {children}
      {flags.map(flag => (
        <Pill key={flag} {...FLAG_PILLS[flag]} />
      ))}
    </Row>
  );
}
