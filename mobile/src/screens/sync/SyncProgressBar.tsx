import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';
import type { SyncProgress } from '../../tasks/sync/syncStatus';
import { spacing } from '../../theme/tokens';
import { formatProgress } from './syncText';

export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactElement {
  const { doneCount, totalCount } = progress;
  return (
    <View style={styles.container}>
      <ProgressBar aria-label="Sync progress" progress={totalCount ? doneCount / totalCount : 0} />
      <Text variant="meta" color="textMuted">
        {formatProgress(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
