import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Region } from '../../../src/domain/geometry';
import type { MapViewProps } from '../../../src/services/mapView';
import { Backdrop } from './Backdrop';
import {
  fitCamera,
  getVisibleRegion,
  moveCamera,
  unprojectPoint,
  type Camera,
  type CameraMove,
} from './camera';
import { getLocalPoint, subscribeToGestures } from './gestures';
import { Overlays } from './Overlays';
import { useViewport } from './useViewport';

/** The camera counts as being at rest after this time without a change. */
const IDLE_DELAY_MS = 120;

export function MapView({
  ref,
  initialRegion,
  lines,
  markers,
  palette,
  padding,
  isInteractive,
  onPress,
  onMarkerPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const viewport = useViewport(elementRef, padding);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [idleCamera, setIdleCamera] = useState<Camera | null>(null);
  const [requestedRegion, setRequestedRegion] = useState<Region | null>(initialRegion);

  // A region can be requested before the map has a size, so it is applied during rendering.
  if (requestedRegion && viewport) {
    const fittedCamera = fitCamera(requestedRegion, viewport);
    setCamera(fittedCamera);
    setIdleCamera(fittedCamera);
    setRequestedRegion(null);
  }
  useImperativeHandle(ref, () => ({ showRegion: setRequestedRegion }), []);

  const applyMove = useLatestCallback((move: CameraMove) => {
    setCamera(current => current && viewport && moveCamera(current, move, viewport));
  });
  useEffect(() => {
    const element = elementRef.current;
    return element && isInteractive ? subscribeToGestures(element, applyMove) : undefined;
  }, [isInteractive, applyMove]);

  const reportRegion = useLatestCallback((region: Region) => onRegionChange?.(region));
  useEffect(() => {
    if (!camera || !viewport) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setIdleCamera(camera);
      reportRegion(getVisibleRegion(camera, viewport));
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, viewport, reportRegion]);

  function reportPress(event: MouseEvent): void {
    if (camera && viewport) {
      onPress?.(unprojectPoint(getLocalPoint(event.currentTarget, event), camera, viewport));
    }
  }

  return (
    <div
      ref={elementRef}
      className="map"
      data-testid="map-view"
      data-interactive={isInteractive}
      data-ready={camera !== null}
      style={{ background: palette.land }}
      onClick={reportPress}
    >
      {camera && idleCamera && viewport && (
        <>
          <Backdrop camera={camera} viewport={viewport} palette={palette} />
          <Overlays
            lines={lines}
            markers={markers}
            idleCamera={idleCamera}
            camera={camera}
            viewport={viewport}
            onMarkerPress={onMarkerPress}
          />
        </>
      )}
    </div>
  );
}
