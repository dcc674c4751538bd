import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function PrivacyScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Privacy" leading="back" />} />;
}
