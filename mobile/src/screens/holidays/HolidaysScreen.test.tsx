import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { listHolidays } from '../../domain/holidays';
import type { Holiday } from '../../domain/model';

const HALF_TERM = listHolidays({
  startDate: '2027-02-15',
  endDate: '2027-02-19',
  label: 'Half term',
});

/** Returns a function that reads the saved holidays. */
async function openHolidays(holidays: Holiday[]): Promise<() => Holiday[]> {
  const { stores } = await renderScreen('Holidays', undefined, {
    seedStores: ({ actions }) => actions.saveHolidays(holidays),
  });
  return () => [...stores.networkStore.getState().network.holidays.values()];
}

test('a new holiday defaults to today, without a label', async () => {
  const getHolidays = await openHolidays([]);

  await pressButton('Add holiday');
  await pressButton('Save');

  expect(getHolidays()).toEqual([{ date: '2027-01-12' }]);
});

test('shortening a range deletes its other dates', async () => {
  const getHolidays = await openHolidays(HALF_TERM);

  await pressButton(/^Half term/);
  fireEvent.press(screen.getByRole('radio', { name: 'One day' }));
  await pressButton('Save');

  expect(getHolidays()).toEqual([{ date: '2027-02-15', label: 'Half term' }]);
});

test('deleting a range keeps the other holidays', async () => {
  const getHolidays = await openHolidays([...HALF_TERM, { date: '2026-12-25' }]);

  await pressButton('Delete Half term');
  await pressButton('Delete holiday');

  expect(getHolidays()).toEqual([{ date: '2026-12-25' }]);
});

test('a label over 100 characters disables Save', async () => {
  await openHolidays([]);

  await pressButton('Add holiday');
  fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'x'.repeat(101));

  expect(screen.getByText('A label can have up to 100 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('closing the sheet with a typed label asks first', async () => {
  await openHolidays([]);

  await pressButton('Add holiday');
  fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'Snow');
  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
