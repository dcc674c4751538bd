import { createApiClient } from './client';
import { createPlaceSearch } from './placeSearch';

function searchPlaces(fetch, query = 'zurich', signal = new AbortController().signal) {
  return createPlaceSearch(createApiClient({ baseUrl: 'http://localhost', fetch })).search(
    query,
    signal,
  );
}

function fetchUntilAborted(request) {
  return new Promise((_, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

afterEach(() => jest.useRealTimers());

test('returns the places of the response', async () => {
  const places = [{ name: 'Zürich', lat: 47.36667, lng: 8.55, locality: 'Switzerland' }];

  await expect(searchPlaces(async () => Response.json(places))).resolves.toEqual(places);
});

test('encodes the query as text', async () => {
  const fetch = jest.fn(async () => Response.json([]));

  await searchPlaces(fetch, 'a&b=100%');

  expect(fetch.mock.calls[0][0].url).toBe('http://localhost/places?q=a%26b%3D100%25');
});

test('rejects on an error status', async () => {
  await expect(searchPlaces(async () => Response.json({}, { status: 429 }))).rejects.toThrow(
    'status 429',
  );
});

test('rejects a response that is not a list of places', async () => {
  await expect(searchPlaces(async () => Response.json([{ name: 'A' }]))).rejects.toThrow('lat');
});

test('rejects after 15 seconds', async () => {
  jest.useFakeTimers();

  const outcome = searchPlaces(fetchUntilAborted).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  await expect(outcome).resolves.toBe('aborted');
});
