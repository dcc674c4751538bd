import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text/Text';
import { formatInteger } from '../../domain/format';
import { getLineColor, getTextColorOn } from '../../theme/contrast';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface ClusterPinProps {
  stopCount: number;
  /** A route's colour. Defaults to the accent. */
  color?: string;
}

export function ClusterPin({ stopCount, color }: ClusterPinProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = color === undefined ? theme.colors.accent : getLineColor(color, theme);
  return (
    <View style={styles.target}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.disc, { backgroundColor, borderColor: theme.colors.surface }]}>
        <Text
          variant="badge"
          allowFontScaling={false}
          style={{ color: getTextColorOn(backgroundColor) }}
        >
          {formatInteger(stopCount)}
        </Text>
      </View>
    </View>
  );
}

const HALO_WIDTH = 6;
const DISC_SIZE = sizes.touchTarget - 2 * HALO_WIDTH;

const styles = StyleSheet.create({
  target: { padding: HALO_WIDTH },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.2 },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
