import { useNavigation } from '@react-navigation/native';
import type { Person } from '@wlc/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { showMenu, type MenuAction } from '../../store/overlays.ts';
import { Avatar } from '../common/Avatar.tsx';
import { IconButton } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { PersonName } from '../common/PersonName.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  person: Person;
  isCreator?: boolean;
  detail?: string;
  menu?: { title: string; actions: MenuAction[] };
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** Someone's avatar and name, which lead to their profile. */
export function Byline({ person, isCreator, detail, menu, children }: Props): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Row>
      <Touchable onPress={() => navigate('Member', { id: person.id })} style={styles.person}>
        <Row gap="md">
          <Avatar person={person} />
          <Column gap="none" grow>
            <PersonName person={person} isCreator={isCreator} />
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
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
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1, justifyContent: 'center' } });
