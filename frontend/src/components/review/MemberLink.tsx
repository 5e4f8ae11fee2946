import { useNavigation } from '@react-navigation/native';
import type { ReviewItem } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spokenName } from '../../wording/people.ts';
import { Avatar } from '../common/Avatar.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column } from '../common/Layout.tsx';
import { PersonName } from '../common/PersonName.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { SPACE } from '../../theme/scales.ts';

/** Whose entry it is and in which challenge. It leads to their month. */
export function MemberLink({
  member,
  challenge,
}: Pick<ReviewItem, 'member' | 'challenge'>): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Touchable
      aria-label={`${spokenName(member)}, ${challenge.title}. See their month`}
      onPress={() => navigate('MemberMonth', { challengeId: challenge.id, userId: member.id })}
      style={styles.link}
    >
      <Avatar person={member} size={32} />
      <Column gap="none" grow>
        <PersonName person={member} />
        <Text variant="caption" numberOfLines={1}>
          {challenge.title}
        </Text>
      </Column>
      <Text variant="chip" color="accent">
        Their month
      </Text>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
