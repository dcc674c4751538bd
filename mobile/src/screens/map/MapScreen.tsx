import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { MapDrawer } from '../../components/MapDrawer/MapDrawer';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import type { Coordinate, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useNetwork } from '../../hooks/useNetwork';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useServices } from '../../services/ServicesContext';
import { MapStyleSheet } from '../premium/MapStyleSheet';
import { DrawerBehavior } from './DrawerBehavior';
import { DrawerContent } from './DrawerContent';
import { getPeekHeight } from './DrawerHeader';
import { MapControls } from './MapControls';
import { describeStop } from './MapRows';
import { NetworkMap } from './NetworkMap';
import { SearchResults } from './SearchResults';
import { useMapCamera } from './useMapCamera';
import { useMapSelection } from './useMapSelection';
import { useVisibleFeatures } from './useVisibleFeatures';

export function MapScreen(): ReactElement {
  return <MapTab network={useFocusedValue(useNetwork())} />;
}

/** Memoised, so that neither a change of focus nor an edit on another screen renders the map. */
const MapTab = memo(function MapTabView({ network }: { network: Network }): ReactElement {
  const hasMap = useServices().MapView !== null;
  const { fontScale } = useWindowLayout();
  const { isLocating, locateUser } = useLocateUser();
  const [userCoordinate, setUserCoordinate] = useState<Coordinate>();
  const [listedStops, setListedStops] = useState<readonly Stop[]>();
  const [isMapStyleOpen, setIsMapStyleOpen] = useState(false);
  const [isMapMounted, setIsMapMounted] = useState(false);

  const camera = useMapCamera(network.stops);
  const { query, isFavoritesOnly, selectedId, content, actions, setQuery, toggleFavorites } =
    useMapSelection(network, camera);
  const highlightedRoute = content.routes.find(route => route.id === selectedId);
  const selectedStop = network.stops.get(selectedId);
  const selection = highlightedRoute ?? selectedStop;
  const hasRoutes = network.routes.size > 0;
  const isSearching = hasRoutes && query.trim() !== '';

  const viewport = hasMap ? camera.viewport : undefined;
  const features = useVisibleFeatures(network, content, highlightedRoute, viewport, isMapMounted);

  useAndroidBack(isSearching || selection !== undefined, () =>
    isSearching ? setQuery('') : actions.clearSelection(),
  );

  async function centerOnUser(): Promise<void> {
    const coordinate = await locateUser();
    setUserCoordinate(coordinate);
    if (coordinate) {
      camera.showNeighborhood(coordinate);
    } else {
      camera.showAllStops();
    }
  }

  return (
    <View style={styles.fill}>
      <MapDrawer
        peekHeight={getPeekHeight(fontScale)}
        renderMap={padding => (
          <NetworkMap
            network={network}
            features={features}
            camera={camera}
            padding={padding}
            highlightedRoute={highlightedRoute}
            selectedStop={selectedStop}
            userCoordinate={userCoordinate}
            onFirstFrame={() => setIsMapMounted(true)}
            onPress={actions.clearSelection}
            onOpenStop={actions.openStop}
            onListStops={setListedStops}
          />
        )}
        topControls={
          <MapControls
            query={query}
            isFavoritesOnly={isFavoritesOnly}
            hasRoutes={hasRoutes}
            hasMap={hasMap}
            onChangeQuery={setQuery}
            onToggleFavorites={toggleFavorites}
          />
        }
        cornerControls={
          <>
            <IconButton
              icon={Layers}
              aria-label="Map style"
              onPress={() => setIsMapStyleOpen(true)}
            />
            {hasMap && (
              <IconButton
                icon={LocateFixed}
                aria-label="Centre on me"
                isDisabled={isLocating}
                onPress={() => {
                  void centerOnUser();
                }}
              />
            )}
          </>
        }
      >
        {!isSearching && (
          <DrawerContent
            network={network}
            content={content}
            features={features}
            isFavoritesOnly={isFavoritesOnly}
            highlightedRoute={highlightedRoute}
            selectedStop={selectedStop}
            actions={actions}
            onClearFilter={toggleFavorites}
            onFitContent={() => camera.showPoints(content.stops)}
          />
        )}
        <DrawerBehavior selectedId={selection?.id} />
      </MapDrawer>
      {isSearching && <SearchResults network={network} query={query} actions={actions} />}
      {isMapStyleOpen && <MapStyleSheet onClose={() => setIsMapStyleOpen(false)} />}
      {listedStops && (
        <OptionSheet
          title="Which stop?"
          options={listedStops.map(stop => ({
            value: stop.id,
            label: stop.name,
            description: describeStop(network, stop),
            icon: MapPin,
          }))}
          onSelect={actions.openStop}
          onClose={() => setListedStops(undefined)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
