import { activityInput, visibilityField, type ChallengeInput } from '@wlc/domain';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { newerCopyOf } from '../services/cache/challengeCopies.ts';
import { disk, userKey } from '../storage/disk.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';
import { useAccount } from './useAccount.ts';

// A draft has the editor's shape, and none of its limits.
const format = storedFormat<ChallengeInput>(
  MIGRATIONS.challengeDraft,
  z.object({
    id: z.string().optional(),
    title: z.string(),
    description: z.string(),
    visibility: visibilityField,
    takePart: z.boolean().optional(),
    startDate: z.string(),
    endDate: z.string(),
    activities: z.array(activityInput.extend({ name: z.string(), points: z.number().catch(NaN) })),
  }),
);

export interface ChallengeDraft {
  stored: ChallengeInput | undefined;
  keep: (values: ChallengeInput) => void;
  drop: () => Promise<void>;
}

/** One draft for each `subject` of the editor. Undefined until it has been read. */
export function useChallengeDraft(subject: string): ChallengeDraft | undefined {
  const key = userKey(useAccount().id, `draft/${subject}`);
  const [draft, setDraft] = useState<ChallengeDraft>();
  useEffect(() => {
    void format
      .read(key)
      .catch(() => undefined)
      .then(stored =>
        setDraft({
          // A draft whose save lost its reply is spent once that challenge has turned up.
          stored: stored?.id && newerCopyOf(stored.id, 0) ? undefined : stored,
          keep: values => void format.write(key, values).catch(() => undefined),
          drop: () => disk.removeItem(key),
        }),
      );
  }, [key]);
  return draft;
}
