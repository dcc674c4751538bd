import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/Sheet/Sheet';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useMapStyle } from '../../hooks/useMapStyle';
import { PREMIUM_MAP_STYLE_IDS, type MapStyleId } from '../../store/settingsStore';
import { spacing } from '../../theme/tokens';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { MapStyleTile } from './MapStyleTile';
import { UnlockButton } from './UnlockButton';

/** Stays mounted under the Paywall, so that a new subscriber returns to the choice. */
export function MapStyleSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const selectedStyle = useMapStyle();
  const updateSettings = useUpdateSettings();
  const openPaywall = (): void => navigation.navigate('Paywall');

  function renderTile(mapStyle: MapStyleId): ReactElement {
    const isLocked = !isPremium && mapStyle !== 'standard';
    return (
      <MapStyleTile
        key={mapStyle}
        mapStyle={mapStyle}
        isSelected={mapStyle === selectedStyle}
        isLocked={isLocked}
        onPress={isLocked ? openPaywall : () => updateSettings({ mapStyle }, onClose)}
      />
    );
  }

  return (
    <Sheet
      title="Map style"
      subtitle="for light and dark"
      footer={!isPremium && <UnlockButton onPress={openPaywall} />}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Map style" style={styles.rows}>
        <View style={styles.grid}>{renderTile('standard')}</View>
        <View style={styles.grid}>{PREMIUM_MAP_STYLE_IDS.map(renderTile)}</View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
