import { mediaUrl, type ReviewItem } from '@wlc/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/common/Icon.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { RemoteImage } from '../../components/photos/RemoteImage.tsx';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { formatDay } from '../../wording/dates.ts';
import { nameOf } from '../../wording/people.ts';
import { describeProof } from '../../wording/proofs.ts';
import { FLAG_PILLS, Flags } from './Flags.tsx';

interface Props {
  item: ReviewItem;
  width: number;
  isLoaded: boolean;
  isSelected: boolean;
  onLoad: () => void;
  onOpen: () => void;
  onToggle: () => void;
}

export function ProofTile({
  item,
  width,
  isLoaded,
  isSelected,
  onLoad,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const styles = useStyles();
  const { member, activity, dayDate, flags } = item;
  const sentence = [describeProof(item), ...flags.map(flag => FLAG_PILLS[flag].label)].join(', ');
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`Proof: ${sentence}`}
        onPress={onOpen}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <RemoteImage
          path={mediaUrl(item.photoKey ?? '')}
          thumb
          label=""
          onLoad={onLoad}
          style={styles.photo}
        />
        <Column gap="xs" style={styles.words}>
          <Text variant="chip" numberOfLines={1}>
            {nameOf(member)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {activity.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatDay(dayDate)}
          </Text>
          <Flags flags={flags} />
        </Column>
      </Touchable>
      {isLoaded && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={`Select: ${sentence}`}
          onPress={onToggle}
          style={styles.tickTarget}
        >
          <View style={[styles.tick, isSelected && styles.ticked]}>
            {isSelected && <Icon name="check" color="onAccent" />}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { borderColor: colors.accent },
  photo: { aspectRatio: 1 },
  words: { padding: SPACE.sm, rowGap: 2 },
  tickTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.onPicture,
    backgroundColor: colors.scrim,
  },
  ticked: { backgroundColor: colors.accent },
}));
