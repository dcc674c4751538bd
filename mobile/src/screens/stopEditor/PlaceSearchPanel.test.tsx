import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderComponent } from '../../../test/renderApp';
import type { Place } from '../../domain/model';
import type { PlaceSearch } from '../../services/types';
import { PlaceSearchPanel } from './PlaceSearchPanel';

const TOWER: Place = { name: 'Eiffel Tower', locality: 'Paris', lat: 48.8584, lng: 2.2945 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderPanel(search: PlaceSearch['search']): Promise<void> {
  await renderComponent(<PlaceSearchPanel origins={[]} autoFocus={false} onSelect={() => {}} />, {
    services: { placeSearch: { search } },
  });
}

async function typeQuery(query: string, delayMs = 300): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), query);
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
}

test('only the query that stays unchanged for 300 ms is sent', async () => {
  const search = jest.fn().mockResolvedValue([]);
  await renderPanel(search);

  await typeQuery('ei', 299);
  await typeQuery(' eif ');

  expect(search.mock.calls.map(([query]) => query)).toEqual(['eif']);
});

test('a query of one character is not sent', async () => {
  const search = jest.fn();
  await renderPanel(search);

  await typeQuery('e ');

  expect(search).not.toHaveBeenCalled();
});

test('a pending search shows the loading indicator', async () => {
  await renderPanel(() => new Promise(() => {}));

  await typeQuery('eif');

  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

test('a late reply does not overwrite a newer one', async () => {
  const resolvers: ((places: Place[]) => void)[] = [];
  await renderPanel(() => new Promise(resolve => resolvers.push(resolve)));
  await typeQuery('ei');
  await typeQuery('eiffel');

  await act(async () => resolvers[1]([TOWER]));
  await act(async () => resolvers[0]([{ ...TOWER, name: 'Eindhoven' }]));

  expect(screen.getByText('Eiffel Tower')).toBeOnTheScreen();
  expect(screen.queryByText('Eindhoven')).toBeNull();
});

test('an empty reply shows "No places found"', async () => {
  await renderPanel(async () => []);

  await typeQuery('zzz');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await renderPanel(jest.fn().mockRejectedValueOnce(new Error('429')).mockResolvedValue([TOWER]));
  await typeQuery('eiffel');
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();

  await pressButton('Try again');
  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(screen.getByText('Eiffel Tower')).toBeOnTheScreen();
});

test('results credit their sources', async () => {
  await renderPanel(async () => [TOWER]);

  await typeQuery('eiffel');

  expect(screen.getByText('© OpenStreetMap contributors, GeoNames')).toBeOnTheScreen();
});

test.each([
  [19, 0],
  [20, 1],
])('%i results show %i hints to add a town', async (placeCount, hintCount) => {
  await renderPanel(async () => Array(placeCount).fill(TOWER));

  await typeQuery('tower');

  expect(screen.queryAllByText('Add a town to narrow the search')).toHaveLength(hintCount);
});
