import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/sync/memoryServer';
import { TestDevice } from '../../../dev/sync/TestDevice';
import { createMemoryStorage } from '../../../test/fakes';
import { createFakeSyncServer } from '../../../test/fakeSyncServer';
import { pressButton, renderComponent, type RenderOptions } from '../../../test/renderApp';
import { SyncNotices } from './SyncNotices';
import { SyncSection } from './SyncSection';

/** Renders the section on the storage of a device that has signed in. */
async function openSignedIn(respond?: typeof fetch, seedStores?: RenderOptions['seedStores']) {
  const server = createMemoryServer();
  const device = new TestDevice(server);
  await device.signIn('rider@example.test');
  device.terminate();
  const services = {
    recordStorage: createMemoryStorage(device.entries),
    tokenStorage: device.tokenStorage,
    syncServer: createFakeSyncServer(respond ?? server.fetch),
  };
  const element = (
    <>
      <SyncSection />
      <SyncNotices />
    </>
  );
  return renderComponent(element, { services, seedStores });
}

test('without an account, the section has only the toggle', async () => {
  await renderComponent(<SyncSection />);

  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('after a sync, it shows the time', async () => {
  await openSignedIn();

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('last synced just now')).toBeOnTheScreen();
});

test('an error shows its cause and the next retry', async () => {
  await openSignedIn(() => Promise.reject(new TypeError('Network request failed')));

  expect(await screen.findByText('Error')).toBeOnTheScreen();
  expect(screen.getByText('Can’t reach Timepoint')).toBeOnTheScreen();
  expect(screen.getByText(/Next try at 08:07\.$/)).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Signed out'],
  ['Delete account', 'Account deleted'],
])('%s asks first, then turns sync off', async (label, expectedToast) => {
  await openSignedIn();
  await screen.findByText('Up to date');
  await pressButton(/^Account/);
  await pressButton(label);
  expect(screen.getByText(/routes.* stay/)).toBeOnTheScreen();

  await pressButton(label);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('notices of one kind share a dialog, and are shown once', async () => {
  const notices = [
    { kind: 'conflict', name: 'North' },
    { kind: 'unreadable' },
    { kind: 'conflict', name: 'South' },
  ] as const;
  const { stores } = await openSignedIn(undefined, ({ syncStore }) =>
    syncStore.commitSync({ state: { notices: [...notices] } }),
  );

  expect(await screen.findByText(/“North” and “South”/)).toBeOnTheScreen();
  await pressButton('Not now');
  expect(
    await screen.findByRole('heading', { name: '1 synced item couldn’t be read' }),
  ).toBeOnTheScreen();
  await pressButton('OK');

  expect(stores.syncStore.getState().notices).toEqual([]);
});
