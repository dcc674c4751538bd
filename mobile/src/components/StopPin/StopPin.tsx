import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLineColor, getTextColorOn } from '../../theme/contrast';
import { radii, WHITE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { StopPinAppearance } from '../RouteMap/mapFeatures';
import { Text } from '../Text/Text';

/** The hexadecimal alpha channel of the halo: 25%. */
const HALO_ALPHA = '40';

export interface StopPinProps extends StopPinAppearance {}

/** A stop on a map. The `numbered` variant is also the `leading` of a row in a list of stops. */
export function StopPin({ variant = 'plain', color, number }: StopPinProps): ReactElement {
  const theme = useTheme();
  const { surface, accent } = theme.colors;
  const pinColor = color === undefined ? accent : getLineColor(color, theme);
  switch (variant) {
    case 'plain':
      return <View style={[styles.ring, { backgroundColor: surface, borderColor: pinColor }]} />;
    case 'numbered':
      return (
        <View style={[styles.disc, { backgroundColor: pinColor, borderColor: surface }]}>
          <Text
            variant="badge"
            allowFontScaling={false}
            style={{ color: getTextColorOn(pinColor) }}
          >
            {number}
          </Text>
        </View>
      );
    case 'selected':
      return (
        <View style={[styles.halo, { backgroundColor: `${pinColor}${HALO_ALPHA}` }]}>
          <View style={[styles.dot, { backgroundColor: pinColor }]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  ring: { width: 17, height: 17, borderWidth: 3.5, borderRadius: radii.pill },
  disc: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  halo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: { width: 22, height: 22, borderWidth: 3, borderColor: WHITE, borderRadius: radii.pill },
});
