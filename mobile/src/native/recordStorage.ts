import { createMMKV } from 'react-native-mmkv';
import type { RecordStorage } from '../services/types';

export function createRecordStorage(): RecordStorage {
  // By default MMKV discards the whole store after a checksum error.
  return createMMKV({ id: 'records', recoveryStrategy: 'recover-on-error' });
}
