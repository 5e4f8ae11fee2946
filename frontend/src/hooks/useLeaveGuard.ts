import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask } from '../store/overlays.ts';
import { useUnsavedWork } from './useUnsavedWork.ts';

export function useLeaveGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  useUnsavedWork(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void ask({
      title: 'Discard this?',
      message: 'What you entered has not been saved.',
      icon: 'pencil-off-outline',
      confirm: 'Discard',
      destructive: true,
    }).then(yes => yes && navigation.dispatch(data.action));
  });
}
