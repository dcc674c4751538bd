import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ConfirmOptions } from '../components/Dialog/DialogContext';
import { useDialog } from './useDialog';

export const DISCARD_CHANGES_PROMPT: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export interface UnsavedChangesGuard {
  /** Runs `navigate` (by default, goes back) without the prompt. Call it after a save. */
  leaveWithoutPrompt(navigate?: () => void): void;
}

/** Asks before any navigation removes the screen while `hasChanges` is true. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isPromptSkipped = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isPromptSkipped.current || (await dialog.confirm(DISCARD_CHANGES_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  const leaveWithoutPrompt = useCallback(
    (navigate: () => void = navigation.goBack) => {
      isPromptSkipped.current = true;
      navigate();
    },
    [navigation],
  );

  return { leaveWithoutPrompt };
}
