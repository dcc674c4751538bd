import type { Coordinate } from '../../src/domain/model';
import type { LocationProvider } from '../../src/services/types';
import { getSwitches } from '../switches';

/** A point between the central stops of the sample network. */
const USER_COORDINATE: Coordinate = { lat: 52.2052, lng: 0.1226 };

export const location: LocationProvider = {
  async requestPosition() {
    const status = getSwitches().locationStatus;
    return status === 'found' ? { status, coordinate: USER_COORDINATE } : { status };
  },
};
