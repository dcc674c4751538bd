import type { ReactElement } from 'react';
import { useSettingsOpenCount } from '../standIns/device';
import { Section, SwitchCheckbox, SwitchSelect } from './fields';

export function DeviceSection(): ReactElement {
  const settingsOpenCount = useSettingsOpenCount();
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
      {settingsOpenCount > 0 && <p role="status">System settings opened: {settingsOpenCount}×</p>}
    </Section>
  );
}
