import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function RemindersScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Reminders" />}>{null}</Screen>;
}
