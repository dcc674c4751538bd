import type { ReactElement } from 'react';
import type { IconComponent } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow, type ListRowProps } from '../../components/ListRow/ListRow';

export interface SettingsRowProps extends Omit<ListRowProps, 'leading' | 'hasChevron'> {
  icon: IconComponent;
}

/** A row with an icon tile. It has a chevron when it is pressable. */
export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      hasChevron={rowProps.onPress !== undefined}
    />
  );
}
