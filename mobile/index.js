import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { PremiumBanner } from './src/components/PremiumBanner/PremiumBanner';
import { createNativeServices } from './src/native/createNativeServices';
import { registerNotificationEvents } from './src/native/notifications/events';
import { topUpReminders } from './src/tasks/reminders/reminderTask';

const services = { ...createNativeServices(), AdSlot: PremiumBanner };
registerNotificationEvents(() => topUpReminders(services));

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
