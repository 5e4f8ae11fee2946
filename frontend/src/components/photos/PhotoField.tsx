import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.ts';
import type { ChosenPhoto, LocalPhoto } from '../../services/photos/types.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Icon } from '../common/Icon.tsx';
import { Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { Field, type FieldProps } from '../forms/Field.tsx';
import { PickerProblem } from './PickerProblem.tsx';
import { Thumbnail, TILE_SIZE } from './Thumbnail.tsx';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'image-outline' },
] as const;

export interface PhotoFieldProps<Photo> extends FieldProps {
  photos: (Photo | LocalPhoto)[];
  onChange: (photos: (Photo | LocalPhoto)[]) => void;
  most?: number;
  aside?: ReactNode;
}

export function PhotoField<Photo extends ChosenPhoto>({
  photos,
  onChange,
  most = 1,
  ...field
}: PhotoFieldProps<Photo>): ReactElement {
  const styles = useStyles();
  const picker = usePhotoPicker(most - photos.length, picked => onChange([...photos, ...picked]));
  return (
    <Field
      icon="camera-outline"
      {...field}
      counter={most > 1 ? `${photos.length}/${most}` : undefined}
    >
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={index}>
            <Thumbnail photo={photo} label={`Photo ${index + 1}`} />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onChange(photos.filter(other => other !== photo))}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" color="onPicture" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < most &&
          SOURCES.map(({ source, label, icon }) => (
            <Touchable
              key={source}
              onPress={() => picker.pick(source)}
              style={[styles.add, field.error !== undefined && styles.missing]}
            >
              <Icon name={icon} size="header" color="accent" />
              <Text variant="chip" color="secondary">
                {label}
              </Text>
            </Touchable>
          ))}
      </Row>
      <PickerProblem picker={picker} />
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  add: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  missing: { borderColor: colors.danger },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: SPACE.xs },
  cross: { padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.scrim },
}));
