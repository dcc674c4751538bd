// The entry point of debug builds.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { PremiumBanner } from '../src/components/PremiumBanner/PremiumBanner';
import { createNativeServices } from '../src/native/createNativeServices';
import { registerNotificationEvents } from '../src/native/notifications/events';
import { topUpReminders } from '../src/tasks/reminders/reminderTask';
import { createPhoneBilling } from './createPhoneBilling';

const releaseServices = { ...createNativeServices(), AdSlot: PremiumBanner };
const services = { ...releaseServices, billing: createPhoneBilling(releaseServices) };
registerNotificationEvents(() => topUpReminders(services));

function DebugApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
