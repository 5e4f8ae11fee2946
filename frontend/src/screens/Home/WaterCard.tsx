import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card.tsx';
import { ProgressBar } from '../../components/common/ProgressBar.tsx';
import { LinkRow } from '../../components/common/Rows.tsx';
import { useWater } from '../../hooks/useWater.ts';
import { formatNumber } from '../../wording/numbers.ts';

export function WaterCard(): ReactElement {
  const { navigate } = useNavigation();
  const { settings, today, mlOn } = useWater();
  const drunk = mlOn(today);
  return (
    <Card>
      <LinkRow
        icon="cup-water"
        label="Water today"
        detail={`${formatNumber(drunk)} of ${formatNumber(settings.goalMl)} ml`}
        onPress={() => navigate('Hydration')}
      />
      <ProgressBar label="Water today" value={drunk} of={settings.goalMl} />
    </Card>
  );
}
