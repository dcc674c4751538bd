import { useCallback } from 'react';
import { InputError } from '../domain/InputError';
import { useDialog } from './useDialog';

const STORAGE_FAILURE_MESSAGE =
  'Timepoint couldn’t write to this device’s storage, so your saved data is unchanged. Free up some space, then try again.';

/** Runs `action`, then `onSaved` with its result. Resolves to whether `action` succeeded. */
export type RunSaveAction = <Result>(
  action: () => Result | Promise<Result>,
  onSaved?: (result: Result) => void,
) => Promise<boolean>;

/**
 * Returns the function through which screens call store actions. When an action throws, it tells
 * the user and skips `onSaved`, so the screen stays open with its draft.
 */
export function useSaveAction(): RunSaveAction {
  const dialog = useDialog();
  return useCallback<RunSaveAction>(
    async (action, onSaved) => {
      let result;
      try {
        const outcome = action();
        // Without an `await`, React commits the save and the navigation of `onSaved` together, so
        // an editor does not render again just before it closes.
        result = outcome instanceof Promise ? await outcome : outcome;
      } catch (error) {
        void dialog.inform({
          title: 'Nothing was saved',
          message: error instanceof InputError ? error.message : STORAGE_FAILURE_MESSAGE,
        });
        return false;
      }
      onSaved?.(result);
      return true;
    },
    [dialog],
  );
}
