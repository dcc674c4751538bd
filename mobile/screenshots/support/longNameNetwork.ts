import { buildExportFile, repeatTrips, type ExportFileJson } from '../../dev/buildExportFile';

export const LONG_ROUTE_NAME = 'Northern Industrial Estate and University Hospital Connector';
export const LONG_STOP_NAME =
  'Queen Elizabeth University Hospital, Outpatients and Maternity Main Entrance (Stand C)';

const UNBROKEN_STOP_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
const JAPANESE_STOP_NAME = '東京国際空港第三ターミナル駅前';
const ARABIC_STOP_NAME = 'محطة الجامعة المركزية';
const RUSSIAN_STOP_NAME = 'Площадь Александра Невского';

/** Builds three routes with long and non-Latin names, which all serve `LONG_STOP_NAME`. */
export function buildLongNameNetwork(): ExportFileJson {
  return buildExportFile({
    stops: [
      {
        name: LONG_STOP_NAME,
        lat: -33.86785,
        lng: -151.20732,
        note: 'Wait under the glass canopy beside the pharmacy, not at the taxi rank opposite.',
        isFavorite: true,
      },
      { name: UNBROKEN_STOP_NAME, lat: -33.8641, lng: -151.2011 },
      { name: JAPANESE_STOP_NAME, lat: -33.8612, lng: -151.1952, isFavorite: true },
      { name: ARABIC_STOP_NAME, lat: -33.8563, lng: -151.1983 },
      { name: RUSSIAN_STOP_NAME, lat: -33.8529, lng: -151.1904 },
    ],
    routes: [
      {
        name: LONG_ROUTE_NAME,
        direction: 'to the Northern Industrial Estate by way of the ring road and the old town',
        description: 'For staff, patients and visitors. Show your pass or appointment letter.',
        isFavorite: true,
        stopNames: [
          LONG_STOP_NAME,
          UNBROKEN_STOP_NAME,
          JAPANESE_STOP_NAME,
          ARABIC_STOP_NAME,
          RUSSIAN_STOP_NAME,
        ],
        trips: { weekday: repeatTrips('07:10', '21:10', 30, [0, 4, 9, 15, 22]) },
      },
      {
        name: '空港リムジンバス',
        color: '#c9401b',
        direction: '病院行き',
        isFavorite: true,
        stopNames: [JAPANESE_STOP_NAME, LONG_STOP_NAME, RUSSIAN_STOP_NAME],
        trips: { weekday: repeatTrips('07:15', '19:15', 60, [0, 12, 25]) },
      },
      {
        name: 'حافلة الجامعة',
        color: '#7a3fc9',
        direction: 'إلى المستشفى',
        stopNames: [ARABIC_STOP_NAME, LONG_STOP_NAME, UNBROKEN_STOP_NAME],
        trips: { weekday: repeatTrips('07:40', '17:40', 60, [0, 8, 14]) },
      },
    ],
    holidays: [{ date: '2027-02-11', label: '建国記念の日 and the hospital’s annual open day' }],
  });
}
