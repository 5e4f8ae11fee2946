import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { ask, showToast, withdrawToast, type Question } from '../store/overlays.ts';
import { useUnsavedWork } from './useUnsavedWork.ts';

const STILL_SAVING = 'Still saving. One moment.';

const NOT_SAVED: Question = {
  title: 'Discard this?',
  message: 'What you entered has not been saved.',
  icon: 'pencil-off-outline',
  confirm: 'Discard',
  destructive: true,
};

const PERHAPS_SAVED: Question = {
  title: 'Leave without knowing?',
  message: 'No answer came, so this may have been saved. You will see when you are back online.',
  icon: 'cloud-question-outline',
  confirm: 'Leave',
};

/** Asks before leaving unsaved input or an unanswered save. A save under way cannot be discarded, so it is waited for. */
export function useLeaveGuard(
  hasUnsavedInput: boolean,
  save: { isBusy?: boolean; isLocked?: boolean; isInDoubt?: boolean } = {},
): void {
  const navigation = useNavigation();
  useUnsavedWork(hasUnsavedInput);
  useEffect(() => (save.isBusy ? () => withdrawToast(STILL_SAVING) : undefined), [save.isBusy]);
  // Raising the guard renders the whole navigator, so a quick save does not raise it by itself.
  usePreventRemove(Boolean(hasUnsavedInput || save.isLocked || save.isInDoubt), ({ data }) => {
    if (save.isBusy) {
      showToast(STILL_SAVING, 'info');
    } else {
      void ask(save.isInDoubt ? PERHAPS_SAVED : NOT_SAVED).then(
        yes => yes && navigation.dispatch(data.action),
      );
    }
  });
}
