import type { ComponentType, ReactElement, Ref } from 'react';
import type { Region } from '../domain/geometry';
import type { Coordinate } from '../domain/model';

export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  /** The outline that separates the line from the map. */
  casingColor: string;
  width: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Drawn centred on `coordinate`. */
  content: ReactElement;
  /** Must change whenever `content` looks different: the native map rasterises it once. */
  appearanceKey: string;
}

/** The colours of the base map. */
export interface MapPalette {
  land: string;
  park: string;
  water: string;
  road: string;
  highway: string;
  label: string;
  labelOutline: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Moves the camera so that all of `region` is visible inside the padding. */
  showRegion(region: Region): void;
}

/** The view fills its parent. Later lines and markers are drawn above earlier ones. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  palette: MapPalette;
  /** The edges that other views cover. Regions refer to the area inside them. */
  padding?: MapPadding;
  /** When false, the map ignores all gestures. */
  isInteractive: boolean;
  onPress?(coordinate: Coordinate): void;
  onMarkerPress?(markerId: string): void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onRegionChange?(region: Region): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
