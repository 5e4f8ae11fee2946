import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import mark from '../../../assets/mark.json';
import { RADIUS } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { Gradient } from './Gradient.tsx';

export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.disc}>
      <Gradient diagonal />
      <View>
        <Svg width={72} height={72} viewBox={`0 0 ${mark.size} ${mark.size}`}>
          <Path
            d={mark.path}
            fill="none"
            stroke={colors.onPicture}
            strokeWidth={mark.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: RADIUS.round, overflow: 'hidden' } });
