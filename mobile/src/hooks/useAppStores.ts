import { useContext } from 'react';
import type { AppStores } from '../store/appStores';
import { AppStoresContext } from '../store/AppStoresContext';

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores requires an AppStoresContext provider.');
  }
  return stores;
}
