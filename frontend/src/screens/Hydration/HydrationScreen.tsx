import { percentOf } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { ProgressBar } from '../../components/common/ProgressBar.tsx';
import { Figure } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { OutboxCard } from '../../components/outbox/OutboxCard.tsx';
import { OutboxPill } from '../../components/outbox/OutboxPill.tsx';
import { perform } from '../../hooks/useAction.ts';
import { useOutboxItems } from '../../hooks/useOutboxItems.ts';
import { useHydrationSync, useWater } from '../../hooks/useWater.ts';
import { SPACE } from '../../theme/scales.ts';
import { formatNumber } from '../../wording/numbers.ts';
import { History } from './History.tsx';
import { SettingsForm } from './SettingsForm.tsx';

export function HydrationScreen(): ReactElement {
  const { settings, today, mlOn, addCup, takeBackLastCup } = useWater();
  useHydrationSync(today);
  const unsent = [...useOutboxItems('waterRemoval'), ...useOutboxItems('water')];
  const drunk = mlOn(today);
  const [latest] = unsent;
  return (
    <Screen title="Hydration">
      <ScrollPage>
        <Card>
          <Row top>
            <Figure
              value={`${Math.min(100, percentOf(drunk, settings.goalMl))}%`}
              label="Of today's goal"
            />
            <Figure value={formatNumber(drunk)} label={`Of ${formatNumber(settings.goalMl)} ml`} />
          </Row>
          <ProgressBar label="Water today" value={drunk} of={settings.goalMl} />
          <Row>
            <Button
              repeatable
              flex={1}
              icon="cup-water"
              label="+1 cup"
              onPress={() => perform(addCup)}
            />
            <IconButton
              filled
              icon="undo"
              label="Take back the last cup"
              disabled={drunk === 0}
              onPress={() => perform(takeBackLastCup)}
            />
          </Row>
          <Row style={styles.status}>
            <Text variant="caption" grow>
              {drunk >= settings.goalMl
                ? 'Goal reached. No more reminders today.'
                : `A cup is ${formatNumber(settings.cupMl)} ml.`}
            </Text>
            {latest && <OutboxPill item={latest} />}
          </Row>
        </Card>
        {unsent
          .filter(item => item.failure !== null)
          .map(item => (
            <OutboxCard key={item.id} item={item} />
          ))}
        <History />
        <SettingsForm settings={settings} />
      </ScrollPage>
    </Screen>
  );
}

// As high as a pill, so that nothing jumps when one comes and goes.
const styles = StyleSheet.create({ status: { minHeight: SPACE.xxl } });
