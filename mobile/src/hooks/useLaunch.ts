import { useEffect, useState } from 'react';
import type { Services } from '../services/types';
import { openAppStores, type AppStores } from '../store/appStores';
import { NewerStorageVersionError } from '../store/storageVersion';

export type LaunchState =
  | { status: 'opening' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; cause: 'newerVersion' | 'storage' };

export interface Launch {
  state: LaunchState;
  retry(): void;
}

/** Opens the stores on mount, and again on each retry. */
export function useLaunch(services: Services): Launch {
  const [state, setState] = useState<LaunchState>({ status: 'opening' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void openAppStores(services)
      .then(
        (stores): LaunchState => ({ status: 'ready', stores }),
        (error: unknown): LaunchState => ({
          status: 'failed',
          cause: error instanceof NewerStorageVersionError ? 'newerVersion' : 'storage',
        }),
      )
      .then(nextState => isCurrent && setState(nextState));
    return () => {
      isCurrent = false;
    };
  }, [services, retryCount]);

  function retry(): void {
    setState({ status: 'opening' });
    setRetryCount(count => count + 1);
  }

  return { state, retry };
}
