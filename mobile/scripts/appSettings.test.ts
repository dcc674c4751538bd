import { selectAppSettings } from './appSettings';

const DEBUG_BUILD = {
  platform: 'android',
  buildType: 'debug',
  environment: {},
  localValues: {},
  exampleValues: { API_BASE_URL: 'http://localhost:8080', GOOGLE_MAPS_API_KEY_ANDROID: 'example' },
} as const;

const RELEASE_BUILD = { ...DEBUG_BUILD, buildType: 'release' } as const;

test("selectAppSettings omits the server's settings and the other platform's key", () => {
  const localValues = {
    API_BASE_URL: 'https://api.example.com',
    GOOGLE_MAPS_API_KEY_ANDROID: 'android-key',
    GOOGLE_MAPS_API_KEY_IOS: 'ios-key',
    JWT_SECRET: 'secret',
    DATABASE_URL: 'postgres://user:password@localhost/timepoint',
  };

  expect(selectAppSettings({ ...RELEASE_BUILD, platform: 'ios', localValues })).toEqual({
    API_BASE_URL: 'https://api.example.com',
    GOOGLE_MAPS_API_KEY: 'ios-key',
  });
});

test('a debug build falls back to .env.example', () => {
  expect(selectAppSettings(DEBUG_BUILD).API_BASE_URL).toBe('http://localhost:8080');
});

test('a release build ignores .env.example', () => {
  const localValues = { API_BASE_URL: 'https://api.example.com' };

  expect(selectAppSettings({ ...RELEASE_BUILD, localValues }).GOOGLE_MAPS_API_KEY).toBe('');
});

test('the environment overrides .env', () => {
  const settings = selectAppSettings({
    ...DEBUG_BUILD,
    localValues: { API_BASE_URL: 'https://file.example.com' },
    environment: { API_BASE_URL: 'https://environment.example.com' },
  });

  expect(settings.API_BASE_URL).toBe('https://environment.example.com');
});

test.each([undefined, 'http://localhost:8080'])('a release build rejects API_BASE_URL %s', url => {
  const localValues = { API_BASE_URL: url };

  expect(() => selectAppSettings({ ...RELEASE_BUILD, localValues })).toThrow('https://');
});
