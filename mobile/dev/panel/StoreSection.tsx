import type { ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { Section, SwitchCheckbox, SwitchSelect } from './fields';

export function StoreSection({ controls }: { controls: PreviewControls }): ReactElement {
  return (
    <Section title="store">
      <SwitchSelect
        name="purchaseOutcome"
        label="Purchase outcome"
        options={[
          { value: 'purchased', label: 'Purchased' },
          { value: 'pending', label: 'Pending' },
          { value: 'cancelled', label: 'Cancelled' },
          { value: 'failed', label: 'Failed' },
        ]}
      />
      <SwitchCheckbox name="isStoreUnavailable" label="Store unavailable" />
      <SwitchCheckbox name="pausesStoreRequests" label="Pause store requests" />
      <SwitchCheckbox name="renewsSubscription" label="Subscription renews" />
      <SwitchCheckbox name="isAdSlotEmpty" label="Empty ad slot" />
      <div className="buttons">
        <button onClick={controls.approvePendingPurchase}>Approve pending</button>
        <button onClick={controls.expireSubscription}>Expire now</button>
      </div>
    </Section>
  );
}
