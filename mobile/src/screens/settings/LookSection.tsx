import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';
import { findRouteTheme, STANDARD_ROUTE_THEME } from '../../domain/routeThemes';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { MAP_STYLES } from '../../theme/mapStyles';
import { MapStyleSheet } from '../premium/MapStyleSheet';
import { AppearanceRow } from './AppearanceRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

/** The interface theme, the route colours and the map style are independent choices. */
export function LookSection(): ReactElement {
  const navigation = useNavigation();
  const mapStyle = useMapStyle();
  const routeColors = Array.from(useNetwork().routes.values(), route => route.color);
  const routeTheme = routeColors.length === 0 ? STANDARD_ROUTE_THEME : findRouteTheme(routeColors);
  const [isMapStyleOpen, setIsMapStyleOpen] = useState(false);
  return (
    <>
      <SettingsSection title="Look">
        <AppearanceRow />
        <SettingsRow
          icon={Palette}
          title="Colour themes"
          subtitle={routeTheme?.name.toLowerCase() ?? 'your own mix'}
          onPress={() => navigation.navigate('RouteThemes')}
        />
        <SettingsRow
          icon={Layers}
          title="Map style"
          subtitle={MAP_STYLES[mapStyle].name.toLowerCase()}
          onPress={() => setIsMapStyleOpen(true)}
        />
      </SettingsSection>
      {isMapStyleOpen && <MapStyleSheet onClose={() => setIsMapStyleOpen(false)} />}
    </>
  );
}
