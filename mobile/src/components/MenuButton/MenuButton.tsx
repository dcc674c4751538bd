import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../IconButton/IconButton';
import { OptionSheet, type SheetOption } from '../OptionSheet/OptionSheet';

/** Its `value` runs after the menu closes. */
export type MenuAction = SheetOption<() => void>;

export interface MenuButtonProps {
  'aria-label': string;
  title: string;
  actions: readonly MenuAction[];
}

/** An ellipsis button that opens a sheet of actions. */
export function MenuButton({
  'aria-label': ariaLabel,
  title,
  actions,
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} aria-label={ariaLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={actions}
          onSelect={runAction => runAction()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
