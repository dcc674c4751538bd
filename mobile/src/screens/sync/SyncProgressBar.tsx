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
    <View style={[styles.container, totalCount === undefined && styles.row]}>
      {totalCount === undefined ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <ProgressBar aria-label="Sync progress" progress={doneCount / totalCount} />
      )}
      <Text variant="meta" color="textMuted" style={styles.label}>
        {formatProgress(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
