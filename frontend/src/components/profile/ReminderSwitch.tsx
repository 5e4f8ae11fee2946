import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { perform } from '../../hooks/useAction.ts';
import { saveSettings } from '../../services/hydration/settings.ts';
import { requestReminderPermission } from '../../services/reminders/refill.ts';
import { useHydration } from '../../store/hydration.ts';
import { Notice } from '../common/Notice.tsx';
import { SwitchRow } from '../forms/SwitchRow.tsx';

/** The switch saves at once. Reminders read as off for as long as the phone would not show them. */
export function ReminderSwitch(): ReactElement {
  const { settings, permission } = useHydration();
  const { enabled, intervalMin, startTime, endTime } = settings;

  async function turn(on: boolean): Promise<void> {
    await saveSettings({ enabled: on });
    if (on) {
      await requestReminderPermission();
    }
  }
  return (
    <>
      <SwitchRow
        label="Water reminders"
        detail={`Every ${intervalMin} min from ${startTime} to ${endTime}, until you reach your goal`}
        value={enabled && permission === 'granted'}
        disabled={permission === 'unsupported'}
        onChange={on => perform(() => turn(on))}
      />
      {permission === 'unsupported' && (
        <Notice icon="cellphone" text="Reminders need the phone app." />
      )}
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          text="Reminders are off, because notifications are not allowed for this app."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
