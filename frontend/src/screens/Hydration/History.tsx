import { datesOf } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useWater } from '../../hooks/useWater.ts';
import { firstHistoryDate, HISTORY_DAYS } from '../../services/hydration/waterLogs.ts';
import { FONT, SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { formatWeekday } from '../../wording/dates.ts';
import { BarChart } from 'react-native-chart-kit/v2';

const CHART_HEIGHT = 170;

export function History(): ReactElement {
  const { colors } = useTheme();
  const { today, mlOn, settings } = useWater();
  const [width, setWidth] = useState(0);
  const days = datesOf({ startDate: firstHistoryDate(today), endDate: today }).map(date => ({
    day: formatWeekday(date),
    ml: mlOn(date),
  }));
  return (
    <Card>
      <Text role="heading" variant="section">
        Last {HISTORY_DAYS} days, in ml
      </Text>
      <View
        accessible
        role="img"
        aria-label={days.map(({ day, ml }) => `${day} ${ml} ml`).join(', ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.chart}>
          {width > 0 && (
            <BarChart
              data={days}
              xKey="day"
              yKey="ml"
              width={width}
              height={CHART_HEIGHT}
              yDomain={[0, 1.15 * Math.max(settings.goalMl, ...days.map(({ ml }) => ml))]}
              showValuesOnTopOfBars
              showYAxisLabels={false}
              showHorizontalGridLines={false}
              labelStrategy="show"
              formatYLabel={String}
              barRadius={SPACE.xs}
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                axis: colors.divider,
                text: colors.text,
                mutedText: colors.secondary,
                series: [colors.accent],
                typography: { fontFamily: FONT.medium },
              }}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
