import type { ReactElement } from 'react';
import { Section, SwitchCheckbox, SwitchSelect } from './fields';

export function NetworkSection(): ReactElement {
  return (
    <Section title="network">
      <SwitchCheckbox name="isOffline" label="Offline" />
      <SwitchSelect
        name="networkDelayMs"
        label="Delay"
        options={[
          { value: 0, label: 'None' },
          { value: 1000, label: '1 s' },
          { value: 5000, label: '5 s' },
          { value: 20_000, label: '20 s' },
        ]}
      />
      <SwitchSelect
        name="placeSearchSource"
        label="Place search"
        options={[
          { value: 'server', label: 'Go server' },
          { value: 'fake', label: 'Fixed places' },
        ]}
      />
    </Section>
  );
}
