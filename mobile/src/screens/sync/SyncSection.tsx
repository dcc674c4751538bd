import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { Switch } from '../../components/Switch/Switch';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useNow } from '../../hooks/useNow';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { SettingsSection } from '../settings/SettingsSection';
import { AccountRow } from './AccountRow';
import { SyncErrorBanner } from './SyncErrorBanner';
import { SyncProgressBar } from './SyncProgressBar';
import { formatLastSync, STATE_LABELS } from './syncText';
import { useSyncState, useSyncStatus } from './useSyncState';

const STATE_ICONS = { off: Cloud, syncing: Cloud, ok: CloudCheck, error: CloudAlert };

export function SyncSection(): ReactElement {
  const navigation = useNavigation();
  const { syncTask } = useAppTasks();
  const { syncEnabled, session, account, lastSyncAt } = useSyncState();
  const status = useSyncStatus();
  const runSaveAction = useSaveAction();
  const now = useNow();
  const { use24h } = useSettings();

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled && session !== 'active') {
      navigation.navigate('SignIn');
    } else {
      void runSaveAction(() => syncTask.setEnabled(isEnabled));
    }
  }

  function renderDetail(): ReactElement | undefined {
    if (status.syncState === 'error') {
      return <SyncErrorBanner cause={status.cause} nextRetryAt={status.nextRetryAt} />;
    }
    return status.syncState === 'syncing' && status.progress ? (
      <SyncProgressBar progress={status.progress} />
    ) : undefined;
  }

  return (
    <SettingsSection title="Sync">
      <ListRow
        title="Cloud sync"
        subtitle={STATE_LABELS[status.syncState]}
        leading={
          <IconTile
            icon={STATE_ICONS[status.syncState]}
            tone={status.syncState === 'error' ? 'warning' : 'accent'}
          />
        }
        action={<Switch aria-label="Cloud sync" value={syncEnabled} onChange={setEnabled} />}
      >
        {renderDetail()}
      </ListRow>
      {syncEnabled && session === 'active' && (
        <ListRow
          title="Sync now"
          subtitle={
            lastSyncAt ? `last synced ${formatLastSync(lastSyncAt, now, use24h)}` : 'not synced yet'
          }
          leading={<IconTile icon={RefreshCw} />}
          onPress={syncTask.syncNow}
        />
      )}
      {session !== 'none' && account && <AccountRow email={account.email} />}
    </SettingsSection>
  );
}
