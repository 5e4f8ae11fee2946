import type { LeaderboardRow } from '@wlc/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Icon } from '../../components/common/Icon.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';

const PODIUM = 3;

export function RankRow({
  row,
  isMe,
  isPinned,
}: {
  row: LeaderboardRow;
  isMe: boolean;
  isPinned?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { rank, score } = row;
  const isOnPodium = rank <= PODIUM && score > 0;
  const name = `${nameOf(row)}${isMe ? ' (you)' : ''}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${isPinned ? 'My rank' : 'Rank'} ${rank}: ${name}, ${countOf(score, 'point')}`}
      gap="md"
      style={[styles.row, isOnPodium && styles.podium, isMe && styles.me]}
    >
      <View style={[styles.rank, isOnPodium && styles.medal]}>
        <Text variant="label" color={isOnPodium ? 'warning' : 'secondary'}>
          {formatNumber(rank)}
        </Text>
      </View>
      <Avatar person={row} />
      <Text variant="label" numberOfLines={1} grow>
        {isPinned ? 'You' : name}
      </Text>
      {isOnPodium && <Icon name="trophy" color="warning" />}
      <Text variant="cardTitle" color="accent">
        {formatNumber(score)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  row: {
    minHeight: 60,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  podium: shadows.card,
  me: { backgroundColor: colors.accentTint },
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  medal: { backgroundColor: colors.warningTint },
}));
