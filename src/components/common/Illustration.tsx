import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { DottedTracing } from './DottedTracing';
import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 112;

/** An icon on a disc with a blade's tracing passing behind it, for empty and error states. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <DottedTracing
            pathData="M6 84C26 100 52 92 46 72C41 56 18 62 26 80C38 106 120 118 152 84C168 66 170 40 190 30"
            endPosition={{ x: 190, y: 30 }}
          />
          <Circle cx={WIDTH / 2} cy={50} r={42} fill={colors.primaryContainer} />
        </Svg>
      </View>
      <View>
        <Icon name={icon} size={38} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center', paddingBottom: 12 },
});
