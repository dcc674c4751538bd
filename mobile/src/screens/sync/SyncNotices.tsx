import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useDialog } from '../../hooks/useDialog';
import type { SyncNotice } from '../../store/syncStore';
import { describeNotices } from './noticeText';
import { useSyncState, useSyncStatus } from './useSyncState';

/** Shows one dialog for each kind of notice, once the sync that raised them has ended. */
export function SyncNotices(): null {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { syncTask } = useAppTasks();
  const { notices } = useSyncState();
  const isSyncing = useSyncStatus().syncState === 'syncing';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A notice stays stored if the disk is full, and must not reopen its dialog indefinitely.
  const [shownNotices] = useState(() => new WeakSet<SyncNotice>());

  useEffect(() => {
    const newNotices = notices.filter(notice => !shownNotices.has(notice));
    const kind = newNotices[0]?.kind;
    if (!kind || isSyncing || isDialogOpen) {
      return;
    }
    const group = newNotices.filter(notice => notice.kind === kind);
    group.forEach(notice => shownNotices.add(notice));
    const { action, ...text } = describeNotices(kind, group);
    const choices = action ? [{ value: action.screen, label: action.label }] : [];
    setIsDialogOpen(true);
    void dialog
      .choose({ ...text, choices, cancelLabel: action ? 'Not now' : 'OK' })
      .then(screen => {
        syncTask.dismissNotices(group);
        setIsDialogOpen(false);
        if (screen) {
          navigation.navigate(screen);
        }
      });
  }, [dialog, isDialogOpen, isSyncing, navigation, notices, shownNotices, syncTask]);

  return null;
}
