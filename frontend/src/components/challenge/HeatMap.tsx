import {
  datesOf,
  spanOfWeek,
  weekCount,
  type CalendarDate,
  type EntryStatus,
  type EntrySummary,
  type Span,
} from '@wlc/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { formatDay } from '../../wording/dates.ts';

const STATES = ['approved', 'pending', 'rejected'] as const;
const DAYS_IN_ROW = 7;

function Cell({
  status,
  isToday,
  text,
}: {
  status?: EntryStatus;
  isToday?: boolean;
  text?: string;
}): ReactElement {
  const styles = useStyles();
  const color = status === 'approved' ? 'onAccent' : status === 'rejected' ? 'danger' : 'neutral';
  return (
    <View style={[styles.cell, text === undefined && styles.sample, status && styles[status]]}>
      {text !== undefined && (
        <Text
          variant="chip"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {text}
        </Text>
      )}
      {status === 'rejected' && <Icon name="close" size="chip" color="danger" />}
    </View>
  );
}

/** What most needs the member's eye that day. A rejection that has been answered no longer does. */
function statusOfDay(entries: EntrySummary[], date: string | undefined): EntryStatus | undefined {
  const latestByActivity = new Map(
    entries.filter(entry => entry.dayDate === date).map(entry => [entry.activityId, entry.status]),
  );
  return [...STATES].reverse().find(state => [...latestByActivity.values()].includes(state));
}

interface Props {
  title: string;
  span: Span;
  /** Oldest first. */
  entries: EntrySummary[];
  today?: CalendarDate;
}

/** A row for each week of the challenge. */
export function HeatMap({ title, span, entries, today }: Props): ReactElement {
  const weeks = Array.from({ length: weekCount(span) }, (_, index) =>
    datesOf(spanOfWeek(span, index + 1)),
  );
  return (
    <Card>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Column gap="xs">
        {weeks.map(dates => (
          <Row key={dates[0]} gap="xs">
            {Array.from({ length: DAYS_IN_ROW }, (_, index) => {
              const date = dates[index];
              const status = statusOfDay(entries, date);
              return date === undefined ? (
                <Column key={index} grow />
              ) : (
                <Column
                  key={index}
                  grow
                  accessible
                  role="img"
                  aria-label={`${formatDay(date)}: ${status ?? 'nothing logged'}`}
                >
                  <Cell
                    status={status}
                    isToday={date === today}
                    text={String(Number(date.slice(8)))}
                  />
                </Column>
              );
            })}
          </Row>
        ))}
      </Column>
      <Row wrap gap="md" aria-hidden>
        {STATES.map(status => (
          <Row key={status} gap="xs">
            <Cell status={status} />
            <Text variant="caption">{status}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.sm,
    backgroundColor: colors.inset,
  },
  sample: { width: 16, height: 16, borderRadius: SPACE.xs },
  approved: { backgroundColor: colors.accent },
  pending: { borderWidth: 2, borderColor: colors.accent },
  rejected: { backgroundColor: colors.dangerTint },
  today: { textDecorationLine: 'underline' },
}));
