import { useId, type ReactElement } from 'react';
import type { MapPalette } from '../../../src/services/mapView';
import { projectWorldOrigin, type Camera, type Viewport } from './camera';

const TILE_SIZE = 900;
const ROTATION_DEGREES = -8;
const BASE_SCALE = 0.85;
/** Covers a tablet's screen at any offset and scale of the pattern. */
const PATTERN_BOUNDS = {
  left: -2 * TILE_SIZE,
  top: -2 * TILE_SIZE,
  width: 6 * TILE_SIZE,
  height: 6 * TILE_SIZE,
};

const STREETS_PATH = [
  ...[20, 88, 216, 290, 352, 424, 560, 628, 790, 858].map(x => `M${x} 0V${TILE_SIZE}`),
  ...[34, 104, 168, 316, 392, 456, 530, 596, 752, 826].map(y => `M0 ${y}H${TILE_SIZE}`),
].join('');
const HIGHWAYS_PATH = [
  ...[150, 492, 712].map(x => `M${x} 0V${TILE_SIZE}`),
  ...[240, 674].map(y => `M0 ${y}H${TILE_SIZE}`),
].join('');
const LAKE_PATH =
  'M775 290C820 262 884 292 886 360S850 450 872 520S852 640 800 622S752 540 762 470S728 320 775 290Z';
const PARKS = [
  { x: 224, y: 400, width: 120, height: 122 },
  { x: 568, y: 42, width: 132, height: 118 },
  { x: 28, y: 686, width: 110, height: 132 },
  { x: 360, y: 760, width: 120, height: 58 },
];

/** Anchors the pattern to the world. Its size repeats at each doubling of the scale. */
function getPatternTransform(camera: Camera, viewport: Viewport): string {
  const zoomLevel = Math.log2(camera.pixelsPerDegree);
  const scale = BASE_SCALE * 2 ** (zoomLevel - Math.round(zoomLevel));
  const origin = new DOMMatrix()
    .scale(1 / scale)
    .rotate(-ROTATION_DEGREES)
    .transformPoint(projectWorldOrigin(camera, viewport));
  const offset = `${origin.x % TILE_SIZE}px, ${origin.y % TILE_SIZE}px`;
  return `rotate(${ROTATION_DEGREES}deg) scale(${scale}) translate(${offset})`;
}

interface BackdropProps {
  camera: Camera;
  viewport: Viewport;
  palette: MapPalette;
}

/** An invented, repeating street grid in place of map tiles. */
export function Backdrop({ camera, viewport, palette }: BackdropProps): ReactElement {
  const patternId = useId();
  return (
    <div className="map-layer" style={{ transform: getPatternTransform(camera, viewport) }}>
      <svg style={PATTERN_BOUNDS} aria-hidden>
        <pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          {PARKS.map(park => (
            <rect key={park.x} {...park} rx={18} fill={palette.park} />
          ))}
          <path d={STREETS_PATH} stroke={palette.road} strokeWidth={2.5} />
          <path d={HIGHWAYS_PATH} stroke={palette.highway} strokeWidth={8} />
          <path d={LAKE_PATH} fill={palette.water} />
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </svg>
    </div>
  );
}
