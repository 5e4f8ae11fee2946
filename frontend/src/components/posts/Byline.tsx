import { useNavigation } from '@react-navigation/native';
import type { Person } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { showMenu, type MenuAction } from '../../store/overlays.ts';
import { nameOf } from '../../wording/people.ts';
import { Avatar } from '../common/Avatar.tsx';
import { IconButton } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  person: Person;
  detail: string;
  menu?: { title: string; actions: MenuAction[] };
}

/** Someone's avatar and name, which lead to their profile. */
export function Byline({ person, detail, menu }: Props): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Row>
      <Touchable onPress={() => navigate('Member', { id: person.id })} style={styles.person}>
        <Row gap="md">
          <Avatar person={person} />
          <Column gap="none" grow>
            <Text variant="label" numberOfLines={1}>
              {nameOf(person)}
            </Text>
            <Text variant="caption">{detail}</Text>
          </Column>
        </Row>
      </Touchable>
      {menu && (
        <IconButton
          icon="dots-horizontal"
          color="secondary"
          label={`Options: ${menu.title}`}
          onPress={() => showMenu(menu.title, menu.actions)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1, justifyContent: 'center' } });
