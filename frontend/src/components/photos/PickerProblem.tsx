import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../../hooks/usePhotoPicker.ts';
import { Notice } from '../common/Notice.tsx';
import { BroughtIntoView } from '../forms/FormScrollView.tsx';

const DENIED = {
  camera: 'The app may not use the camera. Allow it in Settings to take a photo.',
  gallery: 'The app may not open your photos. Allow it in Settings to choose one.',
};

export function PickerProblem({
  picker: { problem },
}: {
  picker: PhotoPicker;
}): ReactElement | null {
  if (problem === null) {
    return null;
  }
  return (
    <BroughtIntoView>
      {'denied' in problem ? (
        <Notice
          tone="warning"
          icon="lock-outline"
          text={DENIED[problem.denied]}
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      ) : (
        <Notice tone="danger" text={problem.message} />
      )}
    </BroughtIntoView>
  );
}
