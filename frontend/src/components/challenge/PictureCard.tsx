import { useNavigation } from '@react-navigation/native';
import type { Challenge } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday.ts';
import { coverFor } from '../../theme/colors.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { formatSpan } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { Card } from '../common/Card.tsx';
import { Gradient } from '../common/Gradient.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Pill } from '../common/Pill.tsx';
import { Text } from '../common/Text.tsx';
import { timeLeft } from './Pills.tsx';

export const PictureCard = memo(function PictureCard({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  const { navigate } = useNavigation();
  const { id, title, featured, participantCount, me } = challenge;
  const time = timeLeft(challenge, useToday(challenge));
  const facts = `${formatSpan(challenge)} · ${countOf(participantCount, 'participant')}`;
  const hasJoined = me?.state === 'active';
  return (
    <Card
      label={[title, featured && 'featured', time.label, facts, hasJoined && 'joined']
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigate('ChallengeDetail', { id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        <Gradient diagonal stops={coverFor(id)} />
        <Icon name="trophy-outline" size="cover" color="onPicture" />
        <Row style={styles.pills}>
          <Pill {...time} />
          {featured && <Pill label="Featured" icon="star" tone="info" />}
        </Row>
      </View>
      <Column gap="xs" style={styles.words}>
        <Row top>
          <Text variant="cardTitle" numberOfLines={2} grow>
            {title}
          </Text>
          {hasJoined && <Pill label="Joined" icon="check" tone="success" />}
        </Row>
        <Text variant="caption">{facts}</Text>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  cover: { height: 120, alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.md },
  pills: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
  words: { padding: SPACE.lg },
});
