import { FIELD_SCHEMAS, findFieldError, toStoredText } from './fields';

describe.each(['routeName', 'stopName'] as const)('%s', field => {
  test.each([
    ['a zero-width space', '\u200b'],
    ['joiners around a space', '\u200c \u200d\u2060'],
    ['a direction mark', '\u200f'],
    ['a Hangul filler', '\u3164'],
  ])('a form refuses %s', (_, name) => {
    expect(findFieldError(field, name)).toBe('Enter a name.');
  });

  test('a file or a pulled record can have an invisible name', () => {
    expect(FIELD_SCHEMAS[field].parse('\u200b')).toBe('\u200b');
  });
});

test.each([
  ['an emoji sequence', '👩\u200d🏫'],
  ['a Persian name', 'دانش\u200cآموز'],
])('%s is valid and keeps its joiner', (_, name) => {
  expect(findFieldError('routeName', name)).toBeUndefined();
  expect(toStoredText(name)).toBe(name);
});
