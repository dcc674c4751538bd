import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { Title } from '../../components/Title/Title';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sizes, spacing } from '../../theme/tokens';

const HANDLE_HEIGHT = spacing.xl;
/** A `DrawerHeader` with one row of controls, at the default text size. */
const HEADER_HEIGHT = 114;
/** What the header gains from 150% text on, where its title stops growing. */
const HEADER_GROWTH = 28;

/** Returns the height that the collapsed drawer leaves for its header. */
export function getHeaderHeight(fontScale: number): number {
  return HEADER_HEIGHT + HEADER_GROWTH * Math.min(1, Math.max(0, fontScale - 1) * 2);
}

/** Returns the height of the collapsed drawer. */
export function getPeekHeight(fontScale: number): number {
  return HANDLE_HEIGHT + getHeaderHeight(fontScale);
}

export interface DrawerHeaderProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** Adds the button that clears the selection. */
  onClose?(): void;
  /** One row of chips or buttons. */
  children?: ReactNode;
}

/** The part of the drawer that shows while it is collapsed. */
export function DrawerHeader({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: DrawerHeaderProps): ReactElement {
  const { isTablet, fontScale } = useWindowLayout();
  const lineCount = isTablet ? 3 : 1;
  return (
    <View style={[styles.header, !isTablet && { minHeight: getHeaderHeight(fontScale) }]}>
      <View style={styles.row}>
        {leading}
        <View style={styles.titles}>
          <Title variant="sheetTitle" numberOfLines={lineCount}>
            {title}
          </Title>
          <Text
            variant="meta"
            color="textMuted"
            numberOfLines={lineCount}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        </View>
        {onClose && (
          <IconButton icon={X} aria-label="Clear selection" variant="muted" onPress={onClose} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.control },
  titles: { flex: 1, gap: 2 },
});
