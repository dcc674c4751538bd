import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewControls } from '../controls';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { LiveActivitySection } from './LiveActivitySection';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import { StoreSection } from './StoreSection';
import { WidgetsSection } from './WidgetsSection';

function Panel({ controls }: { controls: PreviewControls }): ReactElement {
  return (
    <>
      <h1>Dev panel</h1>
      <DataSection controls={controls} />
      <ClockSection />
      <NetworkSection />
      <DeviceSection />
      <NotificationsSection controls={controls} />
      <WidgetsSection controls={controls} />
      <LiveActivitySection controls={controls} />
      <StoreSection controls={controls} />
    </>
  );
}

/** Renders the panel into the page that frames the app. Does nothing without such a page. */
export function mountPanel(controls: PreviewControls): void {
  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    // A new container discards the panel of an earlier load of the iframe.
    const container = panelElement.ownerDocument.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<Panel controls={controls} />);
  }
}
