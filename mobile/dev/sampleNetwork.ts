import {
  buildExportFile,
  repeatTrips,
  type ExportFileJson,
  type RouteInput,
  type StopInput,
} from './buildExportFile';

const STOPS: StopInput[] = [
  { name: 'Central Station', lat: 52.2018, lng: 0.1172 },
  {
    name: 'Library Square',
    lat: 52.2058,
    lng: 0.1219,
    note: 'Wait by the blue shelter.',
    isFavorite: true,
  },
  { name: 'Market Street', lat: 52.2049, lng: 0.1291 },
  { name: 'Sports Centre', lat: 52.2088, lng: 0.1338 },
  { name: 'Halls', lat: 52.2121, lng: 0.1319 },
  { name: 'Science Park', lat: 52.2112, lng: 0.1402 },
  { name: 'Old Quay', lat: 52.1948, lng: 0.1246 },
  { name: 'Fish Market', lat: 52.2006, lng: 0.1302 },
  { name: 'Lighthouse Walk', lat: 52.1969, lng: 0.1384 },
  { name: 'Ferry Terminal', lat: 52.1917, lng: 0.1343 },
  { name: 'Orchard Close', lat: 52.1874, lng: 0.1031 },
  { name: 'Mill Lane', lat: 52.1929, lng: 0.1098, isFavorite: true },
  { name: 'Chapel Green', lat: 52.1987, lng: 0.1074 },
  { name: 'Oakfield School', lat: 52.2061, lng: 0.1089 },
  { name: 'Grand Hotel', lat: 52.2102, lng: 0.1168 },
  { name: 'Ring Road', lat: 52.2159, lng: 0.1107 },
  { name: 'Terminal 1', lat: 52.2231, lng: 0.1012 },
  { name: 'Park and Ride', lat: 52.2176, lng: 0.1214 },
  { name: 'Festival Gate', lat: 52.2228, lng: 0.1296 },
];

const CAMPUS_OFFSETS = [0, 3, 7, 11, 15, 18];
const NORTH_CAMPUS: RouteInput = {
  name: 'North Campus',
  color: '#1f5fd6',
  direction: 'to Science Park',
  description: 'Free for students and staff.',
  isFavorite: true,
  stopNames: [
    'Central Station',
    'Library Square',
    'Market Street',
    'Sports Centre',
    'Halls',
    'Science Park',
  ],
  trips: {
    weekday: repeatTrips('07:09', '21:54', 15, CAMPUS_OFFSETS),
    weekend: repeatTrips('09:00', '19:00', 30, CAMPUS_OFFSETS),
    holiday: repeatTrips('10:00', '16:00', 60, CAMPUS_OFFSETS),
  },
};

const HARBOUR_OFFSETS = [0, 5, 10, 14, 19, 24, 30];
const HARBOUR_LOOP: RouteInput = {
  name: 'Harbour Loop',
  color: '#c9401b',
  direction: 'to Ferry Terminal',
  isFavorite: true,
  stopNames: [
    'Central Station',
    'Library Square',
    'Fish Market',
    'Lighthouse Walk',
    'Ferry Terminal',
    'Old Quay',
    'Central Station',
  ],
  trips: {
    weekday: repeatTrips('07:15', '19:15', 60, HARBOUR_OFFSETS),
    weekend: repeatTrips('09:15', '18:15', 45, HARBOUR_OFFSETS),
  },
};

const SCHOOL_2: RouteInput = {
  name: 'School 2',
  color: '#7a3fc9',
  direction: 'to Oakfield School',
  stopNames: ['Orchard Close', 'Mill Lane', 'Chapel Green', 'Central Station', 'Oakfield School'],
  trips: {
    weekday: [
      { times: ['07:20', '07:25', null, '07:33', '07:40'], daysOfWeek: [3] },
      ...repeatTrips('07:50', '08:50', 30, [0, 5, 10, 15, 22]),
      ['12:30', '12:35', '12:40', '12:45', '12:52'],
    ],
  },
};

const AIRPORT_OFFSETS = [0, 4, 14, 29];
const AIRPORT_EXPRESS: RouteInput = {
  name: 'Airport Express',
  color: '#0b7a85',
  direction: 'to Terminal 1',
  stopNames: ['Central Station', 'Grand Hotel', 'Ring Road', 'Terminal 1'],
  trips: {
    weekday: [
      ...repeatTrips('05:00', '23:00', 120, AIRPORT_OFFSETS),
      ['23:50', '23:54', '24:04', '24:19'],
      ['25:30', '25:34', '25:44', '25:59'],
    ],
    weekend: repeatTrips('06:00', '22:00', 120, AIRPORT_OFFSETS),
    holiday: repeatTrips('06:00', '22:00', 240, AIRPORT_OFFSETS),
  },
};

const FESTIVAL_SHUTTLE: RouteInput = {
  name: 'Festival Shuttle',
  color: '#b0246b',
  direction: 'to Festival Gate',
  stopNames: ['Grand Hotel', 'Park and Ride', 'Festival Gate'],
  trips: { weekend: repeatTrips('11:00', '23:00', 40, [0, 8, 15]) },
};

/** Builds five invented routes that cover shared stops, a loop and each kind of trip. */
export function buildSampleNetwork(): ExportFileJson {
  return buildExportFile({
    stops: STOPS,
    routes: [NORTH_CAMPUS, HARBOUR_LOOP, SCHOOL_2, AIRPORT_EXPRESS, FESTIVAL_SHUTTLE],
    holidays: [
      { date: '2027-02-15', label: 'Founders’ Day' },
      { date: '2027-05-03', label: 'Spring holiday' },
    ],
  });
}
