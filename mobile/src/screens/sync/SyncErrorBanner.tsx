import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { formatClockTime } from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import type { FailureCause } from '../../tasks/sync/syncStatus';
import { FAILURE_TEXTS } from './syncText';

export interface SyncErrorBannerProps {
  cause: FailureCause;
  nextRetryAt?: number;
}

export function SyncErrorBanner({ cause, nextRetryAt }: SyncErrorBannerProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const { title, advice } = FAILURE_TEXTS[cause];
  const sentences = [
    advice,
    'Your routes are safe on this device.',
    nextRetryAt !== undefined && `Next try at ${formatClockTime(nextRetryAt, use24h)}.`,
  ];
  const signInAction = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  return (
    <Banner
      variant="warning"
      title={title}
      message={sentences.filter(Boolean).join(' ')}
      action={cause === 'sessionExpired' ? signInAction : undefined}
    />
  );
}
