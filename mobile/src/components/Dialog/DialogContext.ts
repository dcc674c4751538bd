import { createContext } from 'react';
import type { ButtonVariant } from '../Button/Button';

export interface DialogText {
  title: string;
  message?: string;
}

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface ConfirmOptions extends DialogText {
  /** A verb that names the result, such as "Delete route". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ChooseOptions<Value> extends DialogText {
  choices: readonly DialogChoice<Value>[];
  cancelLabel?: string;
}

/** A dialog that is requested while another is open waits for it to close. */
export interface DialogApi {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to `null` when the user cancels or dismisses the dialog. */
  choose<Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  /** Shows a message with an OK button. */
  inform(options: DialogText): Promise<void>;
}

export const DialogContext = createContext<DialogApi | null>(null);
