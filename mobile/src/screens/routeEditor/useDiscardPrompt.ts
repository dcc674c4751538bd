import { useDialog } from '../../hooks/useDialog';
import { DISCARD_CHANGES_PROMPT } from '../../hooks/useUnsavedChangesGuard';

/** Returns the close handler of an `EditorLayer`. It asks before `onClose` while `hasChanges`. */
export function useDiscardPrompt(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const dialog = useDialog();
  return async () => {
    if (!hasChanges || (await dialog.confirm(DISCARD_CHANGES_PROMPT))) {
      onClose();
    }
  };
}
