import { createMemorySettingsStorage } from '../../test/fakes';
import { openSettingsStore } from './settingsStore';

const DEVICE = { uses24HourClock: () => false };

test('the first launch takes the time format from the phone', async () => {
  const store = await openSettingsStore(createMemorySettingsStorage(), DEVICE);

  expect(store.getState().use24h).toBe(false);
});

test('a change survives a restart', async () => {
  const storage = createMemorySettingsStorage();
  await (await openSettingsStore(storage, DEVICE)).updateSettings({ appearance: 'dark' });

  expect((await openSettingsStore(storage, DEVICE)).getState().appearance).toBe('dark');
});

test('an invalid field takes its default and leaves the others', async () => {
  const storage = createMemorySettingsStorage(
    new Map([['settings', '{"use24h":true,"defaultLeadMin":0}']]),
  );

  expect((await openSettingsStore(storage, DEVICE)).getState()).toMatchObject({
    use24h: true,
    defaultLeadMin: 10,
  });
});

test('a failed save reverts the change', async () => {
  const storage = {
    ...createMemorySettingsStorage(),
    setItem: () => Promise.reject(new Error('full')),
  };
  const store = await openSettingsStore(storage, DEVICE);

  await expect(store.updateSettings({ use24h: true })).rejects.toThrow('full');

  expect(store.getState().use24h).toBe(false);
});

test('a failed save keeps an entitlement that arrived during it', async () => {
  const setItem = jest.fn().mockRejectedValueOnce(new Error('full')).mockResolvedValue(undefined);
  const store = await openSettingsStore({ ...createMemorySettingsStorage(), setItem }, DEVICE);

  await Promise.allSettled([
    store.updateSettings({ use24h: true }),
    store.cacheEntitlement({ entitlement: 'premium', isEntitlementExpiryExact: false }),
  ]);

  expect(store.getState()).toMatchObject({ use24h: false, entitlement: 'premium' });
});

test('an unreadable expiry counts as passed', async () => {
  const storage = createMemorySettingsStorage(
    new Map([['settings', '{"entitlement":"premium","entitlementExpiry":"soon"}']]),
  );

  const store = await openSettingsStore(storage, DEVICE);

  expect(store.getState().entitlementExpiry).toBe('1970-01-01T00:00:00.000Z');
});
