import Hourglass from 'lucide-react-native/icons/hourglass';
import type { BannerProps } from '../../components/Banner/Banner';
import type { PurchaseOutcome, RestoreOutcome } from '../../tasks/entitlement/entitlementTask';

/** The outcomes that leave the entitlement as it was. */
export type NoticeOutcome = Exclude<PurchaseOutcome | RestoreOutcome, 'purchased' | 'restored'>;

export const STORE_NOTICES: Record<NoticeOutcome, BannerProps & { message: string }> = {
  pending: {
    icon: Hourglass,
    title: 'Waiting for approval',
    message: 'Premium starts by itself once the purchase is approved. You can close this screen.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  purchaseFailed: {
    variant: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Try again. If the store charged you, tap “Restore purchases”.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message:
      'This store account has no active subscription. Check that it’s the one you paid with.',
  },
  restoreFailed: {
    variant: 'danger',
    title: 'Couldn’t restore purchases',
    message: 'Check your connection and that you’re signed in to the store, then try again.',
  },
};
