import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../services/mapView';
import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface RasterizedMarkerProps {
  marker: MapMarker;
  zIndex: number;
  onPress?(markerId: string): void;
}

/** Stops redrawing its content after the first layout, so new content needs a new `key`. */
export const RasterizedMarker = memo(function RasterizedMarkerView({
  marker,
  zIndex,
  onPress,
}: RasterizedMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!hasLayout}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {marker.content}
      </View>
    </Marker>
  );
});
