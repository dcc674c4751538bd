import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import type { IconComponent } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { Title } from '../Title/Title';

export interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Says why there is nothing to show and what to do next, centred in the available height. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.block}>
        <Title variant="sheetTitle" align="center">
          {title}
        </Title>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={[styles.block, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  block: { width: '100%', maxWidth: 340, gap: spacing.sm },
  actions: { marginTop: spacing.xs },
});
