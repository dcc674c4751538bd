import { screen, waitFor } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { FailureScreen } from './FailureScreen';

test('after a crash, the stored routes can be exported', async () => {
  const shareFiles = jest.fn();
  await renderComponent(<FailureScreen cause="crash" onRetry={() => {}} />, {
    services: { files: { ...createTestServices().files, shareFiles } },
    seedStores: ({ actions }) => actions.saveRoute(buildRoute(), [STOP_A, STOP_B]),
  });

  await pressButton('Export my routes');

  await waitFor(() =>
    expect(shareFiles).toHaveBeenCalledWith([
      expect.objectContaining({ name: 'North Campus 2027-01-12.json' }),
    ]),
  );
});

test('after a crash, a route that an import would refuse is named in a warning', async () => {
  const route = buildRoute({ description: 'x'.repeat(MAX_FILE_BYTES) });
  await renderComponent(<FailureScreen cause="crash" onRetry={() => {}} />, {
    services: { files: { ...createTestServices().files, shareFiles: jest.fn() } },
    seedStores: ({ actions }) => actions.saveRoute(route, [STOP_A, STOP_B]),
  });

  await pressButton('Export my routes');

  expect(await screen.findByText(/^“North Campus” won’t import/)).toBeOnTheScreen();
});
