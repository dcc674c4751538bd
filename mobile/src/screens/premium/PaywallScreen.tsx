import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function PaywallScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Paywall" />}>{null}</Screen>;
}
