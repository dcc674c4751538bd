import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SyncSection } from '../sync/SyncSection';
import { AppSection } from './AppSection';
import { BackupSection } from './BackupSection';
import { LookSection } from './LookSection';
import { PremiumCard } from './PremiumCard';
import { SubscriptionSection } from './SubscriptionSection';
import { TimetablesSection } from './TimetablesSection';

export function SettingsScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen header={<ScreenHeader title="Settings" />} scrollRef={scrollRef}>
      <PremiumCard />
      <SyncSection />
      <TimetablesSection />
      <LookSection />
      <BackupSection />
      <SubscriptionSection />
      <AppSection />
    </Screen>
  );
}
