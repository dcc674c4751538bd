import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'keystoreWithoutPrompt' },
  getGenericPassword: jest.fn(async () => ({ password: 'secret' })),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.timepoint.session';
const tokenStorage = createTokenStorage();

test('the token is stored for this device only, without a prompt', async () => {
  await tokenStorage.setToken('secret');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service,
    accessible: 'thisDeviceOnly',
    storage: 'keystoreWithoutPrompt',
  });
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('secret')).rejects.toThrow('did not store');
});

test('the token is read from its service', async () => {
  expect(await tokenStorage.getToken()).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

test('a missing token is null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('removeToken resets its service', async () => {
  await tokenStorage.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
