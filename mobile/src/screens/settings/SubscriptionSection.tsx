import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { describeEntitlement } from '../../domain/entitlement';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useDialog } from '../../hooks/useDialog';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { STORE_NOTICES } from '../premium/storeNotices';
import { useManageSubscription } from '../premium/useManageSubscription';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const { entitlementTask } = useAppTasks();
  const dialog = useDialog();
  const toast = useToast();
  const isPremium = useIsPremium();
  const status = describeEntitlement(useSettings(), useNow());
  const manageSubscription = useManageSubscription();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const outcome = await entitlementTask.restorePurchases();
    setIsRestoring(false);
    if (outcome === 'restored') {
      toast.show({ message: 'Premium restored' });
    } else {
      const { title, message } = STORE_NOTICES[outcome];
      await dialog.inform({ title, message });
    }
  }

  return (
    <SettingsSection title="Premium">
      <SettingsRow
        icon={CreditCard}
        title={isPremium ? 'Manage subscription' : 'Subscription'}
        subtitle={status}
        onPress={isPremium ? manageSubscription : () => navigation.navigate('Paywall')}
      />
      <SettingsRow
        icon={RotateCcw}
        title="Restore purchases"
        subtitle={isRestoring ? 'asking the store…' : undefined}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
    </SettingsSection>
  );
}
