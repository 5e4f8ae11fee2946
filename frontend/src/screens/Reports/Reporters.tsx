import { useNavigation } from '@react-navigation/native';
import type { Person } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { SPACE } from '../../theme/scales.ts';
import { formatNumber } from '../../wording/numbers.ts';
import { spokenName } from '../../wording/people.ts';

/** Each name leads to its profile: someone who only reports can be found nowhere else. */
export function Reporters({ people, count }: { people: Person[]; count: number }): ReactElement {
  const { navigate } = useNavigation();
  const unnamed = count - people.length;
  return (
    <Row wrap gap="none" style={styles.row}>
      <Text variant="caption">Reported by</Text>
      {people.map(person => (
        <Touchable
          key={person.id}
          aria-label={`Reported by ${spokenName(person)}. View profile`}
          onPress={() => navigate('Member', { id: person.id })}
          style={styles.link}
        >
          <PersonName person={person} />
          <Icon name="chevron-right" color="accent" />
        </Touchable>
      ))}
      {unnamed > 0 && <Text variant="caption">{`and ${formatNumber(unnamed)} more`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.sm },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
