import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SyncSection } from '../sync/SyncSection';
import { AppSection } from './AppSection';
import { BackupSection } from './BackupSection';
import { TimetablesSection } from './TimetablesSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SyncSection />
      <TimetablesSection />
      <BackupSection />
      <AppSection />
    </Screen>
  );
}
