import { useStore } from 'zustand';
import type { Network } from '../domain/network';
import { useAppStores } from './useAppStores';

export function useNetwork(): Network {
  return useStore(useAppStores().networkStore, state => state.network);
}
