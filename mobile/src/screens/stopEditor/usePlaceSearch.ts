import { useEffect, useState } from 'react';
import type { Place } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export type PlaceSearchResult =
  | { status: 'found'; query: string; places: readonly Place[] }
  | { status: 'failed'; query: string };

export interface PlaceSearchState {
  /** The latest reply. It stays while the next query loads, so that the list does not flicker. */
  result: PlaceSearchResult | undefined;
  isLoading: boolean;
  retrySearch(): void;
}

export function usePlaceSearch(text: string): PlaceSearchState {
  const { placeSearch } = useServices();
  const [result, setResult] = useState<PlaceSearchResult>();
  const [retryCount, setRetryCount] = useState(0);
  const query = text.trim();
  const isSearchable = Array.from(query).length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!isSearchable) {
      setResult(undefined);
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const nextResult = await placeSearch.search(query, controller.signal).then(
        (places): PlaceSearchResult => ({ status: 'found', query, places }),
        (): PlaceSearchResult => ({ status: 'failed', query }),
      );
      if (!controller.signal.aborted) {
        setResult(nextResult);
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [placeSearch, query, isSearchable, retryCount]);

  function retrySearch(): void {
    setResult(undefined);
    setRetryCount(count => count + 1);
  }

  return { result, isLoading: isSearchable && result?.query !== query, retrySearch };
}
