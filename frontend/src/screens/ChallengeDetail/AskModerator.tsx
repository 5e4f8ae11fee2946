import type { Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { askModerator } from '../../hooks/useEntries.ts';
import { useHasOtherModerator } from '../../hooks/useReviews.ts';
import { countOf } from '../../wording/numbers.ts';

/** Asking still opens the entries, to whoever becomes a moderator. */
function NoModeratorYet(): ReactElement | null {
  return useHasOtherModerator() ? null : (
    <Fact icon="shield-off-outline" text="There is no moderator yet who could review for you." />
  );
}

/** Offered while the creator leaves entries of mine overdue. */
export function AskModerator({
  challenge: { id, me },
}: {
  challenge: Challenge;
}): ReactElement | null {
  const action = useAction();
  const overdue = me?.overdueWithCreator ?? 0;
  const question = {
    title: 'Ask a moderator?',
    message: `Moderators will then see the photos and notes of each entry of yours that is overdue, which only the creator sees now. This cannot be undone.`,
    icon: 'shield-account-outline',
    confirm: 'Ask',
  } as const;
  return overdue === 0 ? null : (
    <Card>
      <Fact
        icon="clock-alert-outline"
        text={`${countOf(overdue, 'entry has', 'entries have')} waited over a week for the creator.`}
      />
      <NoModeratorYet />
      <Button
        kind="plain"
        label="Ask a moderator"
        busy={action.isBusy}
        onPress={() =>
          action.perform(() => askModerator(id), { question, done: 'Moderators have been asked.' })
        }
      />
    </Card>
  );
}
