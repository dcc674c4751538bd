import { useAppStores } from '../../hooks/useAppStores';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { Settings } from '../../store/settingsStore';

/** Returns a function that saves `changes`, and calls `onSaved` or reports the failure. */
export function useUpdateSettings(): (changes: Partial<Settings>, onSaved?: () => void) => void {
  const { settingsStore } = useAppStores();
  const runSaveAction = useSaveAction();
  return (changes, onSaved) => {
    void runSaveAction(() => settingsStore.updateSettings(changes), onSaved);
  };
}
