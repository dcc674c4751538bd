import { create } from 'zustand';
import type { Device } from '../../src/services/types';
import { getSwitches } from '../switches';

/** How many times the app has opened the system settings since the page loaded. */
export const useSettingsOpenCount = create<number>()(() => 0);

export const device: Device = {
  uses24HourClock: () => getSwitches().uses24HourClock,
  openSettings: async () => useSettingsOpenCount.setState(count => count + 1),
};
