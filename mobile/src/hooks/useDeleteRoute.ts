import { useCallback } from 'react';
import type { Route } from '../domain/model';
import { describeRouteDeletion } from '../domain/routeSummary';
import { useAppStores } from './useAppStores';
import { useDialog } from './useDialog';
import { useSaveAction } from './useSaveAction';
import { useToast } from './useToast';

/** Returns the function that confirms, deletes `route`, calls `onDeleted` and offers Undo. */
export function useDeleteRoute(): (route: Route, onDeleted?: () => void) => Promise<void> {
  const { actions, networkStore } = useAppStores();
  const dialog = useDialog();
  const toast = useToast();
  const runSaveAction = useSaveAction();

  return useCallback(
    async (route, onDeleted) => {
      const isConfirmed = await dialog.confirm({
        title: `Delete ${route.name}?`,
        message: describeRouteDeletion(networkStore.getState().network, route),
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
    [actions, networkStore, dialog, toast, runSaveAction],
  );
}
