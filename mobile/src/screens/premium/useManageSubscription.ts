import { useDialog } from '../../hooks/useDialog';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the store's subscription page, or tells the user that it failed. */
export function useManageSubscription(): () => void {
  const { billing } = useServices();
  const dialog = useDialog();
  return () => {
    billing.openSubscriptionSettings().catch(() =>
      dialog.inform({
        title: 'Couldn’t open the store',
        message: 'Open your app store, go to your account, then choose Subscriptions.',
      }),
    );
  };
}
