import type { ComponentType, ReactElement } from 'react';
import { useAccount, useAccountRefresh } from '../../hooks/useAccount.ts';
import { Screen } from './Screen.tsx';
import { EmptyState } from './States.tsx';

export function OnlyFor({ audience }: { audience: string }): ReactElement {
  return (
    <EmptyState
      icon="lock-outline"
      title="Not available"
      line={`This screen is only for ${audience}.`}
    />
  );
}

/** Stands in for a screen that was reached by a link. It checks the role, which may be new. */
export function NotForYou({
  title,
  audience = 'moderators',
}: {
  title: string;
  audience?: string;
}): ReactElement {
  useAccountRefresh();
  return (
    <Screen title={title}>
      <OnlyFor audience={audience} />
    </Screen>
  );
}

export function forModerators<Props extends object>(
  title: string,
  Content: ComponentType<Props>,
): (props: Props) => ReactElement {
  return function ModeratorsOnly(props: Props): ReactElement {
    return useAccount().role === 'moderator' ? <Content {...props} /> : <NotForYou title={title} />;
  };
}
