import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Network } from '../../domain/network';
import { useNetwork } from '../../hooks/useNetwork';

/**
 * Returns the network as of the last time that the screen had focus. The tab stays mounted, and
 * would otherwise rebuild its cluster index during edits on other screens.
 */
export function useFocusedNetwork(): Network {
  const network = useNetwork();
  const isFocused = useIsFocused();
  const [focusedNetwork, setFocusedNetwork] = useState(network);
  if (isFocused && focusedNetwork !== network) {
    setFocusedNetwork(network);
  }
  return isFocused ? network : focusedNetwork;
}
