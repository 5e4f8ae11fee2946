import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card.tsx';
import { LinkRow } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { RefusedSettings } from '../../components/profile/RefusedSettings.tsx';
import { ReminderSwitch } from '../../components/profile/ReminderSwitch.tsx';

export function NotificationsScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Screen title="Notifications">
      <ScrollPage>
        <Card>
          <ReminderSwitch />
          <RefusedSettings />
          <LinkRow
            icon="cup-water"
            label="Goal, hours and interval"
            onPress={() => navigate('Hydration')}
          />
        </Card>
        <Text variant="caption" centred>
          The app sends no other notifications.
        </Text>
      </ScrollPage>
    </Screen>
  );
}
