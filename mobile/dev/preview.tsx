import { createRoot } from 'react-dom/client';
import { createControls } from './controls';
import { mountPanel } from './panel/Panel';
import { PhoneScreen } from './PhoneScreen';
import { installFontScale } from './standIns/fontScale';
import { startNotificationDelivery } from './standIns/notifier';
import { openBrowserStorage } from './standIns/storage';
import { subscribeToSwitches } from './switches';

async function startPreview(rootElement: HTMLElement): Promise<void> {
  const [records, settings] = await Promise.all([
    openBrowserStorage('timepoint-records'),
    openBrowserStorage('timepoint-settings'),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  const controls = createControls({ records, settings });
  installFontScale();
  createRoot(rootElement).render(<PhoneScreen />);
  mountPanel(controls);
  startNotificationDelivery();

  // A flow sets the switches and the data first, then launches the app itself.
  if (window.location.search !== '?launch=manual') {
    controls.relaunchApp();
  }
  subscribeToSwitches(['hasMapKey'], controls.relaunchApp);
  window.previewControls = controls;
}

void startPreview(document.getElementById('root')!);
