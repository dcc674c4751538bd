import type { CameraMove, Point } from './camera';

const TAP_TOLERANCE_PIXELS = 6;
const WHEEL_PIXELS_PER_DOUBLING = 300;

export function getLocalPoint(
  element: Element,
  event: { clientX: number; clientY: number },
): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function measurePixels(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the move for a pointer going `from` → `to`, with `pivot` as a pinch's other pointer. */
function toCameraMove(from: Point, to: Point, pivot: Point | undefined): CameraMove {
  if (!pivot) {
    return { from, to, scaleFactor: 1 };
  }
  const scaleFactor = measurePixels(to, pivot) / Math.max(1, measurePixels(from, pivot));
  return { from: pivot, to: pivot, scaleFactor };
}

/** Reports drags, pinches and wheel turns on `element`. Returns the unsubscribe function. */
export function subscribeToGestures(
  element: HTMLElement,
  onMove: (move: CameraMove) => void,
): () => void {
  const pointsByPointerId = new Map<number, Point>();
  let hasMoved = false;

  function handlePointerDown(event: PointerEvent): void {
    // An enclosing list or sheet must not start a gesture of its own.
    event.stopPropagation();
    hasMoved = pointsByPointerId.size > 0;
    pointsByPointerId.set(event.pointerId, getLocalPoint(element, event));
  }

  function handlePointerMove(event: PointerEvent): void {
    const from = pointsByPointerId.get(event.pointerId);
    if (!from) {
      return;
    }
    const to = getLocalPoint(element, event);
    hasMoved ||= measurePixels(from, to) > TAP_TOLERANCE_PIXELS;
    if (hasMoved) {
      const pivot = [...pointsByPointerId.values()].find(point => point !== from);
      pointsByPointerId.set(event.pointerId, to);
      onMove(toCameraMove(from, to, pivot));
    }
  }

  function handlePointerEnd(event: PointerEvent): void {
    pointsByPointerId.delete(event.pointerId);
  }

  function suppressClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (hasMoved && isFromPointer) {
      event.stopPropagation();
    }
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    event.stopPropagation();
    const point = getLocalPoint(element, event);
    onMove({
      from: point,
      to: point,
      scaleFactor: 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING),
    });
  }

  const controller = new AbortController();
  const { signal } = controller;
  element.addEventListener('pointerdown', handlePointerDown, { signal });
  element.addEventListener('click', suppressClickAfterDrag, { signal, capture: true });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
  window.addEventListener('pointermove', handlePointerMove, { signal });
  window.addEventListener('pointerup', handlePointerEnd, { signal });
  window.addEventListener('pointercancel', handlePointerEnd, { signal });
  return () => controller.abort();
}
