import type { Clock, RecordStorage } from '../services/types';

export type LiveSessionStore = object;

export function openLiveSessionStore(_storage: RecordStorage, _clock: Clock): LiveSessionStore {
  return {};
}
