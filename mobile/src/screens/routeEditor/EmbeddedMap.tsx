import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { fitRegion } from '../../domain/geometry';
import type { MapPadding } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { EditorMapControls } from '../stopEditor/EditorMapControls';
import { useEditorMapStyle } from '../stopEditor/useEditorMapStyle';
import { DraftMap, type DraftMapProps } from './DraftMap';
import type { DraftCamera } from './useDraftCamera';

/** Keeps the fitted pins clear of the hint and the buttons. */
const CONTROLS_PADDING: MapPadding = { top: 36, right: 48, bottom: 0, left: 0 };

export interface EmbeddedMapProps extends Pick<
  DraftMapProps,
  'draft' | 'color' | 'onPress' | 'onMarkerPress'
> {
  camera: DraftCamera;
  onExpand(): void;
  onSearch(): void;
}

export function EmbeddedMap({
  camera,
  onExpand,
  onSearch,
  ...mapProps
}: EmbeddedMapProps): ReactElement {
  const { MapView } = useServices();
  const mapStyle = useEditorMapStyle();
  return (
    <Card variant="flush">
      <DraftMap
        {...mapProps}
        ref={camera.mapRef}
        region={camera.region}
        padding={MapView ? CONTROLS_PADDING : undefined}
        onRegionChange={camera.setVisibleRegion}
        style={mapStyle}
      />
      {MapView && (
        <EditorMapControls
          hint="Tap the map to add a stop"
          locateLabel="Centre on me"
          onLocate={position => camera.mapRef.current?.showRegion(fitRegion([position]))}
        >
          <IconButton icon={Search} aria-label="Find a place on the map" onPress={onSearch} />
          <IconButton icon={Maximize2} aria-label="Expand map" onPress={onExpand} />
        </EditorMapControls>
      )}
    </Card>
  );
}
