import type { ReviewCounts } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Chips } from '../../components/common/Choices.tsx';
import { Column } from '../../components/common/Layout.tsx';
import type { QueueFilters } from '../../hooks/useReviews.ts';
import { formatNumber } from '../../wording/numbers.ts';

interface Props {
  counts: ReviewCounts;
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
}

function counted<Value>(
  value: Value,
  name: string,
  count: number,
): { value: Value; label: string } {
  return { value, label: `${name} (${formatNumber(count)})` };
}

function hasBothKinds(counts: ReviewCounts): boolean {
  return counts.public > 0 && counts.private > 0;
}

/** A filter goes with its chip, or it would hide proofs with nothing on screen to say so. */
export function withoutEmptyFilters(filters: QueueFilters, counts: ReviewCounts): QueueFilters {
  const challenge = counts.challenges.find(({ id }) => id === filters.challengeId);
  return {
    order: filters.order,
    visibility: hasBothKinds(counts) ? filters.visibility : undefined,
    challengeId: challenge?.id,
    activityId: challenge?.activities.find(({ id }) => id === filters.activityId)?.id,
  };
}

export function Filters({ counts, filters, onChange }: Props): ReactElement {
  const { order, visibility, challengeId, activityId } = filters;
  const kinds = hasBothKinds(counts)
    ? [counted('private', 'Private', counts.private), counted('public', 'Public', counts.public)]
    : [];
  const sources = [
    counted(undefined, 'All', counts.public + counts.private),
    ...kinds,
    ...counts.challenges.map(({ id, title, pending }) => counted(id, title, pending)),
  ];
  const challenge = counts.challenges.find(({ id }) => id === challengeId);
  return (
    <Column gap="none">
      <Chips
        label="Challenge"
        options={sources}
        value={challengeId ?? visibility}
        onChange={source =>
          onChange(
            source === 'public' || source === 'private'
              ? { order, visibility: source }
              : { order, challengeId: source },
          )
        }
      />
      {challenge && (challenge.activities.length > 1 || activityId !== undefined) && (
        <Chips
          label="Activity"
          options={[
            counted(undefined, 'Any activity', challenge.pending),
            ...challenge.activities.map(({ id, name, pending }) => counted(id, name, pending)),
          ]}
          value={activityId}
          onChange={chosen => onChange({ ...filters, activityId: chosen })}
        />
      )}
    </Column>
  );
}
