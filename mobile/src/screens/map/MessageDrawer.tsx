import type { ReactElement } from 'react';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { MapDrawerList } from '../../components/MapDrawer/MapDrawerList';
import { DrawerHeader, type DrawerHeaderProps } from './DrawerHeader';

/** A drawer without rows. Its `children` are the buttons for the next step. */
export function MessageDrawer({ children, ...headerProps }: DrawerHeaderProps): ReactElement {
  return (
    <MapDrawerList
      data={[]}
      renderItem={null}
      ListHeaderComponent={
        <DrawerHeader {...headerProps}>
          <ButtonRow>{children}</ButtonRow>
        </DrawerHeader>
      }
    />
  );
}
