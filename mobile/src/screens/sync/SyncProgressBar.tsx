import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';
import type { SyncProgress } from '../../tasks/sync/syncStatus';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatProgress } from './syncText';

export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactElement {
  const { colors } = useTheme();
  const { doneCount, totalCount } = progress;
  return (
    <View style={styles.container}>
      {totalCount !== undefined && (
        <ProgressBar aria-label="Sync progress" progress={doneCount / totalCount} />
      )}
      <View style={styles.row}>
        {/* The bar advances once per batch, so it stays empty throughout a small upload. */}
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="meta" color="textMuted" style={styles.label}>
          {formatProgress(progress)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
