import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ActionBar } from '../ActionBar/ActionBar';

export interface ScreenProps {
  /** A `ScreenHeader`. It does not scroll. */
  header?: ReactNode;
  /**
   * `scroll` pads, spaces and scrolls the children. `fixed` gives them the whole column, for a
   * virtualised list with `useListContentStyle`.
   */
  layout?: 'scroll' | 'fixed';
  /** Buttons for the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, and a centred column on tablets. */
export function Screen({
  header,
  layout = 'scroll',
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useListContentStyle({ hasFooter: Boolean(footer) });
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset may slide under it.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>{header}</View>
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a page that has only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
      </View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md },
});
