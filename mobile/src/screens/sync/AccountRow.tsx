import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { hasErrorCode } from '../../api/request';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { useAppStores } from '../../hooks/useAppStores';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useDialog } from '../../hooks/useDialog';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { SettingsRow } from '../settings/SettingsRow';
import { describeRequestFailure } from './syncText';

const OPTIONS = [
  {
    value: 'signOut',
    label: 'Sign out',
    description: 'or switch to another account',
    icon: LogOut,
  },
  {
    value: 'delete',
    label: 'Delete account',
    description: 'erases everything that you synced',
    icon: Trash,
    isDestructive: true,
  },
] as const;

export function AccountRow({ email }: { email: string }): ReactElement {
  const { connectivity } = useServices();
  const { networkStore } = useAppStores();
  const { syncTask } = useAppTasks();
  const dialog = useDialog();
  const toast = useToast();
  const runSaveAction = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOut(): Promise<void> {
    const hasUnsyncedChanges = [...networkStore.records.values()].some(record => record.isDirty);
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message: hasUnsyncedChanges
        ? 'Your routes stay on this device. Some changes haven’t synced yet, so your other devices won’t get them until you sign in again.'
        : 'Your routes stay on this device and in your account. They stop syncing until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await runSaveAction(syncTask.signOut, () => toast.show({ message: 'Signed out' }));
    }
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message: `This erases ${email} and everything that you synced from Timepoint’s server, and signs out all your devices. It can’t be undone. The routes on each device stay there.`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await syncTask.deleteAccount();
      toast.show({ message: 'Account deleted' });
    } catch (error) {
      const { title, message } = describeRequestFailure(error, connectivity.isOnline());
      void dialog.inform({
        title: 'Couldn’t delete your account',
        message: hasErrorCode(error, 'unauthorized')
          ? `${title}. Sign in again, then delete it.`
          : `${title}. ${message}`,
      });
    }
    setIsDeleting(false);
  }

  return (
    <>
      <SettingsRow
        icon={UserRound}
        title="Account"
        subtitle={isDeleting ? 'deleting…' : email}
        isDisabled={isDeleting}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Account"
          subtitle={email}
          options={OPTIONS}
          onSelect={value => (value === 'signOut' ? signOut() : deleteAccount())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
