import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function RouteDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Route" leading="back" />} />;
}
