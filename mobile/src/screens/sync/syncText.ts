import { RequestError } from '../../api/request';
import { toIsoDate } from '../../domain/dates';
import { MILLISECONDS_PER_MINUTE } from '../../domain/departures';
import {
  formatClockTime,
  formatCount,
  formatDuration,
  formatInteger,
  formatRelativeDate,
} from '../../domain/format';
import {
  getFailureCause,
  type FailureCause,
  type SyncProgress,
  type SyncStatus,
} from '../../tasks/sync/syncStatus';

const RECENT_MINUTES = 60;

export const STATE_LABELS: Record<SyncStatus['syncState'], string> = {
  off: 'Off',
  syncing: 'Syncing',
  ok: 'Up to date',
  error: 'Error',
};

export const FAILURE_TEXTS: Record<FailureCause, { title: string; advice: string }> = {
  offline: { title: 'You’re offline', advice: 'Connect to Wi-Fi or mobile data.' },
  unreachable: { title: 'Can’t reach Timepoint', advice: 'Check your connection.' },
  timeout: { title: 'The connection is too slow', advice: 'No answer came within 15 seconds.' },
  unexpectedResponse: {
    title: 'This network is blocking Timepoint',
    advice: 'The Wi-Fi may need you to sign in to it first.',
  },
  server: { title: 'Timepoint’s server has a problem', advice: 'This is usually brief.' },
  storage: { title: 'Can’t save to this device', advice: 'Free up some space.' },
  sessionExpired: { title: 'You’ve been signed out', advice: 'Sign in again to carry on syncing.' },
  quotaExceeded: {
    title: 'Your account is full',
    advice: 'Delete routes that you no longer need. Their space is freed after 30 days.',
  },
  rejected: {
    title: 'Some changes weren’t accepted',
    advice: 'Edit them again, or update Timepoint.',
  },
};

/** "just now", "2 min ago", "today, 07:12" or "Mon 11 Jan, 07:12" */
export function formatLastSync(lastSyncAt: string, now: Date, use24h: boolean): string {
  const instant = Date.parse(lastSyncAt);
  const minuteCount = Math.floor((now.getTime() - instant) / MILLISECONDS_PER_MINUTE);
  if (minuteCount < RECENT_MINUTES) {
    return minuteCount < 1 ? 'just now' : `${minuteCount} min ago`;
  }
  const date = formatRelativeDate(toIsoDate(new Date(instant)), now);
  return `${date}, ${formatClockTime(instant, use24h)}`;
}

export function formatProgress({ stage, doneCount, totalCount }: SyncProgress): string {
  const verb = { upload: 'sending', download: 'receiving', check: 'checking' }[stage];
  return totalCount === undefined
    ? `${verb} · ${formatCount(doneCount, 'route')} so far`
    : `${verb} · ${formatInteger(doneCount)} of ${formatCount(totalCount, 'route')}`;
}

/** Explains why a sign-in or account request failed, and what to do next. */
export function describeRequestFailure(
  error: unknown,
  isOnline: boolean,
): { title: string; message: string } {
  if (error instanceof RequestError && error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return { title: 'Too many tries', message: `Try again in ${formatDuration(minuteCount)}.` };
  }
  if (error instanceof RequestError && error.code === 'mail_unavailable') {
    return { title: 'The email couldn’t be sent', message: 'Check the address, then try again.' };
  }
  const { title, advice } = FAILURE_TEXTS[getFailureCause(error, isOnline)];
  return { title, message: advice };
}
