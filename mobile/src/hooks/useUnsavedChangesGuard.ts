import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDialog } from './useDialog';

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
    const shouldLeave =
      isPromptSkipped.current ||
      (await dialog.confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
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
