import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { RescueExport } from './RescueExport';

export type FailureCause = 'newerVersion' | 'storage' | 'crash';

const CONTENT: Record<FailureCause, EmptyStateProps & { retryLabel?: string }> = {
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Timepoint',
    message:
      'Your routes were saved by a newer version of the app. They are safe and unchanged. Install the latest version from your app store to open them.',
  },
  storage: {
    icon: DatabaseZap,
    tone: 'warning',
    title: 'Your routes didn’t open',
    message:
      'Timepoint couldn’t use this device’s storage. Nothing has been deleted. Free up some space, then try again.',
    retryLabel: 'Retry',
  },
  crash: {
    icon: TriangleAlert,
    tone: 'danger',
    title: 'Something went wrong',
    message: 'Everything you saved is still here. Restart Timepoint to carry on.',
    retryLabel: 'Restart',
  },
};

export interface FailureScreenProps {
  cause: FailureCause;
  onRetry(): void;
}

/** Replaces the whole app when it cannot start or continue. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { retryLabel, ...emptyStateProps } = CONTENT[cause];
  return (
    <Screen>
      <EmptyState {...emptyStateProps}>
        {retryLabel && <Button label={retryLabel} icon={RotateCcw} onPress={onRetry} />}
        {cause === 'crash' && <RescueExport />}
      </EmptyState>
    </Screen>
  );
}
