import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, buildStop, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { pressButton, renderScreen, type RenderResult } from '../../../test/renderApp';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';

const ROUTE = buildRoute({ stops: [STOP_A, STOP_B, STOP_C], weekday: ['07:00 07:10 07:20'] });

interface EditorResult extends RenderResult {
  getNetwork(): Network;
}

async function renderEditor(
  route = ROUTE,
  stops = [STOP_A, STOP_B, STOP_C],
): Promise<EditorResult> {
  const result = await renderScreen(
    'RouteEditor',
    { routeId: route.id },
    { seedStores: ({ actions }) => actions.saveRoute(route, stops) },
  );
  return { ...result, getNetwork: () => result.stores.networkStore.getState().network };
}

async function saveRoute({ getNetwork }: EditorResult): Promise<Route> {
  await pressButton('Save');
  const [route] = getNetwork().routes.values();
  return route;
}

function changeField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('saving a new route replaces the editor with Route Detail', async () => {
  const { navigation } = await renderScreen('RouteEditor', undefined);

  changeField('Route name', 'Shuttle');
  await pressButton('Save');

  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'RouteDetail']);
});

test('"Start from a spreadsheet" keeps the typed name, without a prompt', async () => {
  const { navigation } = await renderScreen('RouteEditor', undefined);
  changeField('Route name', 'Shuttle');

  await pressButton('Start from a spreadsheet');

  expect(navigation.getCurrentRoute()?.name).toBe('TimetableImport');
  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Shuttle');
});

test('a name of 61 characters shows an error and disables Save', async () => {
  await renderEditor();

  changeField('Route name', 'x'.repeat(61));

  expect(screen.getByText('A route name can have up to 60 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the direction, the description and the colour are saved', async () => {
  const editor = await renderEditor();

  changeField('Direction', 'to Depot');
  await pressButton('Add description');
  changeField('Description', 'Staff only');
  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));

  expect(await saveRoute(editor)).toMatchObject({
    direction: 'to Depot',
    description: 'Staff only',
    color: '#0b7a85',
  });
});

test('a colour outside the palette stays selectable', async () => {
  const editor = await renderEditor(buildRoute({ color: '#ffee00' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Original colour' }));

  expect((await saveRoute(editor)).color).toBe('#ffee00');
});

test('the accessibility action "Move down" reorders the stops', async () => {
  const editor = await renderEditor();

  fireEvent(screen.getByRole('button', { name: '1, A' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect((await saveRoute(editor)).stopIds).toEqual([STOP_B.id, STOP_A.id, STOP_C.id]);
});

test('removing a stop warns about its times, then deletes them', async () => {
  const editor = await renderEditor();

  await pressButton('Remove B');
  expect(screen.getByText('1 time will be lost.')).toBeOnTheScreen();
  await pressButton('Remove stop');

  expect((await saveRoute(editor)).schedules[0].trips[0].stopMinutes).toEqual([420, 440]);
});

test('an existing stop closes a loop, and its time can be estimated', async () => {
  const editor = await renderEditor();

  await pressButton('Add stop');
  await pressButton(/^Use an existing stop/);
  await pressButton('A, On this route · makes a loop');
  await pressButton('Estimate times');

  const route = await saveRoute(editor);
  expect(route.stopIds).toEqual([STOP_A.id, STOP_B.id, STOP_C.id, STOP_A.id]);
  expect(route.schedules[0].trips[0].stopMinutes).toEqual([420, 430, 440, 460]);
});

test('a new stop is inserted at its stop number, without times', async () => {
  const editor = await renderEditor();

  await pressButton('Add stop');
  await pressButton(/^Enter coordinates/);
  changeField('Latitude', '52.005, 0.1');
  changeField('stop number', '2');
  await pressButton('Save');

  expect((await saveRoute(editor)).schedules[0].trips[0].stopMinutes).toEqual([
    420,
    null,
    430,
    440,
  ]);
});

test('an edited stop is stored only when the route is saved', async () => {
  const editor = await renderEditor();

  await pressButton('2, B');
  changeField('Stop name', 'Gate');
  await pressButton('Save');
  expect(editor.getNetwork().stops.get(STOP_B.id)?.name).toBe('B');

  await saveRoute(editor);
  expect(editor.getNetwork().stops.get(STOP_B.id)?.name).toBe('Gate');
});

test('an edited stop adds nothing to Recently deleted', async () => {
  const editor = await renderEditor();
  act(() => editor.services.clock.setNow(new Date(2027, 0, 12, 9)));

  await pressButton('2, B');
  changeField('Stop name', 'Gate');
  await pressButton('Save');
  await saveRoute(editor);

  expect(editor.stores.deletedRoutesStore.getState().entries).toEqual([]);
});

test('Save puts a stop version that arrived meanwhile in Recently deleted', async () => {
  const editor = await renderEditor();
  const stop = editor.getNetwork().stops.get(STOP_B.id);
  await act(async () => editor.stores.actions.saveStop({ ...stop, name: 'Library' }));

  await pressButton('2, B');
  changeField('Stop name', 'Gate');
  await pressButton('Save');
  await saveRoute(editor);

  expect(editor.stores.deletedRoutesStore.getState().entries).toMatchObject([
    { reason: 'conflict', stop: { name: 'Library' } },
  ]);
});

test('the label of a stop row has its number once', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: '2, B' })).toBeOnTheScreen();
});

test('closing the Stop Editor with changes asks first', async () => {
  await renderEditor();
  await pressButton('2, B');

  changeField('Stop name', 'Gate');
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: '2, B' })).toBeOnTheScreen();
});

test('closing with changes asks first', async () => {
  await renderEditor();

  changeField('Route name', 'Renamed');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('a route with 300 stops refuses another', async () => {
  const stops = Array.from({ length: 300 }, () => buildStop());
  await renderEditor(buildRoute({ stops }), stops);

  await pressButton('Add stop');

  expect(screen.getByText('A route can have up to 300 stops.')).toBeOnTheScreen();
});

test('a missing stop record can be recreated', async () => {
  const editor = await renderEditor(ROUTE, [STOP_A, STOP_C]);

  await pressButton('2, Unknown stop');
  changeField('Stop name', 'Gate');
  changeField('Latitude', '52.01, 0.5');
  await pressButton('Save');
  await saveRoute(editor);

  expect(editor.getNetwork().stops.get(STOP_B.id)).toMatchObject({ name: 'Gate', lng: 0.5 });
});

test('saving a route that was deleted during the edit restores its stops', async () => {
  const editor = await renderEditor();
  changeField('Route name', 'Renamed');

  await act(async () => editor.stores.actions.deleteRoute(ROUTE.id));
  await saveRoute(editor);

  expect([...editor.getNetwork().stops.keys()]).toEqual([STOP_A.id, STOP_B.id, STOP_C.id]);
});

test('an unknown routeId shows "This route is no longer here"', async () => {
  await renderScreen('RouteEditor', { routeId: ROUTE.id });

  expect(screen.getByRole('heading', { name: 'This route is no longer here' })).toBeOnTheScreen();
});
