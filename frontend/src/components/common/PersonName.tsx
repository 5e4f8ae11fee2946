import type { Person } from '@wlc/domain';
import type { ComponentProps, ReactElement } from 'react';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { nameOf, spokenName } from '../../wording/people.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'centred'> {
  person: Pick<Person, 'displayName' | 'isModerator'> & { isCreator?: boolean };
  /** They created the challenge that this is shown in. */
  isCreator?: boolean;
  /** In place of their name, such as "You". */
  shownAs?: string;
}

function Mark({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs" style={useStyles().mark}>
      <Icon name={icon} size="chip" color="onAccent" />
      <Text variant="chip" color="onAccent">
        {label}
      </Text>
    </Row>
  );
}

/** A name and its marks. A mark is a solid pill outside the text, which no name can draw. */
export function PersonName({
  person,
  isCreator = person.isCreator,
  shownAs = nameOf(person),
  variant = 'label',
  color,
  centred,
}: Props): ReactElement {
  const styles = useStyles();
  const spoken = spokenName({ ...person, displayName: shownAs }, isCreator);
  return (
    <Row
      {...(spoken !== shownAs && { accessible: true, role: 'img', 'aria-label': spoken })}
      gap="xs"
      style={[styles.row, centred && styles.centred]}
    >
      <Text
        variant={variant}
        color={color}
        centred={centred}
        numberOfLines={variant === 'title' ? undefined : 1}
        style={styles.name}
      >
        {shownAs}
      </Text>
      {person.isModerator && <Mark icon="shield-check" label="Moderator" />}
      {isCreator && <Mark icon="crown" label="Creator" />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexShrink: 1, flexWrap: 'wrap', maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  // Stacked accents must not reach beyond their own line.
  name: { flexShrink: 1, overflow: 'hidden' },
  mark: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
}));
