import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface ActionBarProps {
  children: ReactNode;
}

/** The bar that holds the `footer` of a `Screen` or a `MapDrawer`. */
export function ActionBar({ children }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: bottomInset },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
