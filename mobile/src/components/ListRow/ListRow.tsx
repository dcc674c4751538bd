import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { Pressable, type PressableProps } from '../Pressable/Pressable';
import { Text } from '../Text/Text';
import { rowCornerStyles, type RowPosition } from './rowPosition';

type AccessibilityProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** `cardTitle` is for the row that heads a group. */
  titleVariant?: 'rowTitle' | 'cardTitle';
  /** A line of plain text between the title and the subtitle. */
  description?: string;
  /** Monospaced metadata under the title. */
  subtitle?: string;
  /** From `getRowPosition`. Adjacent rows then look like one card, with dividers. */
  position?: RowPosition;
  leading?: ReactNode;
  /** Static content inside the pressable area: a countdown, a tag. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  hasCheckMark?: boolean;
  /** A separate small target beside the pressable area: a star, a switch, a drag handle. */
  action?: ReactNode;
  /** A wide input (stepper, segmented control). At large text sizes it moves under the title. */
  control?: ReactNode;
  /** Full-width content under the row. */
  children?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
  /** Defaults to the title, the description and the subtitle. */
  'aria-label'?: string;
  /** Omits the default label. Set it when `leading` or `trailing` shows text, as a badge does. */
  isNamedByContent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = 'rowTitle',
  description,
  subtitle,
  position = 'only',
  leading,
  trailing,
  hasChevron = false,
  hasCheckMark = false,
  action,
  control,
  children,
  onPress,
  onLongPress,
  isDisabled,
  isNamedByContent = false,
  'aria-label': ariaLabel = isNamedByContent
    ? undefined
    : [title, description, subtitle].filter(Boolean).join(', '),
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useWindowLayout();
  const hasDivider = position === 'middle' || position === 'last';
  const lineCount = isLargeText ? 4 : 2;
  const mainStyle = [styles.main, Boolean(action || control) && styles.mainBeforeAction];

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {description}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="meta" color="textMuted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {hasCheckMark && <Icon icon={Check} color="accentText" />}
      {hasChevron && !isLargeText && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );

  return (
    <View
      style={[
        rowCornerStyles[position],
        hasDivider && styles.divider,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      <View style={styles.line}>
        {onPress ? (
          <Pressable
            {...accessibilityProps}
            aria-label={ariaLabel}
            feedback="fade"
            isDisabled={isDisabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={mainStyle}
          >
            {content}
          </Pressable>
        ) : (
          <View {...accessibilityProps} accessible aria-label={ariaLabel} style={mainStyle}>
            {content}
          </View>
        )}
        {control && !isLargeText && <View style={styles.control}>{control}</View>}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {control && isLargeText && <View style={styles.below}>{control}</View>}
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  mainBeforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 1 },
  stackedTrailing: { alignSelf: 'flex-start', marginTop: spacing.xs },
  control: { paddingRight: spacing.md },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  below: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
