import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { TopicCardProps } from '../../components/TopicCard/TopicCard';

/** `docs/privacy.md` has the same text; a test compares the two. */
export const PRIVACY_TOPICS: readonly TopicCardProps[] = [
  {
    icon: ChartNoAxesColumn,
    title: 'No tracking by us',
    paragraphs: [
      'Timepoint has no analytics of its own and no ad network. Without cloud sync, it goes online only to load the map, to search for places and to ask your app store about Premium.',
    ],
  },
  {
    icon: Smartphone,
    title: 'Your routes stay on this device',
    paragraphs: [
      'Routes, stops, timetables, holidays and favourites leave it only when you export them or use cloud sync. They are left out of your device’s backups, so export a file to keep a copy.',
    ],
  },
  {
    icon: LocateFixed,
    title: 'Your location',
    paragraphs: [
      'Timepoint reads your location only when you tap a button that asks for it. It never sends your location anywhere. A stop that you put at your location is saved like any other stop.',
    ],
  },
  {
    icon: Search,
    title: 'Place search',
    paragraphs: [
      'The text that you type goes to Timepoint’s server, without your account or your location. The server does not log or keep it. Searching your own stops and routes happens on this device.',
    ],
  },
  {
    icon: MapIcon,
    title: 'Google Maps',
    paragraphs: [
      'Google draws the street map, so it learns which areas you view. Its map software also collects data of its own for analytics: device identifiers, and crash, performance and interaction data. Google’s privacy policy covers that data.',
    ],
  },
  {
    icon: Cloud,
    title: 'Cloud sync',
    paragraphs: [
      'Sync is off unless you turn it on. With sync, Timepoint’s server stores your email address, your routes, stops, timetables, holidays and favourites with the time of each change, a random identifier for each device, and when each sign-in was last used. Reminders and settings stay on the device.',
      'To limit abuse, the server counts sign-in attempts for about a day, under scrambled forms of the email address and the IP address.',
      'Deleted items sync too. The server erases them after 30 days, as it does a version that lost to another device’s change. Deleting your account erases your email address and everything that you synced. Your routes stay on your devices.',
    ],
  },
  {
    icon: CreditCard,
    title: 'Premium and ads',
    paragraphs: [
      'Your app store takes the payment, and tells this device whether you have Premium. Timepoint never sees your card, and its server keeps no record of your subscription. The only ad is for Premium, and it is part of the app.',
    ],
  },
];
