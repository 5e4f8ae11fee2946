import type { Person } from '@wlc/domain';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../wording/people.ts';
import { Row } from './Layout.tsx';
import { Pill } from './Pill.tsx';
import { Text } from './Text.tsx';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'centred'> {
  person: Pick<Person, 'displayName' | 'isModerator'>;
  /** They created the challenge that this is shown in. */
  isCreator?: boolean;
  /** In place of their name, such as "You". */
  shownAs?: string;
}

/** A name and its marks. A mark is a filled pill outside the text, which no name can draw. */
export function PersonName({
  person,
  isCreator,
  shownAs = nameOf(person),
  variant = 'label',
  color,
  centred,
}: Props): ReactElement {
  return (
    <Row gap="xs" style={[styles.row, centred && styles.centred]}>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.name}>
        {shownAs}
      </Text>
      {person.isModerator && <Pill tone="info" icon="shield-check" label="Moderator" />}
      {isCreator && <Pill tone="info" icon="crown" label="Creator" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexWrap: 'wrap', maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  // Stacked accents must not reach beyond their own line.
  name: { flexShrink: 1, overflow: 'hidden' },
});
