import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { lightTheme } from '../../theme/tokens';

/** The route line of `assets/icon.svg`. */
const MARK_LINE =
  'M30,68 H36.5 A8.5,8.5 0 0 0 42.5,65.5 L46.6,61.4 M61.4,46.6 L65.5,42.5 A8.5,8.5 0 0 1 71.5,40 H78';
const MARK_SIZE = 192;

/** Continues the native launch screen while the stores open. */
export function LaunchScreen(): ReactElement {
  return (
    <View accessible role="img" aria-label="Opening Timepoint" style={styles.screen}>
      <Svg
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox="18 18 72 72"
        fill="none"
        stroke={lightTheme.colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
      >
        <Path d={MARK_LINE} />
        <Circle cx={54} cy={54} r={10} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.accent,
  },
});
