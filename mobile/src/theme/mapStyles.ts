import type { MapPalette } from '../services/mapView';
import type { MapStyleId } from '../store/settingsStore';
import { darkTheme, lightTheme, type Theme } from './tokens';

/** The app's two themes, each with the style's `mapPalette`. */
export interface MapStyle {
  name: string;
  light: Theme;
  dark: Theme;
}

function defineMapStyle(name: string, light: MapPalette, dark: MapPalette): MapStyle {
  return {
    name,
    light: { ...lightTheme, mapPalette: light },
    dark: { ...darkTheme, mapPalette: dark },
  };
}

export const MAP_STYLES: Record<MapStyleId, MapStyle> = {
  standard: { name: 'Standard', light: lightTheme, dark: darkTheme },
  paper: defineMapStyle(
    'Paper',
    {
      land: '#f4e9d3',
      park: '#dcdcae',
      water: '#b9d3cd',
      road: '#fffaf0',
      highway: '#e9cb9b',
      label: '#6b5436',
      labelOutline: '#fffaf0',
    },
    {
      land: '#272018',
      park: '#30331d',
      water: '#1a2f31',
      road: '#3a3024',
      highway: '#524029',
      label: '#cdb996',
      labelOutline: '#1b1610',
    },
  ),
  blueprint: defineMapStyle(
    'Blueprint',
    {
      land: '#e2ecfc',
      park: '#cbdef7',
      water: '#a9c6f2',
      road: '#bfd3f3',
      highway: '#ffffff',
      label: '#2c4f8f',
      labelOutline: '#f7faff',
    },
    {
      land: '#0d1f42',
      park: '#12305a',
      water: '#06122b',
      road: '#1b3768',
      highway: '#24467f',
      label: '#a9c4f2',
      labelOutline: '#08152f',
    },
  ),
  garden: defineMapStyle(
    'Garden',
    {
      land: '#e1f1cd',
      park: '#b3dc9a',
      water: '#9fd8e6',
      road: '#fbfef4',
      highway: '#fbf0b4',
      label: '#3d5c2e',
      labelOutline: '#fbfef4',
    },
    {
      land: '#12271a',
      park: '#1b4226',
      water: '#0d3644',
      road: '#213c29',
      highway: '#3a4a28',
      label: '#b0d1a3',
      labelOutline: '#0b1a11',
    },
  ),
  ink: defineMapStyle(
    'Ink',
    {
      land: '#fcfcfc',
      park: '#ececec',
      water: '#d2d4d7',
      road: '#e0e0e0',
      highway: '#c9c9c9',
      label: '#333333',
      labelOutline: '#ffffff',
    },
    {
      land: '#050505',
      park: '#161616',
      water: '#222426',
      road: '#242424',
      highway: '#383838',
      label: '#cccccc',
      labelOutline: '#000000',
    },
  ),
};

/** Returns the same object for the same arguments, because line colours are cached by theme. */
export function getMapTheme(mapStyle: MapStyleId, isDark: boolean): Theme {
  return MAP_STYLES[mapStyle][isDark ? 'dark' : 'light'];
}
