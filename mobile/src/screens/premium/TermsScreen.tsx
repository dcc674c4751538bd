import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function TermsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Terms" />}>{null}</Screen>;
}
