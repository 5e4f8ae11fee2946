import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few views of one thing, side by side. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} gap="none" style={styles.track}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            repeatable
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={isChosen ? 'onAccent' : 'neutral'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One of several, in a row that scrolls or, with `wrap`, folds. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.chips}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={index}
            repeatable
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.chipTarget}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text variant="chip" color={isChosen ? 'onAccent' : 'neutral'} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { backgroundColor: colors.neutralTint, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { rowGap: 0 },
  chipTarget: { justifyContent: 'center', maxWidth: 280 },
  chip: {
    backgroundColor: colors.neutralTint,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
}));
