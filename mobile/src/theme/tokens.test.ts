import { getContrastRatio } from './contrast';
import { darkTheme, lightTheme, type ColorName } from './tokens';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'textMuted', 'accentText', 'danger'];

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ...TEXT_COLORS.flatMap(text =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['accentText', 'accentSurface'],
  ['accentText', 'surfaceRaised'],
  ['danger', 'dangerSurface'],
  ['warning', 'warningSurface'],
  ['onInverse', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each<ColorName>(['favorite', 'inactive'])('%s on surface reaches 3:1', graphic => {
    expect(getContrastRatio(colors[graphic], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
