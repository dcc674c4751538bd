import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { NetworkDrawing } from '../../components/NetworkDrawing/NetworkDrawing';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { FREE_ROUTE_COLORS } from '../../domain/routeColors';
import type { MapStyleId } from '../../store/settingsStore';
import { getMapTheme, MAP_STYLES } from '../../theme/mapStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { buildIllustrationPaths } from './illustration';

const PATHS = buildIllustrationPaths([FREE_ROUTE_COLORS[0].hex]);
const PADDING = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

export interface MapStyleTileProps {
  mapStyle: MapStyleId;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function MapStyleTile({
  mapStyle,
  isSelected,
  isLocked,
  onPress,
}: MapStyleTileProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { name } = MAP_STYLES[mapStyle];
  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? `${name}, needs Premium` : name}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={[styles.frame, { borderColor: isSelected ? colors.accent : colors.border }]}>
        <ThemeContext value={getMapTheme(mapStyle, isDark)}>
          <NetworkDrawing paths={PATHS} padding={PADDING} style={styles.drawing} />
        </ThemeContext>
      </View>
      <View style={styles.caption}>
        <Text variant="label" color={isSelected ? 'accentText' : 'text'} style={styles.name}>
          {name}
        </Text>
        {isSelected && <Icon icon={Check} color="accentText" size={sizes.smallIcon} />}
        {isLocked && <Icon icon={Lock} color="textMuted" size={sizes.smallIcon} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
  frame: { padding: 2, borderWidth: 2, borderRadius: radii.md + spacing.xs },
  drawing: { height: 84, borderRadius: radii.md },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  name: { flex: 1 },
});
