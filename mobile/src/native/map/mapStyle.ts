import type { MapStyleElement } from 'react-native-maps';
import type { MapPalette } from '../../services/mapView';

function colorFeature(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideFeature(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Returns a Google Maps JSON style. Later rules override earlier ones. */
export function buildMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    colorFeature('all', 'geometry', palette.land),
    colorFeature('all', 'labels.text.fill', palette.label),
    colorFeature('all', 'labels.text.stroke', palette.labelOutline),
    colorFeature('administrative', 'geometry.stroke', palette.label),
    colorFeature('poi.park', 'geometry', palette.park),
    colorFeature('water', 'geometry', palette.water),
    colorFeature('road', 'geometry', palette.road),
    colorFeature('road.highway', 'geometry', palette.highway),
    // Google's icons and public transport would compete with the user's own stops and lines.
    hideFeature('all', 'labels.icon'),
    hideFeature('transit', 'all'),
  ];
}
