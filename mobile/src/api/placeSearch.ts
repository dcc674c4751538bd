import { z } from 'zod';
import { FIELD_SCHEMAS } from '../domain/fields';
import type { PlaceSearch } from '../services/types';
import { runWithTimeout, type ApiClient, type ApiSchemas } from './client';

const placesSchema: z.ZodType<ApiSchemas['Place'][]> = z.array(
  z.object({
    name: z.string(),
    lat: FIELD_SCHEMAS.lat,
    lng: FIELD_SCHEMAS.lng,
    locality: z.string().optional(),
  }),
);

export function createPlaceSearch(client: ApiClient): PlaceSearch {
  return {
    async search(query, callerSignal) {
      const { data, response } = await runWithTimeout(
        signal => client.GET('/places', { params: { query: { q: query } }, signal }),
        callerSignal,
      );
      if (!response.ok) {
        throw new Error(`GET /places returned status ${response.status}.`);
      }
      return placesSchema.parse(data);
    },
  };
}
