import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TopicCard } from '../../components/TopicCard/TopicCard';
import { PRIVACY_TOPICS } from './privacyTopics';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Privacy" subtitle="what leaves this device" leading="back" />}
    >
      {PRIVACY_TOPICS.map(topic => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
