import { useState } from 'react';
import type { Network } from '../domain/network';
import { useAppStores } from './useAppStores';

/** Returns the network of the first render: the `baseNetwork` of an editor's save action. */
export function useBaseNetwork(): Network {
  const { networkStore } = useAppStores();
  const [baseNetwork] = useState(() => networkStore.getState().network);
  return baseNetwork;
}
