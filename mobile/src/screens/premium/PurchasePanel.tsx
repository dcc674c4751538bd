import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Text } from '../../components/Text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTasks } from '../../hooks/useAppTasks';
import type { PlanId } from '../../services/billing';
import { spacing } from '../../theme/tokens';
import { formatPlanPrice, PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { STORE_NOTICES, type NoticeOutcome } from './storeNotices';
import { useProducts } from './useProducts';

type StoreRequest = 'purchase' | 'restore';

/** The plans, and the purchase and restore buttons, for a free user. */
export function PurchasePanel(): ReactElement {
  const { entitlementTask } = useAppTasks();
  const { products, reloadProducts } = useProducts();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const [activeRequest, setActiveRequest] = useState<StoreRequest>();
  const [outcome, setOutcome] = useState<NoticeOutcome>();
  const notice = outcome && STORE_NOTICES[outcome];
  // A `Banner` announces only warnings and errors itself.
  useAnnouncement(notice?.variant ? undefined : notice?.title);

  async function sendRequest(request: StoreRequest): Promise<void> {
    setActiveRequest(request);
    setOutcome(undefined);
    const result = await (request === 'purchase'
      ? entitlementTask.purchasePlan(planId)
      : entitlementTask.restorePurchases());
    setActiveRequest(undefined);
    setOutcome(result === 'purchased' || result === 'restored' ? undefined : result);
  }

  const isPurchasing = activeRequest === 'purchase';
  const isPlanLocked = activeRequest !== undefined || outcome === 'pending';
  return (
    <>
      {products.status === 'loading' && <PlanPickerSkeleton />}
      {products.status === 'unavailable' && (
        <Banner
          variant="warning"
          icon={WifiOff}
          title="The store isn’t available"
          message="Prices come from your app store. Check your connection and that you’re signed in to it."
        />
      )}
      {products.status === 'ready' && (
        <PlanPicker
          monthly={products.monthly}
          yearly={products.yearly}
          selectedPlanId={planId}
          isDisabled={isPlanLocked}
          onSelect={setPlanId}
        />
      )}
      {notice && <Banner {...notice} />}
      <View style={styles.actions}>
        {products.status === 'ready' ? (
          <Button
            label={
              isPurchasing
                ? 'Waiting for the store'
                : `Subscribe for ${formatPlanPrice(products[planId])}`
            }
            isLoading={isPurchasing}
            isDisabled={isPlanLocked}
            onPress={() => sendRequest('purchase')}
          />
        ) : (
          <Button
            label={products.status === 'loading' ? 'Loading prices' : 'Try again'}
            isLoading={products.status === 'loading'}
            onPress={reloadProducts}
          />
        )}
        <Button
          label="Restore purchases"
          variant="plain"
          size="medium"
          isLoading={activeRequest === 'restore'}
          isDisabled={isPurchasing}
          onPress={() => sendRequest('restore')}
        />
        <Text variant="caption" color="textMuted" align="center">
          Renews automatically until you cancel. Cancel in your store account at least 24 hours
          before it renews.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
