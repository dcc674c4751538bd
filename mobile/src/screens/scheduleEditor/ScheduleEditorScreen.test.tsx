import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import type { DayType, Route, Trip } from '../../domain/model';
import { getTrips } from '../../domain/trips';
import type { Actions } from '../../store/actions';

const LISTED_ROUTE = buildRoute({ weekday: ['07:00 07:10', '08:00 08:10'] });

interface OpenEditor {
  actions: Actions;
  getDeletedEntries(): readonly unknown[];
  getSavedTrips(dayType?: DayType): readonly Trip[];
}

async function openEditor(route: Route): Promise<OpenEditor> {
  const { stores } = await renderScreen(
    'ScheduleEditor',
    { routeId: route.id, dayType: 'weekday' },
    { seedStores: ({ actions }) => actions.saveRoute(route, [STOP_A, STOP_B, STOP_C]) },
  );
  return {
    actions: stores.actions,
    getDeletedEntries: () => stores.deletedRoutesStore.getState().entries,
    getSavedTrips: (dayType = 'weekday') =>
      getTrips(stores.networkStore.getState().network.routes.get(route.id), dayType),
  };
}

function pressControl(role: 'radio' | 'checkbox' | 'switch', name: string): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

function typeInterval(text: string): void {
  fireEvent.changeText(screen.getByLabelText(/interval in minutes$/), text);
}

describe('Repeat', () => {
  test('an invalid interval shows an error and disables Apply', async () => {
    await openEditor(buildRoute());

    typeInterval('241');

    expect(screen.getByText('The interval must be between 1 and 240 minutes.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('a decreasing offset shows an error and disables Apply', async () => {
    await openEditor(buildRoute({ stops: [STOP_A, STOP_B, STOP_C] }));

    fireEvent.changeText(screen.getByLabelText('Minutes to C'), '1');

    expect(
      screen.getByText('A stop can’t be reached earlier than the stop before it.'),
    ).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('Apply also saves the day type that was edited before', async () => {
    const { getSavedTrips } = await openEditor(buildRoute());

    typeInterval('15');
    pressControl('radio', 'Weekend');
    expect(screen.getByText('Saves 9 weekday trips and 5 weekend trips.')).toBeTruthy();
    await pressButton('Apply');

    expect([getSavedTrips().length, getSavedTrips('weekend').length]).toEqual([9, 5]);
  });

  test('the summary names the saved trip count when Apply would lower it', async () => {
    await openEditor(LISTED_ROUTE);

    await pressButton('Repeat');
    typeInterval('240');

    expect(screen.getByText('Saves 1 weekday trip instead of 2.')).toBeTruthy();
  });

  test('the previewed trips can be taken into the list', async () => {
    await openEditor(buildRoute());

    typeInterval('120');
    await pressButton('List times');
    await pressButton('List them');

    expect(screen.getByRole('button', { name: 'Trip 2, A, 09:00' })).toBeTruthy();
  });

  test('closing with changes asks first', async () => {
    await openEditor(buildRoute());

    typeInterval('15');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeTruthy();
  });
});

describe('List times', () => {
  test('an added trip takes its other times from the offsets', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton('Add trip');
    await pressButton('Add');
    await pressButton('Save');

    expect(getSavedTrips()[2].stopMinutes).toEqual([540, 550]);
  });

  test('a trip that would end after the service day cannot be added', async () => {
    await openEditor(LISTED_ROUTE);

    await pressButton('Add trip');
    pressControl('switch', 'Starts next day');

    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('a time can be cleared', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton('Trip 1, B, 07:10');
    await pressButton('Skip this stop');
    await pressButton('Save');

    expect(getSavedTrips()[0].stopMinutes).toEqual([420, null]);
  });

  test('a time that passes midnight continues the trip', async () => {
    const { getSavedTrips } = await openEditor(buildRoute({ weekday: ['23:50 23:59'] }));

    await pressButton('Trip 1, B, 23:59');
    await pressButton('5 minutes later');
    await pressButton('Set time');
    await pressButton('Save');

    expect(getSavedTrips()[0].stopMinutes).toEqual([1430, 1444]);
  });

  test('a trip can be limited to some days, and keeps its id', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton(/^Trip 1$/);
    await pressButton('Change start or days');
    pressControl('checkbox', 'Wednesday');
    await pressButton('Update');
    await pressButton('Save');

    expect(getSavedTrips()[0]).toEqual({
      ...getTrips(LISTED_ROUTE, 'weekday')[0],
      daysOfWeek: [1, 2, 4, 5],
    });
  });

  test('a trip can be deleted', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton(/^Trip 1$/);
    await pressButton('Delete trip');
    await pressButton('Delete trip');
    await pressButton('Save');

    expect(getSavedTrips()).toMatchObject([{ stopMinutes: [480, 490] }]);
  });

  test('all trips can be shifted', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton('Schedule actions');
    await pressButton('Shift all trips');
    pressControl('radio', 'Earlier');
    await pressButton('Shift 2 trips');
    await pressButton('Save');

    expect(getSavedTrips().map(trip => trip.stopMinutes[0])).toEqual([415, 475]);
  });

  test('the schedule can be copied to another day type', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton('Schedule actions');
    await pressButton('Copy to Holiday');
    await pressButton('Save');

    expect(getSavedTrips('holiday').map(trip => trip.stopMinutes[0])).toEqual([420, 480]);
  });

  test('a deleted schedule stays saved until Save', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);

    await pressButton('Schedule actions');
    await pressButton('Delete schedule');
    await pressButton('Delete schedule');
    expect(screen.getByText('Deletes the weekday schedule.')).toBeTruthy();
    expect(getSavedTrips()).toHaveLength(2);
    await pressButton('Save');

    expect(getSavedTrips()).toEqual([]);
  });

  test('a trip beyond the limit is refused at once', async () => {
    await openEditor(buildRoute({ weekday: Array.from({ length: 2000 }, () => '05:00 05:10') }));

    await pressButton('Add trip');
    await pressButton('Add');

    expect(screen.getByText('A schedule can have up to 2,000 trips.')).toBeTruthy();
  });
});

