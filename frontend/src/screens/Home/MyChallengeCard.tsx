import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChecklistRow } from '../../components/challenge/ChecklistRow.tsx';
import { timeLeft } from '../../components/challenge/Pills.tsx';
import { ScoreBar, scoreInWords } from '../../components/challenge/ScoreBar.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import { todaysEntry, type ChallengeProgress } from '../../services/challengeProgress.ts';

export function MyChallengeCard({ progress }: { progress: ChallengeProgress }): ReactElement {
  const { challenge, today, canLog, left } = progress;
  const { navigate } = useNavigation();
  const { id, title, activities } = challenge;
  const time = timeLeft(challenge, today);
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${time.label}, ${scoreInWords(challenge)}`}
        onPress={() => navigate('ChallengeDetail', { id })}
      >
        <Column>
          <Row top>
            <Text variant="cardTitle" numberOfLines={2} grow>
              {title}
            </Text>
            <Pill {...time} />
          </Row>
          <ScoreBar challenge={challenge} />
        </Column>
      </Touchable>
      {canLog && (
        <Text variant="caption">
          {left.length === 0 ? 'All logged for today. Well done.' : `${left.length} left today`}
        </Text>
      )}
      {canLog &&
        activities.map(activity => {
          const entry = todaysEntry(progress, activity);
          return (
            (left.includes(activity) || entry?.queued) && (
              <ChecklistRow
                key={activity.id}
                challenge={challenge}
                activity={activity}
                entry={entry?.status === 'rejected' ? undefined : entry}
                canLog
              />
            )
          );
        })}
    </Card>
  );
}
