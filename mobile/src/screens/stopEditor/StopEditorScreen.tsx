import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

export function StopEditorScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Edit stop" leading="close" />} />;
}
