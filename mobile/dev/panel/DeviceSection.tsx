import type { ReactElement } from 'react';
import { useSettingsOpenCount } from '../standIns/device';
import { bringToForeground, setForeground, useIsForeground } from '../standIns/lifecycle';
import { Section, SwitchCheckbox, SwitchSelect } from './fields';

export function DeviceSection(): ReactElement {
  const settingsOpenCount = useSettingsOpenCount();
  const isForeground = useIsForeground();
  return (
    <Section title="device">
      <SwitchSelect
        name="locationStatus"
        label="Location"
        options={[
          { value: 'found', label: 'Allowed' },
          { value: 'denied', label: 'Denied' },
          { value: 'unavailable', label: 'No signal' },
        ]}
      />
      <SwitchCheckbox name="hasMapKey" label="Map key in the build" />
      <SwitchCheckbox name="uses24HourClock" label="24-hour system clock" />
      <div className="buttons">
        {isForeground && <button onClick={() => setForeground(false)}>To background</button>}
        <button onClick={bringToForeground}>Bring to foreground</button>
      </div>
      {settingsOpenCount > 0 && <p role="status">System settings opened: {settingsOpenCount}×</p>}
    </Section>
  );
}
