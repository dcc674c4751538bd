import type { Clock } from '../../src/services/types';
import { getSwitches, setSwitches, subscribeToSwitches } from '../switches';

function getEpochMs(): number {
  const { clockOffsetMs, clockPausedAtMs } = getSwitches();
  return clockPausedAtMs ?? Date.now() + clockOffsetMs;
}

function writeClock(epochMs: number, isPaused: boolean): void {
  setSwitches({ clockOffsetMs: epochMs - Date.now(), clockPausedAtMs: isPaused ? epochMs : null });
}

export const clock: Clock = {
  getNow: () => new Date(getEpochMs()),
  subscribe: listener => subscribeToSwitches(['clockOffsetMs', 'clockPausedAtMs'], listener),
};

/** `localTime` is a date and time in the browser's time zone, such as `2027-01-12T08:06`. */
export function setClock(localTime: string): void {
  const epochMs = new Date(localTime).getTime();
  if (Number.isNaN(epochMs)) {
    throw new Error(`localTime must have the form YYYY-MM-DDTHH:mm, but is "${localTime}".`);
  }
  writeClock(epochMs, getSwitches().clockPausedAtMs !== null);
}

export function advanceClock(minutes: number): void {
  writeClock(getEpochMs() + minutes * 60_000, getSwitches().clockPausedAtMs !== null);
}

export function setClockPaused(isPaused: boolean): void {
  writeClock(getEpochMs(), isPaused);
}

export function resetClock(): void {
  setSwitches({ clockOffsetMs: 0, clockPausedAtMs: null });
}
