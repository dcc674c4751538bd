import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

export type BannerVariant = 'info' | 'warning' | 'danger';

const VARIANTS: Record<BannerVariant, { tone: Tone; icon: IconComponent }> = {
  info: { tone: 'accent', icon: Info },
  warning: { tone: 'warning', icon: TriangleAlert },
  danger: { tone: 'danger', icon: CircleAlert },
};

export interface BannerProps {
  /** Screen readers announce the title of a `warning` or `danger` banner when it appears. */
  variant?: BannerVariant;
  title: string;
  message?: string;
  /** Replaces the variant's icon. */
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  variant = 'info',
  title,
  message,
  icon = VARIANTS[variant].icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useWindowLayout();
  const { background, content } = TONE_COLORS[VARIANTS[variant].tone];
  useAnnouncement(variant === 'info' ? undefined : title);
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} color={content} />
      <View style={!isLargeText && styles.texts}>
        <Text variant="bodyStrong" color={content}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={content}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Pressable
            aria-label={action.label}
            feedback="fade"
            onPress={() => action.onPress()}
            style={[styles.action, !isLargeText && styles.compactAction]}
          >
            <Text variant="label" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  texts: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  compactAction: { marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
