import fc from 'fast-check';
import { getContrastRatio, getLineColor, getTextColorOn } from './contrast';
import { darkTheme, lightTheme } from './tokens';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

test('getContrastRatio matches the WCAG ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test.each([
  ['#1f5fd6', '#ffffff'],
  ['#FFE000', '#000000'],
])('getTextColorOn(%s) returns %s', (backgroundColor, expectedColor) => {
  expect(getTextColorOn(backgroundColor)).toBe(expectedColor);
});

test('getTextColorOn reaches 4.5:1 on any route colour', () => {
  fc.assert(
    fc.property(anyColor, color => {
      expect(getContrastRatio(getTextColorOn(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('getLineColor keeps a colour that is already visible', () => {
  expect(getLineColor('#1f5fd6', lightTheme)).toBe('#1f5fd6');
});

test('getLineColor reaches 3:1 on both maps for any route colour', () => {
  fc.assert(
    fc.property(anyColor, fc.constantFrom(lightTheme, darkTheme), (color, theme) => {
      const ratio = getContrastRatio(getLineColor(color, theme), theme.mapPalette.land);
      expect(ratio).toBeGreaterThanOrEqual(3);
    }),
  );
});
