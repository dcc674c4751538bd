import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { Clock } from '../services/types';

const DOUBLE_TAP_TIMEOUT_MS = 300;
/** In points. Under half a touch target, so quick taps on adjacent controls all count. */
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  controlKey: string;
  timeMs: number;
  x: number;
  y: number;
}

const lastTapByClock = new WeakMap<Clock, Tap>();

function isDoubleTapAcrossControls(first: Tap, second: Tap): boolean {
  const elapsedMs = second.timeMs - first.timeMs;
  return (
    first.controlKey !== second.controlKey &&
    elapsedMs > 0 &&
    elapsedMs <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a function that records a press and returns whether to handle it. It rejects the second
 * tap of a double tap when the first was on another control, which this one has since replaced.
 * `label` is part of the control's identity, because a list recycles a row for another item.
 */
export function useDoubleTapGuard(label?: string): (event?: GestureResponderEvent) => boolean {
  const { clock } = useServices();
  const id = useId();

  return function acceptPress(event) {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // An activation by a screen reader or a keyboard has no coordinates.
    if (x === 0 && y === 0) {
      return true;
    }
    const tap = { controlKey: `${id}/${label}`, timeMs: clock.getNow().getTime(), x, y };
    const lastTap = lastTapByClock.get(clock);
    if (lastTap && isDoubleTapAcrossControls(lastTap, tap)) {
      return false;
    }
    lastTapByClock.set(clock, tap);
    return true;
  };
}
