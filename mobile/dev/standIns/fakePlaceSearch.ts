import type { Place } from '../../src/domain/model';
import type { PlaceSearch } from '../../src/services/types';
import { simulateNetwork } from './network';

const PLACES: readonly Place[] = [
  { name: 'Alder Park', locality: 'Northbridge', lat: 52.2131, lng: 0.1152 },
  { name: 'Alder Park Primary School', locality: 'Northbridge', lat: 52.2144, lng: 0.1139 },
  { name: 'Castle Museum', locality: 'Northbridge', lat: 52.2109, lng: 0.1187 },
  { name: 'Corn Exchange', locality: 'Northbridge', lat: 52.2047, lng: 0.1203 },
  { name: 'General Hospital', locality: 'Northbridge', lat: 52.1921, lng: 0.1384 },
  { name: 'Station Road', locality: 'Northbridge', lat: 52.2012, lng: 0.1171 },
  { name: 'Station Road', locality: 'Eastwick', lat: 52.2406, lng: 0.2018 },
  { name: 'Town Hall', locality: 'Eastwick', lat: 52.2389, lng: 0.1975 },
  { name: 'Eiffel Tower', locality: 'Paris', lat: 48.8584, lng: 2.2945 },
  { name: 'Date Line Jetty', lat: -16.8, lng: 179.9995 },
];

export const fakePlaceSearch: PlaceSearch = {
  async search(query, signal) {
    await simulateNetwork(signal);
    const words = query.trim().toLowerCase().split(/\s+/);
    return PLACES.filter(({ name, locality = '' }) =>
      words.every(word => `${name} ${locality}`.toLowerCase().includes(word)),
    );
  },
};
