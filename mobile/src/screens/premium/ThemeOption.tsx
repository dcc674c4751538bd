import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioCard } from '../../components/RadioCard/RadioCard';
import type { RouteTheme } from '../../domain/routeThemes';
import { radii, spacing } from '../../theme/tokens';
import { ThemeHeading } from './ThemeHeading';

export interface ThemeOptionProps {
  theme: RouteTheme;
  isSelected: boolean;
  isLocked: boolean;
  isInUse: boolean;
  onSelect(): void;
}

export function ThemeOption({
  theme,
  isLocked,
  isInUse,
  ...radioProps
}: ThemeOptionProps): ReactElement {
  const detail = isInUse ? 'in use' : theme.description;
  return (
    <RadioCard
      {...radioProps}
      aria-label={`${theme.name}, ${detail}${isLocked ? ', needs Premium' : ''}`}
    >
      <ThemeHeading name={theme.name} detail={detail} isLocked={isLocked} />
      <View style={styles.colors}>
        {theme.colors.map(({ hex }) => (
          <View key={hex} style={[styles.color, { backgroundColor: hex }]} />
        ))}
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  color: { flex: 1, height: spacing.lg, borderRadius: radii.pill },
});
