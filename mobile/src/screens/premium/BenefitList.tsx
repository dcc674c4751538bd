import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { PREMIUM_ROUTE_THEMES } from '../../domain/routeThemes';
import { PREMIUM_MAP_STYLE_IDS } from '../../store/settingsStore';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const BENEFITS = [
  { icon: EyeOff, title: 'No ads', detail: 'just your buses' },
  {
    icon: Palette,
    title: 'Route colour themes',
    detail: `${PREMIUM_ROUTE_THEMES.length} themes, one route or all`,
  },
  {
    icon: Layers,
    title: 'Custom map styles',
    detail: `${PREMIUM_MAP_STYLE_IDS.length} styles, light and dark`,
  },
];

export function BenefitList(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.disc, { backgroundColor: colors.surface }]}>
            <Icon icon={icon} color="accentText" />
          </View>
          <View style={styles.texts}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="meta" color="textMuted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: { padding: 10, borderRadius: radii.pill },
  texts: { flex: 1 },
});
