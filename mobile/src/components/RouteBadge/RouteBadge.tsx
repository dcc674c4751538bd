import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBadgeText } from '../../domain/format';
import { getTextColorOn } from '../../theme/contrast';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../Text/Text';

export interface RouteBadgeProps {
  route: { name: string; color: string };
  size?: 'small' | 'large';
  /** `inverted` swaps the two colours, for a badge that sits on the route's own colour. */
  variant?: 'solid' | 'inverted';
}

/** The route's number or initials. Screen readers skip it, so name the route in a nearby label. */
export function RouteBadge({
  route,
  size = 'small',
  variant = 'solid',
}: RouteBadgeProps): ReactElement {
  const contrastColor = getTextColorOn(route.color);
  const backgroundColor = variant === 'solid' ? route.color : contrastColor;
  const color = variant === 'solid' ? contrastColor : route.color;
  return (
    <View aria-hidden style={[styles.badge, styles[size], { backgroundColor }]}>
      <Text variant={size === 'large' ? 'badgeLarge' : 'badge'} numberOfLines={1} style={{ color }}>
        {getBadgeText(route.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs + 1 },
  small: { minWidth: 34, minHeight: 26, borderRadius: 9 },
  large: { minWidth: 48, minHeight: 48, borderRadius: radii.md - 1 },
});
