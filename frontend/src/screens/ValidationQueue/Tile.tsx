import type { Person, ReviewFlag } from '@wlc/domain';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../../components/common/Icon.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { Flags } from '../../components/review/Flags.tsx';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';

/** Takes the place of a tile's photo. */
export function TileWords({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column centred gap="xs" style={styles.square}>
      <Icon name={icon} size="header" />
      <Text variant="chip" color="neutral" centred numberOfLines={3} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Column>
  );
}

interface Props {
  /** The whole tile as one sentence, for a screen reader. */
  label: string;
  picture: ReactNode;
  member: Person;
  lines: [string, string];
  flags: ReviewFlag[];
  isSelected?: boolean;
  onOpen: () => void;
}

export function Tile({
  label,
  picture,
  member,
  lines,
  flags,
  isSelected,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onOpen}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {picture}
      <Column gap="xs" style={styles.words}>
        <PersonName person={member} variant="chip" />
        {lines.map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={1}>
            {line}
          </Text>
        ))}
        <Flags flags={flags} />
      </Column>
    </Touchable>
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
  square: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACE.sm,
    backgroundColor: colors.neutralTint,
  },
  words: { padding: SPACE.sm, rowGap: 2 },
}));
