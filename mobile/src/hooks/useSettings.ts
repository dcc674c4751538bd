import { useStore } from 'zustand';
import type { Settings } from '../store/settingsStore';
import { useAppStores } from './useAppStores';

export function useSettings(): Settings {
  return useStore(useAppStores().settingsStore);
}
