import type { LeaderboardRow } from '@wlc/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Icon } from '../../components/common/Icon.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { nameOf, spokenName } from '../../wording/people.ts';

const PODIUM = 3;

interface Props {
  row: LeaderboardRow;
  isMe: boolean;
  isCreator?: boolean;
  isPinned?: boolean;
  /** Opens their month, for whoever reviews them. */
  onOpen?: () => void;
}

export function RankRow({ row, isMe, isCreator, isPinned, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { rank, score } = row;
  const isOnPodium = rank <= PODIUM && score > 0;
  // On a small phone, a mark beside the name needs the icons' place.
  const hasRoom = isPinned || !(row.isModerator || isCreator);
  const you = isMe ? ' (you)' : '';
  const sentence = `${isPinned ? 'My rank' : 'Rank'} ${rank}: ${spokenName(row, isCreator)}${you}, ${countOf(score, 'point')}`;
  const style = [styles.row, isOnPodium && styles.podium, isMe && styles.me];
  const content = (
    <>
      <View style={[styles.rank, isOnPodium && styles.medal]}>
        <Text variant="label" color={isOnPodium ? 'warning' : 'secondary'}>
          {formatNumber(rank)}
        </Text>
      </View>
      <Avatar person={row} />
      <Column grow>
        {isPinned ? (
          <Text variant="label" numberOfLines={1}>
            You
          </Text>
        ) : (
          <PersonName person={row} isCreator={isCreator} shownAs={`${nameOf(row)}${you}`} />
        )}
      </Column>
      {onOpen && hasRoom && <Icon name="calendar-month-outline" />}
      {isOnPodium && hasRoom && <Icon name="trophy" color="warning" />}
      <Text variant="cardTitle" color="accent">
        {formatNumber(score)}
      </Text>
    </>
  );
  return onOpen ? (
    <Touchable aria-label={`${sentence}. See their month`} onPress={onOpen} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={sentence} style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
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
