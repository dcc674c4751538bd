import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import about from './about.gen.json';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AppSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsSection title="App">
      <SettingsRow
        icon={ShieldCheck}
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingsRow
        icon={ScrollText}
        title="Licences"
        onPress={() => navigation.navigate('Licences')}
      />
      <SettingsRow icon={Info} title="Version" subtitle={about.version} />
    </SettingsSection>
  );
}
