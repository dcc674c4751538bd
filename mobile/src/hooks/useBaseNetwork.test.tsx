import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../test/builders';
import { REPLACE_OPTIONS } from '../../test/dataStores';
import { toImportContent } from '../../test/exportFiles';
import { pressButton, renderScreen } from '../../test/renderApp';

const ROUTE = buildRoute({ weekday: ['08:30 08:40'] });
const FIRST_VERSION = toImportContent(buildNetwork({ routes: [ROUTE] }));
const SECOND_VERSION = toImportContent(
  buildNetwork({
    routes: [{ ...buildRoute({ weekday: ['09:30 09:40'] }), id: ROUTE.id, name: ROUTE.name }],
    stops: [{ ...STOP_A, note: 'Moved' }, STOP_B],
  }),
);

async function editTripTime(): Promise<void> {
  await pressButton('Trip 1, A, 08:30');
  await pressButton('1 minute earlier');
  await pressButton('Set time');
}

function editName(label: string): void {
  fireEvent.changeText(screen.getByLabelText(label), 'Draft');
}

test.each([
  ['RouteEditor', { routeId: ROUTE.id }, () => editName('Route name'), 'route'],
  ['ScheduleEditor', { routeId: ROUTE.id, dayType: 'weekday' }, editTripTime, 'route'],
  ['StopEditor', { stopId: STOP_A.id }, () => editName('Stop name'), 'stop'],
] as const)('%s archives an import that kept updatedAt', async (name, params, editDraft, kind) => {
  const { stores } = await renderScreen(name, params, {
    seedStores: ({ actions }) => actions.importContent(FIRST_VERSION, REPLACE_OPTIONS),
  });
  await editDraft();
  await act(async () => stores.actions.importContent(SECOND_VERSION, REPLACE_OPTIONS));

  await pressButton('Save');

  expect(stores.deletedRoutesStore.getState().entries).toContainEqual(
    expect.objectContaining({ kind, reason: 'conflict' }),
  );
});
