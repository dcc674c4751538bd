import type { DialogText } from '../../components/Dialog/DialogContext';
import { formatCount, formatNameList } from '../../domain/format';
import type { SyncNotice } from '../../store/syncStore';
import { FAILURE_TEXTS } from './syncText';

export interface NoticeText extends DialogText {
  action?: { label: string; screen: 'SignIn' | 'RecentlyDeleted' };
}

/** Describes `notices`, which are all of `kind`. */
export function describeNotices(
  kind: SyncNotice['kind'],
  notices: readonly SyncNotice[],
): NoticeText {
  const names = formatNameList([
    ...new Set(notices.flatMap(({ name }) => (name ? `“${name}”` : []))),
  ]);
  const isSingle = notices.length === 1;
  switch (kind) {
    case 'sessionExpired':
      return {
        title: FAILURE_TEXTS.sessionExpired.title,
        message:
          'Cloud sync is paused until you sign in again. Your routes and changes are safe on this device.',
        action: { label: 'Sign in', screen: 'SignIn' },
      };
    case 'conflict':
      return {
        title: 'Changed on two devices',
        message: `Two devices changed ${names} before they could sync. ${
          isSingle
            ? 'The version that wasn’t kept is in Recently deleted, where you can restore it.'
            : 'The versions that weren’t kept are in Recently deleted, where you can restore them.'
        }`,
        action: { label: 'Open Recently deleted', screen: 'RecentlyDeleted' },
      };
    case 'rejected':
      return {
        title: `${formatCount(notices.length, 'change')} didn’t sync`,
        message: `The server didn’t accept ${names || (isSingle ? 'it' : 'them')}. Nothing on this device is lost. Cloud sync in Settings says what to do.`,
      };
    case 'unreadable':
      return {
        title: `${formatCount(notices.length, 'synced item')} couldn’t be read`,
        message: `${isSingle ? 'It' : 'They'} may come from a newer Timepoint, so update the app on this device. Everything else has synced.`,
      };
  }
}
