import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isWithheld, messageOf, Unreachable } from '../../services/failures.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import type { NamedAction } from './Notice.tsx';
import { Text } from './Text.tsx';

interface EmptyProps {
  icon: IconName;
  title: string;
  line: string;
  action?: NamedAction;
}

export function EmptyState({ icon, title, line, action }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Column centred gap="sm" style={styles.empty}>
      <Icon name={icon} size="empty" />
      <Text role="heading" variant="header" centred>
        {title}
      </Text>
      <Text color="secondary" centred>
        {line}
      </Text>
      {action && <Button pill {...action} style={styles.action} />}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const action = { label: 'Retry', onPress: onRetry };
  if (isWithheld(error)) {
    return <EmptyState icon="lock-outline" title="Not available" line={error.message} />;
  }
  return error instanceof Unreachable ? (
    <EmptyState
      icon="wifi-off"
      title="No connection"
      line="This will load when you are back online."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="That did not load"
      line={messageOf(error)}
      action={action}
    />
  );
}

function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.bone, styles.disc]} />
            <Column gap="sm" grow>
              <View style={[styles.bone, styles.short]} />
              <View style={styles.bone} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

/** What stands in for data that has not come: a skeleton, or the reason with Retry. */
export function Waiting({ on }: { on: { error: unknown; refetch: () => unknown } }): ReactElement {
  return on.error ? <ErrorState error={on.error} onRetry={on.refetch} /> : <Skeleton />;
}

const useStyles = themedStyles(({ colors }) => ({
  empty: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  action: { marginTop: SPACE.sm },
  bone: { height: 12, borderRadius: RADIUS.round, backgroundColor: colors.neutralTint },
  disc: { width: 40, height: 40 },
  short: { width: '55%' },
}));
