import { useNavigation } from '@react-navigation/native';
import { monthField, monthOf } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '../../components/common/Button.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { useToday } from '../../hooks/useToday.ts';
import type { FirstRoutes, ScreenProps } from '../../routes.ts';
import { SPACE } from '../../theme/scales.ts';
import { JoinWithCode } from './JoinWithCode.tsx';
import { MineList } from './MineList.tsx';
import { MonthlyList } from './MonthlyList.tsx';

export function ChallengesScreen({ route }: ScreenProps<'Challenges'>): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const { view = 'monthly', code } = route.params ?? {};
  const month = monthField.safeParse(route.params?.month).data ?? monthOf(today);
  const show = (params: FirstRoutes['Challenges']): void =>
    navigate('Challenges', params, { merge: true });

  return (
    <Screen
      title="Challenges"
      subtitle="Join this month's, or start your own"
      floating={<AddButton label="Create" onPress={() => navigate('ChallengeEditor')} />}
    >
      <Column style={styles.top}>
        <JoinWithCode key={code} linkedCode={code} />
        <Segments<typeof view>
          label="Challenges"
          value={view}
          onChange={chosen => show({ view: chosen })}
          options={[
            { value: 'monthly', label: 'Monthly' },
            { value: 'mine', label: 'Mine' },
          ]}
        />
      </Column>
      {view === 'mine' ? (
        <MineList />
      ) : (
        <MonthlyList month={month} onMonth={chosen => show({ month: chosen })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
