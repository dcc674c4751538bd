import { millisecondsInDay } from 'date-fns/constants';
import {
  FREE_ENTITLEMENT,
  getRemainingPremiumMilliseconds,
  type CachedEntitlement,
} from '../../domain/entitlement';
import type { EntitlementStatus, PlanId, PurchaseResult } from '../../services/billing';
import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import type { Task } from '../Task';

/** How long a passed expiry waits for the store, so that a renewal shows no ad in between. */
export const STORE_TIMEOUT_MILLISECONDS = 3000;

/** `setTimeout` overflows above 24 days, so a later expiry is reached in steps. */
const MAX_CHECK_DELAY_MILLISECONDS = millisecondsInDay;

export type PurchaseOutcome = PurchaseResult['outcome'] | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Keeps the entitlement in the settings current. No method rejects. */
export interface EntitlementTask extends Task {
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
}

function toCachedEntitlement(status: EntitlementStatus, now: Date): CachedEntitlement {
  const cached = {
    entitlement: status.entitlement,
    entitlementExpiry: status.expiry,
    isEntitlementExpiryExact: status.isExpiryExact ?? false,
  };
  return getRemainingPremiumMilliseconds(cached, now) > 0 ? cached : FREE_ENTITLEMENT;
}

export function createEntitlementTask(
  { billing, clock, connectivity, lifecycle }: Services,
  { settingsStore }: AppStores,
): EntitlementTask {
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function takeSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  function replaceTimer(callback: () => void, delayMilliseconds: number): void {
    clearTimeout(timer);
    timer = isRunning ? setTimeout(callback, delayMilliseconds) : undefined;
  }

  function saveEntitlement(cached: CachedEntitlement): void {
    const { entitlement, entitlementExpiry } = settingsStore.getState();
    if (cached.entitlement !== entitlement || cached.entitlementExpiry !== entitlementExpiry) {
      // After a failed write it holds in memory, and the next launch asks the store again.
      settingsStore.cacheEntitlement(cached).catch(() => {});
    }
  }

  /** Ends Premium if its expiry has passed, and otherwise schedules the next check. */
  function enforceExpiry(): void {
    const remainingMilliseconds = getRemainingPremiumMilliseconds(
      settingsStore.getState(),
      clock.getNow(),
    );
    if (remainingMilliseconds > 0) {
      replaceTimer(checkEntitlement, Math.min(remainingMilliseconds, MAX_CHECK_DELAY_MILLISECONDS));
    } else {
      clearTimeout(timer);
      saveEntitlement(FREE_ENTITLEMENT);
    }
  }

  /** Ignores `status` when an answer with a higher `sequenceNumber` has been applied. */
  function applyStatus(status: EntitlementStatus, sequenceNumber: number): void {
    if (isRunning && sequenceNumber > appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      saveEntitlement(toCachedEntitlement(status, clock.getNow()));
      enforceExpiry();
    }
  }

  function checkEntitlement(): void {
    const sequenceNumber = takeSequenceNumber();
    replaceTimer(enforceExpiry, STORE_TIMEOUT_MILLISECONDS);
    billing.entitlement().then(status => applyStatus(status, sequenceNumber), enforceExpiry);
  }

  return {
    start() {
      isRunning = true;
      const unsubscribeFunctions = [
        billing.subscribe(checkEntitlement),
        clock.subscribe(checkEntitlement),
        connectivity.subscribe(() => connectivity.isOnline() && checkEntitlement()),
        lifecycle.subscribe(() => lifecycle.isForeground() && checkEntitlement()),
      ];
      checkEntitlement();
      return () => {
        isRunning = false;
        clearTimeout(timer);
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      };
    },

    async purchasePlan(planId) {
      try {
        const { outcome, ...status } = await billing.purchase(planId);
        if (outcome === 'purchased') {
          // Numbered on completion, so that it outranks the checks made during the payment.
          applyStatus(status, takeSequenceNumber());
        }
        return outcome;
      } catch {
        // The payment may have succeeded before the failure.
        checkEntitlement();
        return 'purchaseFailed';
      }
    },

    async restorePurchases() {
      const startSequenceNumber = takeSequenceNumber();
      try {
        const status = await billing.restore();
        const isRestored = status.entitlement === 'premium';
        applyStatus(status, isRestored ? takeSequenceNumber() : startSequenceNumber);
        return settingsStore.getState().entitlement === 'premium' ? 'restored' : 'nothingToRestore';
      } catch {
        return 'restoreFailed';
      }
    },
  };
}
