import { useCallback } from 'react';
import { useAppStores } from './useAppStores';
import { useSaveAction } from './useSaveAction';

/** `id` is a route id or a stop id. */
export type SetFavorite = (id: string, isFavorite: boolean, onSaved?: () => void) => void;

export function useSetFavorite(): SetFavorite {
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  return useCallback(
    (id, isFavorite, onSaved) => {
      void runSaveAction(() => actions.setFavorite(id, isFavorite), onSaved);
    },
    [actions, runSaveAction],
  );
}
