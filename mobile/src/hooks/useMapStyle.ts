import { useStore } from 'zustand';
import type { MapStyleId } from '../store/settingsStore';
import { useAppStores } from './useAppStores';

/** Returns the map style in effect: the chosen one with Premium, and otherwise the standard one. */
export function useMapStyle(): MapStyleId {
  return useStore(useAppStores().settingsStore, ({ entitlement, mapStyle }) =>
    entitlement === 'premium' ? mapStyle : 'standard',
  );
}
