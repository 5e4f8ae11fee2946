import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { onForegroundChange } from '../device/foreground.ts';
import { holdDecisions, type Decisions } from '../services/heldDecisions.ts';
import { useUnsavedWork } from './useUnsavedWork.ts';

/** Holds each decision for Undo, and sends all at once on leaving the screen or the app. */
export function useDecisions(): Decisions {
  const [store] = useState(holdDecisions);
  const decisions = useStore(store);
  const { sendAll } = decisions;
  // A reload would also lose the reviewer's selection and place in the queue.
  useUnsavedWork(true);
  useEffect(() => {
    const stopWatching = onForegroundChange(isInFront => isInFront || sendAll());
    return () => {
      stopWatching();
      sendAll();
    };
  }, [sendAll]);
  return decisions;
}