test('a route with one stop asks for more', async () => {
  await openEditor(buildRoute({ stops: [STOP_A] }));

  expect(screen.getByRole('button', { name: 'Edit route' })).toBeTruthy();
});

test('a route that is deleted meanwhile replaces the editor', async () => {
  const { actions } = await openEditor(LISTED_ROUTE);

  await act(async () => actions.deleteRoute(LISTED_ROUTE.id));

  expect(screen.getByText(/This route is no longer here/)).toBeTruthy();
});

test('a draft cannot be saved after the stops have changed', async () => {
  const { actions } = await openEditor(LISTED_ROUTE);

  await act(async () => actions.saveRoute({ ...LISTED_ROUTE, stopIds: [STOP_B.id, STOP_A.id] }));

  expect(screen.getByRole('button', { name: 'Start again' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Apply puts a version that arrived meanwhile in Recently deleted', async () => {
  const { actions, getDeletedEntries } = await openEditor(buildRoute({ id: LISTED_ROUTE.id }));
  typeInterval('20');
  await act(async () => actions.saveRoute(LISTED_ROUTE));
  const previousEntryCount = getDeletedEntries().length;

  await pressButton('Apply');

  expect(getDeletedEntries()).toHaveLength(previousEntryCount + 1);
});

describe('Paste', () => {
  async function pasteText(text: string): Promise<void> {
    await pressButton('Paste');
    fireEvent.changeText(screen.getByLabelText('Paste cells from a spreadsheet'), text);
    await screen.findByText(/^Preview/i, undefined, { timeout: 5_000 });
  }

  test('a bad cell is marked in the grid and blocks the trips', async () => {
    await openEditor(LISTED_ROUTE);

    await pasteText('A,B\n7:05,7:15\n8:05,abc');

    expect(screen.getByLabelText('Trip 2, B, error, abc')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Use these trips' })).toBeDisabled();
  });

  test('the cell before a backwards time can be corrected', async () => {
    await openEditor(LISTED_ROUTE);
    await pasteText('A,B\n17:05,7:15');

    await pressButton('Trip 1, A, 17:05');
    fireEvent.changeText(await screen.findByLabelText('Cell text'), '7:05');
    await pressButton('Update');

    expect(await screen.findByText('Use 1 trip', undefined, { timeout: 5_000 })).toBeTruthy();
  });

  test('"Add to them" keeps the listed trips and skips duplicates', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);
    await pasteText('A,B\n8:00,8:10\n9:00,9:10');

    pressControl('radio', 'Add to them');
    await pressButton('Use 2 trips');
    await pressButton('Save');

    expect(getSavedTrips().map(trip => trip.stopMinutes[0])).toEqual([420, 480, 540]);
  });

  test('applying other trips asks before it drops the pasted text', async () => {
    await openEditor(buildRoute());
    await pasteText('A,B\n9:00,9:10');

    await pressButton('Repeat');
    await pressButton('Apply');

    expect(screen.getByRole('heading', { name: 'Leave out the pasted timetable?' })).toBeTruthy();
  });

  test('the pasted text follows a change of day type', async () => {
    const { getSavedTrips } = await openEditor(LISTED_ROUTE);
    await pasteText('A,B\n9:00,9:10');

    pressControl('radio', 'Weekend');
    await pressButton('Use 1 trip');
    await pressButton('Save');

    expect([getSavedTrips().length, getSavedTrips('weekend').length]).toEqual([2, 1]);
  });
});
