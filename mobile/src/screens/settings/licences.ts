import { Platform } from 'react-native';
import about from './about.gen.json';

export interface Licence {
  name: string;
  /** An SPDX identifier, or a short name. */
  licence: string;
  paragraphs: readonly string[];
}

export interface LicenceGroup {
  title: string;
  licences: readonly Licence[];
}

const DATA_CREDITS: Licence[] = [
  {
    name: 'OpenStreetMap',
    licence: 'ODbL-1.0',
    paragraphs: [
      'Place search uses data © OpenStreetMap contributors, available under the Open Database Licence.',
      'https://www.openstreetmap.org/copyright',
    ],
  },
  {
    name: 'GeoNames',
    licence: 'CC-BY-4.0',
    paragraphs: [
      'Place search uses data from GeoNames (geonames.org), adapted for searching, under the Creative Commons Attribution 4.0 licence.',
      'https://creativecommons.org/licenses/by/4.0/',
    ],
  },
];

const NATIVE_LIBRARIES = about.nativeLibraries[Platform.OS === 'ios' ? 'ios' : 'android'];

function toLicence({ name, licence, paragraphIndexes }: (typeof about.fonts)[number]): Licence {
  return {
    name,
    licence,
    paragraphs: paragraphIndexes.flatMap(index => about.paragraphs[index] ?? []),
  };
}

export const LICENCE_GROUPS: readonly LicenceGroup[] = [
  { title: 'Place data', licences: DATA_CREDITS },
  { title: 'Fonts', licences: about.fonts.map(toLicence) },
  { title: 'Native libraries', licences: NATIVE_LIBRARIES.map(toLicence) },
  { title: 'JavaScript libraries', licences: about.libraries.map(toLicence) },
];
