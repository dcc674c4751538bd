import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton/IconButton';
import { Overlay } from '../Overlay/Overlay';
import { Subtitle } from '../Subtitle/Subtitle';
import { Title } from '../Title/Title';

const FIXED_HEIGHT_FRACTION = 0.7;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** `scroll` fits, pads and scrolls the children. `fixed` is tall, for a virtualised list. */
  layout?: 'scroll' | 'fixed';
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /**
   * Rendered one commit after the sheet's owner. Keep the state of a text input in a component
   * inside `children`: a late `value` moves the cursor.
   */
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  subtitle,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <Overlay placement="bottom" onRequestClose={onClose}>
      <View role="dialog" aria-label={title} style={styles.shrinking}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Title variant="sheetTitle" numberOfLines={2}>
              {title}
            </Title>
            <Subtitle numberOfLines={2}>{subtitle}</Subtitle>
          </View>
          <IconButton icon={X} aria-label="Close" variant="muted" onPress={onClose} />
        </View>
        {layout === 'scroll' ? (
          <ScrollView
            // Lets a keyboard scroll a sheet that has only text.
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.shrinking, { height: height * FIXED_HEIGHT_FRACTION }]}>
            {children}
          </View>
        )}
        {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: 2, paddingLeft: 2 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
