import { mediaUrl, type ReviewItem } from '@wlc/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/common/Icon.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { RemoteImage } from '../../components/photos/RemoteImage.tsx';
import { FLAG_PILLS } from '../../components/review/Flags.tsx';
import { RADIUS } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { formatDay } from '../../wording/dates.ts';
import { spokenName } from '../../wording/people.ts';
import { describeMissingPhoto, describeProof } from '../../wording/proofs.ts';
import { Tile, TileWords } from './Tile.tsx';

interface Props {
  item: ReviewItem;
  width: number;
  /** Only an entry whose photo has been shown can be selected. Any other must be opened. */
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
  const { member, activity, dayDate, flags, photoKey, note } = item;
  const words = note ?? describeMissingPhoto(item);
  const sentence = [
    describeProof(item, spokenName(member)),
    ...flags.map(flag => FLAG_PILLS[flag].label),
  ].join(', ');
  return (
    <View style={{ width }}>
      <Tile
        label={photoKey === null ? `Entry: ${sentence}. ${words}` : `Proof: ${sentence}`}
        picture={
          photoKey === null ? (
            <TileWords
              icon={note === null ? 'image-off-outline' : 'note-text-outline'}
              text={words}
            />
          ) : (
            <RemoteImage
              path={mediaUrl(photoKey)}
              thumb
              label=""
              onLoad={onLoad}
              style={styles.photo}
            />
          )
        }
        member={member}
        lines={[activity.name, formatDay(dayDate)]}
        flags={flags}
        isSelected={isSelected}
        onOpen={onOpen}
      />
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

const useStyles = themedStyles(({ colors }) => ({
  photo: { aspectRatio: 1 },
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
