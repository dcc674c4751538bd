import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_LEAD_MINUTES } from '../domain/limits';
import type { Device, SettingsStorage } from '../services/types';
import { parseJson } from './json';

const SETTINGS_KEY = 'settings';
const DEFAULT_LEAD_MINUTES = 10;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  use24h: boolean;
  defaultLeadMin: number;
  appearance: (typeof APPEARANCES)[number];
}

export interface SettingsStore extends Pick<
  StoreApi<Settings>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Applies `changes` at once. If saving them fails, it reverts them and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** A missing or unreadable field takes its default. Fields of a newer release are kept. */
function createSettingsSchema(device: Device): z.ZodType<Settings> {
  return z.looseObject({
    use24h: z.boolean().catch(() => device.uses24HourClock()),
    defaultLeadMin: z.int().min(1).max(MAX_LEAD_MINUTES).catch(DEFAULT_LEAD_MINUTES),
    appearance: z.enum(APPEARANCES).catch('system'),
  });
}

export async function openSettingsStore(
  storage: SettingsStorage,
  device: Device,
): Promise<SettingsStore> {
  const schema = createSettingsSchema(device);
  const stored = parseJson((await storage.getItem(SETTINGS_KEY)) ?? '');
  const settings = schema.safeParse(stored).data ?? schema.parse({});
  const { getState, getInitialState, setState, subscribe } = createStore(() => settings);

  return {
    getState,
    getInitialState,
    subscribe,
    async updateSettings(changes) {
      const previous = getState();
      setState(changes);
      try {
        await storage.setItem(SETTINGS_KEY, JSON.stringify(getState()));
      } catch (error) {
        setState(previous);
        throw error;
      }
    },
  };
}
