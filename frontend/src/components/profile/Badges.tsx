import { BADGE_CODES, BADGES, type BadgeCode, type EarnedBadge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Card } from '../common/Card.tsx';
import type { IconName } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { IconTile } from '../common/Rows.tsx';
import { Text } from '../common/Text.tsx';

const ICONS: Record<BadgeCode, IconName> = {
  first_entry: 'sprout',
  streak_7: 'fire',
  challenge_completed: 'medal',
};

/** With `withLocked`, also those still to earn, and how. */
export function Badges({
  earned,
  withLocked,
}: {
  earned: EarnedBadge[];
  withLocked?: boolean;
}): ReactElement {
  const earnedCodes = earned.map(({ code }) => code);
  return (
    <Card>
      <Row top>
        {(withLocked ? BADGE_CODES : earnedCodes).map(code => {
          const { title, rule } = BADGES[code];
          const isEarned = earnedCodes.includes(code);
          return (
            <Column
              key={code}
              accessible
              role="group"
              aria-label={`${title}: ${isEarned ? 'earned' : rule}`}
              gap="xs"
              grow
              centred
            >
              <IconTile
                large
                icon={isEarned ? ICONS[code] : 'lock-outline'}
                tone={isEarned ? 'warning' : 'neutral'}
              />
              <Text variant="chip" centred>
                {title}
              </Text>
              {withLocked && (
                <Text variant="caption" centred>
                  {isEarned ? 'Earned' : rule}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
