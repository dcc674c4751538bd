import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../test/fakes';
import { pressButton, renderApp } from '../test/renderApp';

test('the app opens on the Home tab', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  await renderApp({ recordStorage: createMemoryStorage(new Map([['storageVersion', '999']])) });

  expect(await screen.findByRole('heading', { name: 'Update Timepoint' })).toBeOnTheScreen();
});

test('Retry opens the app after a storage failure', async () => {
  const recordStorage = createMemoryStorage();
  jest.spyOn(recordStorage, 'getAllKeys').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  await renderApp({ recordStorage });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen();
});
