import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function RecentlyDeletedScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Recently deleted" leading="back" />} />;
}
