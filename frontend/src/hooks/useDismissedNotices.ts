import { useEffect, useState } from 'react';
import { z } from 'zod';
import type { DecisionId } from '../services/entryNews.ts';
import { userKey } from '../storage/disk.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';
import { useAccount } from './useAccount.ts';

// Several times what Home's reply holds, so a decision has long left it before it is forgotten here.
const MOST_KEPT = 300;

const format = storedFormat(MIGRATIONS.dismissedNotices, z.array(z.string()));

function keyOf({ entryId, decidedAt }: DecisionId): string {
  return `${entryId} ${decidedAt}`;
}

interface DismissedNotices {
  /** True of every decision until the list has been read, so that none shows and then goes. */
  isDismissed: (decision: DecisionId) => boolean;
  dismiss: (decisions: DecisionId[]) => Promise<void>;
}

/** The decisions that I have put away on this device. */
export function useDismissedNotices(): DismissedNotices {
  const storageKey = userKey(useAccount().id, 'dismissedNotices');
  const [dismissed, setDismissed] = useState<string[]>();
  useEffect(() => {
    void format
      .read(storageKey)
      .catch(() => undefined)
      .then(stored => setDismissed(stored ?? []));
  }, [storageKey]);
  return {
    isDismissed: decision => dismissed?.includes(keyOf(decision)) ?? true,
    async dismiss(decisions) {
      // Read again, since another tab may have added to it.
      const kept = [...((await format.read(storageKey)) ?? []), ...decisions.map(keyOf)].slice(
        -MOST_KEPT,
      );
      await format.write(storageKey, kept);
      setDismissed(kept);
    },
  };
}
