import type { Place } from './model';
import { rankPlaces } from './placeRanking';

const ORIGIN = { lat: 52, lng: 0 };

function buildPlace(name: string, lat: number, locality?: string): Place {
  return { name, lat, lng: 0, locality };
}

function listRankedNames(places: Place[], query: string, origins = [ORIGIN]): string[] {
  return rankPlaces(places, query, origins).map(place => place.locality ?? place.name);
}

test('nearby places come first, nearest first', () => {
  const places = [buildPlace('Far', 10), buildPlace('Near', 52.5), buildPlace('Nearest', 52.1)];

  expect(listRankedNames(places, 'st')).toEqual(['Nearest', 'Near', 'Far']);
});

test('distant places keep the order of the server', () => {
  const places = [buildPlace('São Paulo', -23), buildPlace('São Pedro', 40)];

  expect(listRankedNames(places, 'sao p')).toEqual(['São Paulo', 'São Pedro']);
});

test('a distant exact match that the server ranks first stays in the first two', () => {
  const places = [
    buildPlace('Zürich', 47),
    buildPlace('Zurich House', 52.1),
    buildPlace('Zurich Road', 52.2),
  ];

  expect(listRankedNames(places, 'zurich')).toEqual(['Zurich House', 'Zürich', 'Zurich Road']);
});

test('of two exact matches, the nearer comes first', () => {
  const places = [buildPlace('High Street', 56, 'Perth'), buildPlace('High Street', 52.1, 'Ely')];

  expect(listRankedNames(places, 'high street')).toEqual(['Ely', 'Perth']);
});

test('the distance is to the nearest origin', () => {
  const [place] = rankPlaces([buildPlace('Depot', 53.01)], 'de', [ORIGIN, { lat: 53, lng: 0 }]);

  expect(place.distanceMeters).toBeCloseTo(1112, 0);
});

test('without origins, the order of the server is unchanged', () => {
  expect(listRankedNames([buildPlace('B', 10), buildPlace('A', 52)], 'st', [])).toEqual(['B', 'A']);
});
