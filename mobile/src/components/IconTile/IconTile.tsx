import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon/Icon';

export interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors.surface },
      ]}
    >
      <Icon icon={icon} color={content} size={size === 'large' ? 30 : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 40, height: 40, borderRadius: radii.sm },
  large: { width: 72, height: 72, borderWidth: 3, borderRadius: radii.card },
});
