import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { hasClash } from '../../domain/exportFile/importPlan';
import { useAppStores } from '../../hooks/useAppStores';
import { useDialog } from '../../hooks/useDialog';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNow } from '../../hooks/useNow';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/types';
import type { DeletedEntry, DeletedRoute, DeletedStop } from '../../store/archive';
import { countDaysLeft, DELETED_ROUTE_RETENTION_DAYS } from '../../store/deletedRoutesStore';
import { openDeletedRoute, readImportFile } from '../../store/readImportFile';
import { DeletedRouteRow } from './DeletedRouteRow';

const RESTORE_OPTIONS = { clashResolution: 'keepBoth', includesHolidays: false } as const;

export function RecentlyDeletedScreen({
  navigation,
}: StackScreenProps<'RecentlyDeleted'>): ReactElement {
  const { actions, deletedRoutesStore, networkStore } = useAppStores();
  const dialog = useDialog();
  const toast = useToast();
  const runSaveAction = useSaveAction();
  const contentStyle = useListContentStyle();
  const now = useNow();
  const isRestoring = useRef(false);
  const entries = useStore(deletedRoutesStore).entries.filter(
    entry => countDaysLeft(entry, now) > 0,
  );

  async function restoreRoute(entry: DeletedRoute): Promise<void> {
    if (isRestoring.current) {
      return;
    }
    isRestoring.current = true;
    await runSaveAction(async () => {
      const content = await readImportFile(openDeletedRoute(deletedRoutesStore, entry.id));
      if (hasClash(networkStore.getState().network, content)) {
        navigation.navigate('Import', { deletedRouteId: entry.id });
      } else {
        actions.importContent(content, RESTORE_OPTIONS, entry.id);
        toast.show({ message: `${entry.name} restored` });
      }
    });
    isRestoring.current = false;
  }

  async function restoreStop(entry: DeletedStop): Promise<void> {
    await runSaveAction(
      () => actions.restoreStop(entry),
      () => toast.show({ message: `${entry.name} restored` }),
    );
  }

  async function deleteEntry(entry: DeletedEntry): Promise<void> {
    const contents = entry.kind === 'route' ? ', with its stops and times,' : '';
    const isConfirmed = await dialog.confirm({
      title: 'Delete for good?',
      message: `This copy of “${entry.name}”${contents} can’t be restored afterwards.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSaveAction(() => deletedRoutesStore.removeEntries([entry.id]));
    }
  }

  const header = (
    <ScreenHeader
      title="Recently deleted"
      subtitle={`kept here for ${DELETED_ROUTE_RETENTION_DAYS} days`}
      leading="back"
    />
  );

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Trash}
          title="Nothing to restore"
          message="A route that is deleted, replaced by an import or overwritten by sync waits here in case you want it back."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="fixed">
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.id}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <DeletedRouteRow
            entry={item}
            now={now}
            position={getRowPosition(index, entries.length)}
            onRestore={() => (item.kind === 'route' ? restoreRoute(item) : restoreStop(item))}
            onDelete={() => deleteEntry(item)}
          />
        )}
      />
    </Screen>
  );
}
