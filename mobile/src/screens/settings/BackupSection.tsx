import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../domain/format';
import { useAppStores } from '../../hooks/useAppStores';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function BackupSection(): ReactElement {
  const navigation = useNavigation();
  const { deletedRoutesStore } = useAppStores();
  const deletedCount = useStore(deletedRoutesStore, state => state.entries.length);
  return (
    <SettingsSection title="Backup and sharing">
      <SettingsRow
        icon={Share}
        title="Export"
        subtitle="save or send a file"
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsRow
        icon={Download}
        title="Import"
        subtitle="add routes from a file"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon={ArchiveRestore}
        title="Recently deleted"
        subtitle={deletedCount === 0 ? 'empty' : formatCount(deletedCount, 'item')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </SettingsSection>
  );
}
