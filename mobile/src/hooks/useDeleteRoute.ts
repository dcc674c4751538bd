import { useCallback } from 'react';
import type { Route } from '../domain/model';
import { addReminderLoss } from '../domain/reminders/reminderText';
import { describeRouteDeletion } from '../domain/routeSummary';
import { useAppStores } from './useAppStores';
import { useDialog } from './useDialog';
import { useSaveAction } from './useSaveAction';
import { useToast } from './useToast';

/** Returns the function that confirms, deletes `route`, calls `onDeleted` and offers Undo. */
export function useDeleteRoute(): (route: Route, onDeleted?: () => void) => Promise<void> {
  const { actions, networkStore, reminderStore } = useAppStores();
  const dialog = useDialog();
  const toast = useToast();
  const runSaveAction = useSaveAction();

  return useCallback(
    async (route, onDeleted) => {
      const { reminders } = reminderStore.getState();
      const isConfirmed = await dialog.confirm({
        title: `Delete ${route.name}?`,
        message: addReminderLoss(
          describeRouteDeletion(networkStore.getState().network, route),
          reminders.filter(({ routeId }) => routeId === route.id).length,
        ),
        confirmLabel: 'Delete route',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      await runSaveAction(
        () => actions.deleteRoute(route.id),
        undo => {
          onDeleted?.();
          toast.show({
            message: `${route.name} deleted`,
            action: { label: 'Undo', onPress: () => runSaveAction(undo) },
          });
        },
      );
    },
    [actions, networkStore, reminderStore, dialog, toast, runSaveAction],
  );
}
