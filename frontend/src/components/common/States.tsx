import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { isForbiddenOrNotFound, messageOf, Unreachable } from '../../services/failures.ts';
import { SPACE } from '../../theme/scales.ts';
import { Button } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Column } from './Layout.tsx';
import type { NamedAction } from './Notice.tsx';
import { Skeleton, type SkeletonShape } from './Skeleton.tsx';
import { Text } from './Text.tsx';

interface EmptyProps {
  icon: IconName;
  title: string;
  line: string;
  action?: NamedAction;
}

export function EmptyState({ icon, title, line, action }: EmptyProps): ReactElement {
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
  useAnnouncement(messageOf(error));
  if (isForbiddenOrNotFound(error)) {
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

/** What stands in for data that has not come: a skeleton, or the reason with Retry. */
export function Waiting({
  on,
  shape,
}: {
  on: { error: unknown; refetch: () => unknown };
  shape?: SkeletonShape;
}): ReactElement {
  return on.error ? (
    <ErrorState error={on.error} onRetry={on.refetch} />
  ) : (
    <Skeleton shape={shape} />
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  action: { marginTop: SPACE.sm },
});
