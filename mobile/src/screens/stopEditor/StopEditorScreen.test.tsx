import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildId, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { pressButton, renderScreen, type RenderResult } from '../../../test/renderApp';

function renderEditor(routeNames = ['Shuttle'], stopId = STOP_A.id): Promise<RenderResult> {
  return renderScreen(
    'StopEditor',
    { stopId },
    {
      seedStores: ({ actions }) =>
        routeNames.forEach(name => actions.saveRoute(buildRoute({ name }), [STOP_A, STOP_B])),
    },
  );
}

function changeField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('Save stores the trimmed fields and the rounded coordinates', async () => {
  const { stores } = await renderEditor();

  changeField('Stop name', ' Gate ');
  changeField('Longitude', '-0,12345678');
  changeField('Note (optional)', 'By the oak');
  await pressButton('Save');

  expect(stores.networkStore.getState().network.stops.get(STOP_A.id)).toMatchObject({
    name: 'Gate',
    lat: 52,
    lng: -0.123457,
    note: 'By the oak',
  });
});

test.each([
  ['Stop name', ' ', 'Enter a name.'],
  ['Latitude', '', 'Enter a latitude.'],
  ['Longitude', '181', 'Longitude must be between −180 and 180.'],
])('%s set to "%s" shows an error and disables Save', async (label, text, expectedError) => {
  await renderEditor();

  changeField(label, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save puts a version that arrived meanwhile in Recently deleted', async () => {
  const { stores } = await renderEditor();
  const stop = stores.networkStore.getState().network.stops.get(STOP_A.id);
  changeField('Stop name', 'Gate');
  await act(async () => stores.actions.saveStop({ ...stop, name: 'Library' }));

  await pressButton('Save');

  expect(stores.deletedRoutesStore.getState().entries).toMatchObject([
    { reason: 'conflict', stop: { name: 'Library' } },
  ]);
});

test('a pasted pair fills both fields', async () => {
  await renderEditor();

  changeField('Longitude', '38,790562 -9,793281');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38,790562');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-9,793281');
});

test('a typed pair is split on blur, not at its first valid prefix', async () => {
  await renderEditor();
  const latitudeField = screen.getByLabelText('Latitude');

  changeField('Latitude', '');
  for (const character of '38.7 -9.25') {
    changeField('Latitude', latitudeField.props.value + character);
  }
  fireEvent(latitudeField, 'blur');

  expect(latitudeField).toHaveDisplayValue('38.7');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-9.25');
});

test('a shared stop names its routes', async () => {
  await renderEditor(['Shuttle', 'Night Bus']);

  expect(screen.getByText('Changes apply to Shuttle and Night Bus.')).toBeOnTheScreen();
});

test('closing with changes asks first', async () => {
  await renderEditor();

  changeField('Stop name', 'Gate');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('an unknown stopId shows "This stop is no longer here"', async () => {
  await renderEditor([], buildId(99));

  expect(screen.getByRole('heading', { name: 'This stop is no longer here' })).toBeOnTheScreen();
});
