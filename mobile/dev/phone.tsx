// The entry point of debug builds.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native/createNativeServices';
import { registerNotificationEvents } from '../src/native/notifications/events';
import { topUpReminders } from '../src/tasks/reminders/reminderTask';
import { createPhoneBilling } from './createPhoneBilling';

const nativeServices = createNativeServices();
const services = { ...nativeServices, billing: createPhoneBilling(nativeServices) };
registerNotificationEvents(() => topUpReminders(services));

function DebugApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
