import { Refusal } from '@wlc/domain';
import { useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { keepingDoubt } from '../services/api/doubt.ts';
import { Unconfirmed } from '../services/failures.ts';
import { guardingTap } from '../store/lastTap.ts';
import { noteRefusedSubmit } from '../store/refusedSubmits.ts';
import { useRecheckedErrors } from './useRecheckedErrors.ts';
import { useUnsavedWork } from './useUnsavedWork.ts';

// Nobody changes a field this soon, and locking would only slow a save that is done by then.
const LOCK_AFTER_MS = 250;

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  /** The save is taking a while, and a change made to the form now would be lost. */
  isLocked: boolean;
  isDone: boolean;
  /** The error of the last save, unless it is shown beside a field; otherwise null. */
  failure: unknown;
  /** A save got no answer and none has succeeded since, so the server may hold it. */
  isInDoubt: boolean;
}

/** Validates, then saves. A refusal goes beside the fields that it names, and the input stays. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const [state, setState] = useState<Omit<Submission, 'submit' | 'isLocked'>>({
    isBusy: false,
    isDone: false,
    failure: null,
    isInDoubt: false,
  });
  const [isLocked, setLocked] = useState(false);
  // State lags a render behind, and a double tap does not.
  const isRunning = useRef(false);
  useUnsavedWork(form.formState.isDirty || state.isBusy);
  useRecheckedErrors(form);

  function placeOnFields(error: unknown): boolean {
    const fields = Object.entries((error instanceof Refusal && error.fields) || {}).filter(
      ([path]) => path && get(form.getValues(), path) !== undefined,
    );
    fields.forEach(([path, message]) => form.setError(path as FieldPath<Values>, { message }));
    return fields.length > 0;
  }

  const run = form.handleSubmit(async values => {
    setState(({ isInDoubt }) => ({ isBusy: true, isDone: false, failure: null, isInDoubt }));
    const locking = setTimeout(() => setLocked(true), LOCK_AFTER_MS);
    try {
      await guardingTap(() => save(values));
      setState({ isBusy: false, isDone: true, failure: null, isInDoubt: false });
    } catch (error) {
      const failure = placeOnFields(error) ? null : error;
      setState(({ isInDoubt }) => ({
        isBusy: false,
        isDone: false,
        failure: isInDoubt ? keepingDoubt(failure) : failure,
        isInDoubt: isInDoubt || error instanceof Unconfirmed,
      }));
      noteRefusedSubmit();
    }
    clearTimeout(locking);
    setLocked(false);
  }, noteRefusedSubmit);

  function submit(): void {
    if (!isRunning.current) {
      isRunning.current = true;
      void run().finally(() => (isRunning.current = false));
    }
  }
  return { ...state, isLocked, submit };
}
