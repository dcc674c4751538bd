import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import type { IconComponent } from '../../components/Icon/Icon';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { useSettings } from '../../hooks/useSettings';
import { APPEARANCES, type Settings } from '../../store/settingsStore';
import { SettingsRow } from './SettingsRow';
import { useUpdateSettings } from './useUpdateSettings';

const OPTIONS: Record<Settings['appearance'], { label: string; icon: IconComponent }> = {
  system: { label: 'Same as device', icon: SunMoon },
  light: { label: 'Light', icon: Sun },
  dark: { label: 'Dark', icon: Moon },
};

export function AppearanceRow(): ReactElement {
  const { appearance } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, label } = OPTIONS[appearance];
  return (
    <>
      <SettingsRow
        icon={icon}
        title="Appearance"
        subtitle={label.toLowerCase()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCES.map(value => ({ value, ...OPTIONS[value] }))}
          selectedValue={appearance}
          onSelect={value => updateSettings({ appearance: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
