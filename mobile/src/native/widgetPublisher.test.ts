import NativeWidgets from './specs/NativeWidgets';
import { createWidgetPublisher } from './widgetPublisher';

jest.mock('./specs/NativeWidgets', () => ({ publishStop: jest.fn(), publishStopList: jest.fn() }));

test('a snapshot is passed as JSON under its stop id', async () => {
  const snapshot = {
    version: 1,
    stopId: 'stop-1',
    stopName: 'Gate',
    use24h: true,
    validUntil: 1_800_000_000_000,
    emptyMessage: 'No service',
    routes: [],
    rows: [],
  };

  await createWidgetPublisher().publishStop(snapshot);

  expect(NativeWidgets.publishStop).toHaveBeenCalledWith('stop-1', JSON.stringify(snapshot));
});

test('the stop list is passed as JSON', async () => {
  await createWidgetPublisher().publishStopList({ version: 1, stops: [{ id: 'a', name: 'Gate' }] });

  expect(NativeWidgets.publishStopList).toHaveBeenCalledWith(
    '{"version":1,"stops":[{"id":"a","name":"Gate"}]}',
  );
});
