import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sizes, spacing } from '../../theme/tokens';
import { AboutStopSheet, type AboutStopSheetProps } from './AboutStopSheet';

const LABEL = 'About this stop';

/** Opens `AboutStopSheet`. It truncates the stop's note, so that the departures stay in view. */
export function AboutStopRow(sheetProps: Omit<AboutStopSheetProps, 'onClose'>): ReactElement {
  const { isLargeText } = useWindowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { note } = sheetProps.stop;
  return (
    <>
      <Pressable
        aria-label={note ? `${LABEL}: ${note}` : LABEL}
        feedback="fade"
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Icon icon={Info} color="textMuted" size={18} />
        <Text color="textSecondary" numberOfLines={isLargeText ? 1 : 2} style={styles.text}>
          {note || LABEL}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Pressable>
      {isSheetOpen && <AboutStopSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
