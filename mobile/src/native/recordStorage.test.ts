import { createMMKV } from 'react-native-mmkv';
import { createRecordStorage } from './recordStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('createRecordStorage opens a store that recovers from corruption', () => {
  createRecordStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id: 'records', recoveryStrategy: 'recover-on-error' });
});
