import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { describeRequestFailure } from './syncText';

export interface RequestState {
  isRunning: boolean;
  failure?: { title: string; message: string };
  /** Ignored while another request runs. A rejection becomes `failure`. */
  runRequest(request: () => Promise<void>): Promise<void>;
}

/** The progress and the failure of a sign-in step's request. */
export function useRequest(): RequestState {
  const { connectivity } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<RequestState['failure']>();
  // Autofill can deliver a code twice before the next render.
  const isRunningRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(undefined);
    try {
      await request();
    } catch (error) {
      setFailure(describeRequestFailure(error, connectivity.isOnline()));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, failure, runRequest };
}
