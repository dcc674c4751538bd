import { waitFor } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, renderComponent } from '../../../test/renderApp';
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
