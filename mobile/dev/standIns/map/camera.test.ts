import {
  fitCamera,
  getVisibleRegion,
  moveCamera,
  projectCoordinate,
  projectPath,
  unprojectPoint,
  type Camera,
  type Viewport,
} from './camera';

const VIEWPORT: Viewport = { center: { x: 200, y: 100 }, width: 400, height: 200 };
const DATE_LINE_CAMERA: Camera = { center: { lat: 0, lng: 179 }, pixelsPerDegree: 100 };

test('fitCamera shows the full width of a wide region', () => {
  const camera = fitCamera({ lat: 52, lng: 10, latDelta: 0.1, lngDelta: 2 }, VIEWPORT);

  expect(getVisibleRegion(camera, VIEWPORT).lngDelta).toBeCloseTo(2);
});

test('fitCamera shows the full height of a tall region', () => {
  const camera = fitCamera({ lat: 52, lng: 10, latDelta: 2, lngDelta: 0.1 }, VIEWPORT);

  expect(projectCoordinate({ lat: 53, lng: 10 }, camera, VIEWPORT).y).toBeCloseTo(0);
  expect(projectCoordinate({ lat: 51, lng: 10 }, camera, VIEWPORT).y).toBeCloseTo(200);
});

test('projectPath crosses the 180th meridian by the shorter way', () => {
  const path = [179.5, -179.5].map(lng => ({ lat: 0, lng }));

  const points = projectPath(path, DATE_LINE_CAMERA, VIEWPORT);

  expect(points.map(point => point.x)).toEqual([250, 350]);
});

test('projectPath keeps a segment on the far side of the world short', () => {
  const path = [-2, 0].map(lng => ({ lat: 0, lng }));

  const points = projectPath(path, DATE_LINE_CAMERA, VIEWPORT);

  expect(points.map(point => point.x)).toEqual([18_100, 18_300]);
});

test('unprojectPoint wraps a longitude beyond 180', () => {
  expect(unprojectPoint({ x: 350, y: 100 }, DATE_LINE_CAMERA, VIEWPORT).lng).toBe(-179.5);
});

test('moveCamera keeps the coordinate under the pointer while zooming', () => {
  const point = { x: 100, y: 100 };

  const camera = moveCamera(DATE_LINE_CAMERA, { from: point, to: point, scaleFactor: 2 }, VIEWPORT);

  expect(camera).toEqual({ center: { lat: 0, lng: 178.5 }, pixelsPerDegree: 200 });
});
