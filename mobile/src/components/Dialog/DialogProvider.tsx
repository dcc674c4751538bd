import { useState, type ReactElement, type ReactNode } from 'react';
import { Dialog, type DialogProps } from './Dialog';
import { DialogContext, type ChooseOptions, type DialogApi } from './DialogContext';

interface QueuedDialog extends DialogProps {
  id: number;
}

type UpdateQueue = (update: (queue: readonly QueuedDialog[]) => readonly QueuedDialog[]) => void;

function createDialogApi(updateQueue: UpdateQueue): DialogApi {
  let dialogCount = 0;

  function choose<Value>(options: ChooseOptions<Value>): Promise<Value | null> {
    const { title, message, choices, cancelLabel = 'Cancel' } = options;
    dialogCount += 1;
    const id = dialogCount;
    return new Promise(resolve => {
      const closeDialog = (value: Value | null): void => {
        updateQueue(queue => queue.filter(dialog => dialog.id !== id));
        resolve(value);
      };
      const onDismiss = (): void => closeDialog(null);
      const buttons: DialogProps['buttons'] = [
        ...choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => closeDialog(value),
        })),
        {
          label: cancelLabel,
          variant: choices.length > 0 ? 'outline' : 'primary',
          onPress: onDismiss,
        },
      ];
      updateQueue(queue => [...queue, { id, title, message, buttons, onDismiss }]);
    });
  }

  return {
    choose,
    async confirm({ confirmLabel, isDestructive = false, ...options }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const choice = await choose({
        ...options,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return choice !== null;
    },
    async inform(options) {
      await choose({ ...options, choices: [], cancelLabel: 'OK' });
    },
  };
}

export interface DialogProviderProps {
  children: ReactNode;
}

export function DialogProvider({ children }: DialogProviderProps): ReactElement {
  const [queue, setQueue] = useState<readonly QueuedDialog[]>([]);
  const [dialogApi] = useState(() => createDialogApi(setQueue));
  const [currentDialog] = queue;
  return (
    <DialogContext value={dialogApi}>
      {children}
      {currentDialog && <Dialog key={currentDialog.id} {...currentDialog} />}
    </DialogContext>
  );
}
