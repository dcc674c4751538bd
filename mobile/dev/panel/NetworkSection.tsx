import type { ReactElement } from 'react';
import { TEST_CODE, TEST_EMAIL_SUFFIX } from '../sync/testLogins';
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
      <SwitchSelect
        name="syncServerSource"
        label="Sync (after a relaunch)"
        options={[
          { value: 'server', label: 'Go server' },
          { value: 'memory', label: 'In memory' },
        ]}
      />
      <SwitchCheckbox name="rejectsSessions" label="In-memory server answers 401" />
      <p>
        Sign in as anyone{TEST_EMAIL_SUFFIX} with the code {TEST_CODE}.
      </p>
    </Section>
  );
}
