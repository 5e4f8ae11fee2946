import { useRef, useState } from 'react';
import { messageOf, Unconfirmed } from '../services/failures.ts';
import { guardingTap } from '../store/lastTap.ts';
import { ask, showToast, type MenuAction, type Question } from '../store/overlays.ts';

interface Extras {
  /** A confirmation that the person must accept before the work starts. */
  question?: Question;
  /** Shown as a toast on success. */
  done?: string;
}

/** Does something that has no form, and says why if it fails. Resolves to whether it was done. */
export async function perform(
  work: () => Promise<unknown>,
  { question, done }: Extras = {},
): Promise<boolean> {
  if (question && !(await ask(question))) {
    return false;
  }
  try {
    await guardingTap(work);
  } catch (error) {
    showToast(messageOf(error), 'danger');
    return false;
  }
  if (done !== undefined) {
    showToast(done);
  }
  return true;
}

interface Action {
  perform: typeof perform;
  isBusy: boolean;
  /** A try got no answer and none has succeeded since, so the server may have done it. */
  isInDoubt: boolean;
  /** For when the screen has learnt the outcome in another way. */
  forgetDoubt: () => void;
}

/** `perform`, for a button that shows that it is busy. */
export function useAction(): Action {
  const [isBusy, setBusy] = useState(false);
  const [isInDoubt, setInDoubt] = useState(false);
  // State lags a render behind, and a double tap does not.
  const isRunning = useRef(false);
  function setRunning(running: boolean): void {
    isRunning.current = running;
    setBusy(running);
  }
  async function run(work: () => Promise<unknown>): Promise<void> {
    setRunning(true);
    try {
      await work();
      setInDoubt(false);
    } catch (error) {
      setInDoubt(wasInDoubt => wasInDoubt || error instanceof Unconfirmed);
      throw error;
    } finally {
      setRunning(false);
    }
  }
  return {
    isBusy,
    isInDoubt,
    forgetDoubt: () => setInDoubt(false),
    perform: async (work, extras) => !isRunning.current && perform(() => run(work), extras),
  };
}

export function deleteAction(what: string, work: () => Promise<unknown>): MenuAction {
  const icon = 'trash-can-outline';
  return {
    label: 'Delete',
    icon,
    destructive: true,
    run: () =>
      perform(work, {
        question: {
          title: `Delete this ${what}?`,
          message: 'This cannot be undone.',
          icon,
          confirm: 'Delete',
          destructive: true,
        },
      }),
  };
}
