import { useStore } from 'zustand';
import { useAppStores } from './useAppStores';

/** The entitlement task resets the setting when its expiry passes. */
export function useIsPremium(): boolean {
  return useStore(useAppStores().settingsStore, settings => settings.entitlement === 'premium');
}
