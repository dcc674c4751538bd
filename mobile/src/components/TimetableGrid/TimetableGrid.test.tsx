import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/builders';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { computeGridLayout } from './gridLayout';
import { TimetableGrid } from './TimetableGrid';

const STOP_NAMES = Array.from({ length: 300 }, (_, index) => `Stop ${index + 1}`);
const STOP_MINUTES = STOP_NAMES.map((_, index) => index);
const TRIPS = Array.from({ length: 2000 }, () => buildTrip(STOP_MINUTES));

test('a grid of 600,000 times mounts only those near the viewport', async () => {
  await renderComponent(<TimetableGrid stopNames={STOP_NAMES} trips={TRIPS} maxHeight={400} />);

  expect(screen.getAllByLabelText(/^Trip \d+, Stop/).length).toBeLessThan(250);
});

test('scrolling replaces the mounted trips', async () => {
  await renderComponent(<TimetableGrid stopNames={['Gate']} trips={TRIPS} />);

  fireEvent.scroll(screen.getByTestId('timetable-columns'), {
    nativeEvent: { contentOffset: { x: 1_000_000, y: 0 } },
  });

  expect(screen.getByLabelText('Trip 2000')).toBeTruthy();
  expect(screen.queryByLabelText('Trip 1')).toBeNull();
});

test('the highlighted trip is mounted once the grid is measured', async () => {
  await renderComponent(
    <TimetableGrid stopNames={['Gate']} trips={TRIPS} highlightedTripId={TRIPS[999].id} />,
  );

  fireEvent(screen.getByTestId('timetable-rows'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });

  expect(screen.getByLabelText('Trip 1000')).toBeTruthy();
});

test('screen readers get the times trip by trip', async () => {
  const trips = [buildTrip('07:00 -', { daysOfWeek: [3] }), buildTrip('23:50 24:05')];
  await renderComponent(
    <TimetableGrid
      stopNames={['Gate', 'Depot']}
      trips={trips}
      getCaption={trip => trip.daysOfWeek && 'Wed only'}
    />,
  );

  expect(screen.getAllByLabelText(/^Trip/).map(element => element.props['aria-label'])).toEqual([
    'Trip 1, Wed only',
    'Trip 1, Gate, 07:00',
    'Trip 1, Depot, does not stop',
    'Trip 2',
    'Trip 2, Gate, 23:50',
    'Trip 2, Depot, 00:05 +1 day',
  ]);
});

test('pressing a cell reports its trip and stop index', async () => {
  const trip = buildTrip('07:00 07:10');
  const onPressCell = jest.fn();
  await renderComponent(
    <TimetableGrid stopNames={['Gate', 'Depot']} trips={[trip]} onPressCell={onPressCell} />,
  );

  await pressButton('Trip 1, Depot, 07:10');

  expect(onPressCell).toHaveBeenCalledWith(trip, 1);
});

test('a 12-hour time at 200% text fits beside the stop column of a small phone', () => {
  expect(
    computeGridLayout({
      gridWidth: 288,
      fontScale: 2,
      tripCount: 9,
      timeLength: 8,
      captionLength: 0,
    }),
  ).toEqual({ stopColumnWidth: 115, columnWidth: 151, headerHeight: 44, rowHeight: 80 });
});
