import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/tokens';

/** Stays under the header, where it is seen at any scroll position and no toast covers it. */
export function ReorderNotice(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Banner
      variant="warning"
      icon={ArrowUpDown}
      title="Times follow the new order"
      message={isCompact ? undefined : 'Each trip keeps its times, earliest first.'}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, paddingVertical: spacing.sm },
});
