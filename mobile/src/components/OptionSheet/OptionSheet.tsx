import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { IconComponent } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { getRowPosition } from '../ListRow/rowPosition';
import { Sheet, type SheetProps } from '../Sheet/Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose'
> {
  options: readonly SheetOption<Value>[];
  /** When set, the options are radio buttons; otherwise they are actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
}

/** A sheet with a short list of actions, or of values for one setting. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isRadioGroup = selectedValue !== undefined;
  return (
    <Sheet {...sheetProps}>
      <View role={isRadioGroup ? 'radiogroup' : undefined} style={styles.options}>
        {options.map(({ value, label, description, icon, isDestructive, isDisabled }, index) => (
          <ListRow
            key={index}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            position={getRowPosition(index, options.length)}
            leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            hasCheckMark={isRadioGroup && value === selectedValue}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
});
