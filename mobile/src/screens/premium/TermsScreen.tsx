import Bus from 'lucide-react-native/icons/bus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TopicCard, type TopicCardProps } from '../../components/TopicCard/TopicCard';

const TOPICS: readonly TopicCardProps[] = [
  {
    icon: Sparkles,
    title: 'What you get',
    paragraphs: [
      'Timepoint Premium is a monthly or yearly subscription. It removes ads, and unlocks route colour themes and custom map styles. Everything else in Timepoint is free.',
    ],
  },
  {
    icon: RefreshCw,
    title: 'Payment and renewal',
    paragraphs: [
      'Your app store charges your store account when you confirm the purchase, at the price that it shows. The subscription then renews automatically for the same period, until you cancel.',
      'Your app store’s terms cover payments, price changes and refunds.',
    ],
  },
  {
    icon: CircleX,
    title: 'Cancelling',
    paragraphs: [
      'Cancel in your store account at least 24 hours before the next renewal. “Manage subscription” in Settings takes you there. You keep Premium until the end of the period that you paid for.',
      'Deleting the app or your sync account does not cancel the subscription.',
    ],
  },
  {
    icon: Hourglass,
    title: 'When Premium ends',
    paragraphs: [
      'You lose no routes, stops, timetables or reminders, and your routes keep their colours. Ads return, and the map goes back to the standard style.',
    ],
  },
  {
    icon: RotateCcw,
    title: 'A new device',
    paragraphs: [
      'The subscription belongs to your store account. Tap “Restore purchases” after a reinstall, or on another device with that account. It does not move between Apple and Android devices.',
    ],
  },
  {
    icon: Bus,
    title: 'Timetables',
    paragraphs: [
      'Timepoint shows the times that you enter or import. It does not track vehicles, so a bus may run early, late or not at all.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Terms" subtitle="Timepoint Premium" leading="back" />}>
      {TOPICS.map(topic => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
