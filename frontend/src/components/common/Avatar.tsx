import type { Person } from '@wlc/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAIN_GRADIENT } from '../../theme/colors.ts';
import { RADIUS } from '../../theme/scales.ts';
import { nameOf } from '../../wording/people.ts';
import { RemoteImage } from '../photos/RemoteImage.tsx';
import { Text } from './Text.tsx';

export function Avatar({
  person,
  size = 40,
}: {
  person: Omit<Person, 'id'>;
  size?: 32 | 40 | 48 | 80;
}): ReactElement {
  const [initial = ''] = nameOf(person);
  const backgroundColor = MAIN_GRADIENT[(initial.codePointAt(0) ?? 0) % MAIN_GRADIENT.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {person.avatarUrl ? (
        <RemoteImage path={person.avatarUrl} thumb label="" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant={size === 80 ? 'figure' : 'cardTitle'}
          color="onPicture"
          allowFontScaling={false}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
