import { z } from 'zod';
import type { CachedEntitlement } from '../domain/entitlement';
import { MAX_LEAD_MINUTES } from '../domain/limits';
import type { Device, SettingsStorage } from '../services/types';
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import { parseJson } from './json';

const SETTINGS_KEY = 'settings';
const DEFAULT_LEAD_MINUTES = 10;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const PREMIUM_MAP_STYLE_IDS = ['paper', 'blueprint', 'garden', 'ink'] as const;
const MAP_STYLE_IDS = ['standard', ...PREMIUM_MAP_STYLE_IDS] as const;

export type MapStyleId = (typeof MAP_STYLE_IDS)[number];

export interface Settings extends CachedEntitlement {
  use24h: boolean;
  defaultLeadMin: number;
  appearance: (typeof APPEARANCES)[number];
  /** The user's choice, which outlives a lapse of Premium. `useMapStyle` has the one in effect. */
  mapStyle: MapStyleId;
}

export interface SettingsStore extends ReadonlyStore<Settings> {
  /** Applies `changes` at once. If saving them fails, it reverts them and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Applies `cached` at once. If saving it fails, it rejects, but `cached` stays in effect. */
  cacheEntitlement(cached: CachedEntitlement): Promise<void>;
}

/** A missing or unreadable field takes its default. Fields of a newer release are kept. */
function createSettingsSchema(device: Device): z.ZodType<Settings> {
  return z.looseObject({
    use24h: z.boolean().catch(() => device.uses24HourClock()),
    defaultLeadMin: z.int().min(1).max(MAX_LEAD_MINUTES).catch(DEFAULT_LEAD_MINUTES),
    appearance: z.enum(APPEARANCES).catch('system'),
    mapStyle: z.enum(MAP_STYLE_IDS).catch('standard'),
    entitlement: z.enum(['free', 'premium']).catch('free'),
    // An unreadable expiry counts as passed: without one, Premium would have no limit.
    entitlementExpiry: z.iso.datetime().optional().catch(new Date(0).toISOString()),
    isEntitlementExpiryExact: z.boolean().catch(false),
  });
}

export async function openSettingsStore(
  storage: SettingsStorage,
  device: Device,
): Promise<SettingsStore> {
  const schema = createSettingsSchema(device);
  const stored = parseJson((await storage.getItem(SETTINGS_KEY)) ?? '');
  const settings = schema.safeParse(stored).data ?? schema.parse({});
  const { getState, getInitialState, setState, subscribe } = createIsolatedStore(settings);
  const saveSettings = (): Promise<void> =>
    storage.setItem(SETTINGS_KEY, JSON.stringify(getState()));

  return {
    getState,
    getInitialState,
    subscribe,
    async updateSettings(changes) {
      const previous = getState();
      setState(changes);
      try {
        await saveSettings();
      } catch (error) {
        // Only these fields: an entitlement may have arrived during the write.
        const changedKeys = Object.keys(changes) as (keyof Settings)[];
        setState(Object.fromEntries(changedKeys.map(key => [key, previous[key]])));
        throw error;
      }
    },
    cacheEntitlement(cached) {
      setState(cached);
      return saveSettings();
    },
  };
}
