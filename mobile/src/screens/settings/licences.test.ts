import { LICENCE_GROUPS } from './licences';

const names = LICENCE_GROUPS.flatMap(group => group.licences.map(licence => licence.name));

test('names are unique, because they are the list’s keys', () => {
  expect(names).toEqual([...new Set(names)]);
});

test.each(['Hermes', 'SocketRocket'])('iOS lists the native library %s', name => {
  expect(names).toContain(name);
});

test('iOS omits a library that only Android links', () => {
  expect(names).not.toContain('Google Play Billing');
});
