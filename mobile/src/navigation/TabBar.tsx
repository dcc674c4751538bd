import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import RouteIcon from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../components/Icon/Icon';
import { Pressable } from '../components/Pressable/Pressable';
import { Text } from '../components/Text/Text';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Routes: RouteIcon,
  Map: MapIcon,
  Settings,
};

// The `tab` role has no VoiceOver trait, so iOS would not announce the tabs as pressable.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The floating pill. Only the selected tab shows its label. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const bottom = useTabBarOffset();
  return (
    <View style={[styles.area, { bottom }]}>
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const selectTab = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(name);
            }
          };
          return (
            <Pressable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
            >
              <Icon
                icon={TAB_ICONS[name as keyof TabParamList]}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
              {isSelected && (
                <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
                  {name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: (sizes.tabBar - sizes.touchTarget) / 2,
    borderRadius: radii.pill,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + 1,
    borderRadius: radii.pill,
  },
});
