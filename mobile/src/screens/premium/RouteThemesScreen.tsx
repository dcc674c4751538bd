import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function RouteThemesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="RouteThemes" />}>{null}</Screen>;
}
