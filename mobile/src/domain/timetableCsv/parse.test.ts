import { runSteps } from '../steps';
import { ENCODING_MESSAGE, parseTimetable, SIZE_MESSAGE, type ParseOptions } from './parse';
import { formatProblem, type Timetable } from './timetable';

function parseText(text: string, options?: ParseOptions): Timetable {
  return runSteps(parseTimetable(text, options));
}

function summarizeTimetable(text: string, options?: ParseOptions): object {
  const { stopNames, trips, problems } = parseText(text, options);
  return { stopNames, times: trips.map(trip => trip.stopMinutes), problems };
}

test.each([
  ['stops in columns', 'Gate,Depot\n7:05,7:15\n8:05,8:15'],
  ['stops in rows', 'Gate,7:05,8:05\nDepot,7:15,8:15'],
  ['tabs and CRLF', 'Gate\tDepot\r\n7:05\t7:15\r\n8:05\t8:15\r\n'],
  ['a byte order mark and sep=', '\ufeffsep=;\nGate;Depot\n7:05;7:15\n8:05;8:15'],
  ['decimal commas', 'Gate;Depot\n7,05;7,15\n8,05;8,15'],
  ['quotes and spaces', '" Gate ", "Depot"\n"7:05", "7:15"\n 8:05 , 8:15'],
  ['titles and notes', 'Bus 2, spring\n\nGate;Depot\n7:05;7:15\n\n8:05;8:15\nNo dogs, please'],
  ['titles and notes around rows', 'Bus,,\nGate,7:05,8:05\nDepot,7:15,8:15\nNote:,ask,us'],
  ['a merged title', 'Spring,Spring\nGate,Depot\n7:05,7:15\n8:05,8:15'],
  ['a year as the title', '2027\nStop,1,2\nGate,7:05,8:05\nDepot,7:15,8:15'],
  ['empty columns', ',Gate,,Depot,\n,7:05,,7:15,\n,8:05,,8:15,'],
  ['trip numbers under "Trip"', 'Trip,Gate,Depot\n101,7:05,7:15\n102,8:05,8:15'],
  ['trip numbers with a decimal point', 'Trip,Gate,Depot\n1.0,7:05,7:15\n2.0,8:05,8:15'],
  ['trip numbers beside "Trip"', 'Trip,101,102\nGate,7:05,8:05\nDepot,7:15,8:15'],
  ['trip numbers without a corner', ',1001,1002\nGate,0705,0805\nDepot,0715,0815'],
  ['trip names beside "Stop"', 'Stop,Red,Blue\nGate,7:05,8:05\nDepot,7:15,8:15'],
  ['trip names under "Trip"', 'Trip,Gate,Depot\nRed,7:05,7:15\nBlue,8:05,8:15'],
  ['trip labels under "Stop"', 'Stop,Gate,Depot\nRun 1,7:05,7:15\nRun 2,8:05,8:15'],
  ['start times as trip names', 'Stop,7:05,8:05\nGate,7:05,8:05\nDepot,7:15,8:15'],
  ['a column of arr and dep', 'Gate,dep,7:05,8:05\nDepot,arr,7:15,8:15'],
  ['a column of stop codes', 'Stop,Code,1,2\nGate,1001,7:05,8:05\nDepot,1002,7:15,8:15'],
  ['a column of notes', 'Gate,Depot,Notes\n7:05,7:15,busy\n8:05,8:15,'],
  ['names after the times', '1,2,Stop\n7:05,8:05,Gate\n7:15,8:15,Depot'],
  ['a column of days', 'Days,Gate,Depot\nWed,7:05,7:15\n,8:05,8:15'],
  ['a column of fares', 'Stop,Fare,1,2\nGate,2.50,7:05,8:05\nDepot,3.00,7:15,8:15'],
  ['a column of prices', 'Gate,Depot,Price\n7:05,7:15,12.50\n8:05,8:15,12.50'],
  ['a column with a unit', 'Stop,Distance (km),1,2\nGate,0.00,7:05,8:05\nDepot,1.25,7:15,8:15'],
  ['a column between trips', 'Stop,1,Travel time,2\nGate,7:05,0:00,8:05\nDepot,7:15,0:10,8:15'],
  ['coordinates', 'Stop,Lat,Lng,1,2\nGate,48.85,2.29,7:05,8:05\nDepot,48.86,2.35,7:15,8:15'],
  ['postcodes', 'Pick-up point,Postcode,1,2\nGate,CB1 2AB,7:05,8:05\nDepot,CB2 3CD,7:15,8:15'],
  ['a note that mentions pm', 'Gate,7:05,8:05\nDepot,7:15,8:15\nNote:,The office closes at 5 pm'],
  ['a row of office hours', 'Gate,7:05,8:05\nDepot,7:15,8:15\nOffice hours,8:00,18:00'],
  ['a repeated header', 'Gate,Depot\n7:05,7:15\nGate,Depot\n8:05,8:15'],
])('%s gives the clean result', (_, text) => {
  expect(summarizeTimetable(text)).toEqual({
    stopNames: ['Gate', 'Depot'],
    times: [
      [425, 435],
      [485, 495],
    ],
    problems: [],
  });
});

test.each([
  ...['7:05', '07:05:00', '7.05', '0705', '705', '7h05', '7:05 AM', '７：０５'].map(text => [
    text,
    425,
  ]),
  ['7:05 pm', 1145],
  ['7:05\u202fp.m.', 1145],
  ['7pm', 1140],
  ['12:00 am', 0],
  ['noon', 720],
  ['12 noon', 720],
  ['12:00 midnight', 0],
  ['25:10', 1510],
  ['1:10 +1', 1510],
  ['01/01/1900 01:10:00', 1510],
])('%s is minute %i', (text, minutes) => {
  expect(summarizeTimetable(text)).toEqual({ stopNames: [], times: [[minutes]], problems: [] });
});

test.each([
  ['times without names', '7:05\t7:15\r\n', '425,435'],
  ['one trip down a column', 'Gate,7:05\nDepot,7:15', '425,435'],
  ['a column of start times', 'Departs\n7:05\n8:05', '425 485'],
  ['skip marks', 'A,B,C,D,E\n7:05,-,|,,7:15', '425,,,,435'],
  ['a short row', 'A,B,C\n7:05,7:10,7:15\n8:05,8:10', '425,430,435 485,490,'],
  ['a first stop without times', 'A,-,-\nB,7:05,8:05\nC,7:15,8:15', ',425,435 ,485,495'],
  ['a stop called Bus', 'Station,Bus\n7:05,7:15', '425,435'],
  ['00:05 after 23:59', 'A,B\n23:59,00:05', '1439,1445'],
  ['a trip past midnight', 'A,B\n23:50:00,1:10:00', '1430,1510'],
  ['a trip after midnight', 'A,B\n23:30,23:40\n0:15,0:25', '1410,1420 1455,1465'],
  ['pm on the first cell', 'A,B\n7:05 pm,7:15', '1145,1155'],
  ['pm on the last cell', 'A,B,C\n11:50,12:05,1:05 pm', '710,725,785'],
  ['pm on one trip', 'A,B\n7:05,7:15\n3:05 pm,3:15\n4:05,4:15', '425,435 905,915 965,975'],
  ['PM as a trip’s note', 'A,B,Notes\n3:30,3:45,PM', '930,945'],
  ['AM and PM as trip names', 'Stop,AM,PM\nA,7:30,3:30\nB,7:45,3:45', '450,465 930,945'],
])('%s', (_, text, expectedTimes) => {
  const { trips, problems } = parseText(text);

  expect(problems).toEqual([]);
  expect(trips.map(trip => trip.stopMinutes.join()).join(' ')).toBe(expectedTimes);
});

test.each([
  ['A,B,C\n7:05,abc,7:15', 'B2: “abc” isn’t a time.'],
  ['A,B,C\nabc,7:10,7:15', 'A2: “abc” isn’t a time.'],
  ['A,B,C\n7:05,7:10,abc', 'C2: “abc” isn’t a time.'],
  ['Gate,Depot\n7:05,abc', 'B2: “abc” isn’t a time.'],
  ['Gate,Depot\nabc,7:15\n8:05,8:15', 'A2: “abc” isn’t a time.'],
  ['A,abc\nB,7:10\nC,7:15', 'B1: “abc” isn’t a time.'],
  ['A,7:05\nB,7:10\nC,abc', 'B3: “abc” isn’t a time.'],
  ['A,B\n7:05,7:15\nabc,def', 'A3: “abc” isn’t a time.'],
  ['A,B,C\n7:05,7:10,\n8:05,8:10,abc', 'C3: “abc” isn’t a time.'],
  ['7:05\tabc', 'B1: “abc” isn’t a time.'],
  ['abc\t7:15\n8:05\t8:15', 'A1: “abc” isn’t a time.'],
  ['Title\n\nA,B\n7:05,7:65', 'B4: “7:65” isn’t a time.'],
  ['A,B\n7.05,7.1', 'B2: “7.1” could be 7:01 or 7:10.'],
  ['A,B\n0.295138,0.302083', 'A2: “0.295138” is a spreadsheet number.'],
  ['A,B\n7:15,7:05', 'B2: “7:05” is earlier than the stop before it (“7:15”).'],
  ['A,B\n7:15 pm,7:05 pm', 'B2: “7:05 pm” is earlier than the stop before it (“7:15 pm”).'],
  ['A,B\n7:15 am,7:05', 'B2: “7:05” is earlier'],
  ['A,B\n12:55,1:05', 'Add “pm”'],
  ['A,B\n27:50,28:10', 'B2: “28:10” is too late. A trip must end before 4 am the next day.'],
  ['Gate\t11:45 PM\t3:50 AM\nDepot\t11:59 PM\t4:05 AM', 'C2: “4:05 AM” is too late.'],
  ['A,B\n23:30,04:05', 'B2: “04:05” is too late.'],
  ['A,B\n7:30,7:45\n3:30,3:45', 'A3: “3:30” could be morning or afternoon.'],
  ['A,B\n7:05 am,7:15\n8:05,8:15', 'A3: “8:05” could be morning or afternoon.'],
  ['A,B\n7:05,7:15,7:25', 'C1: These times have no stop name.'],
  ['A,1005,1105\nB,10:15,11:15', 'B1: “1005” could be a time or a trip number.'],
  [',Red,Blue\nGate,7:05,8:05\nDepot,7:15,8:15', 'A1: Both the rows and the columns have names.'],
  ['Days,A,B\nsome,7:05,7:15', 'A2: “some” isn’t a list of days.'],
  ['Trip,A,B\n1,7:05,7:15\nSaturday,,\n2,9:05,9:15', 'A3: “Saturday” seems to start another'],
  ['A,B\n"7:05,7:15', 'Row 2 has a quotation mark'],
  ['A,7:05\nB,7:15\nSaturday\nA,9:05\nB,9:15', 'A3: “Saturday” seems to start another'],
  ['A,7:05\nB,7:15\n\nA,9:05\nB,9:15', 'A4: “A” seems to start another'],
  ['Stop,Arr,Dep\nA,7:05,7:06\nB,7:15,7:16', 'B1: A trip has one time for each stop.'],
  ['Gate,Depot', 'No times found.'],
  ['Caf\ufffd,Depot\n7:05,7:15', ENCODING_MESSAGE],
])('%j is refused with "%s"', (text, expectedMessage) => {
  expect(parseText(text).problems.map(formatProblem)[0]).toContain(expectedMessage);
});

test('the size limit counts bytes', () => {
  expect(parseText('é'.repeat(600_000)).problems).toMatchObject([{ message: SIZE_MESSAGE }]);
});

test('more than 2,000 trips are refused', () => {
  expect(parseText('7:05\n'.repeat(2_001)).problems[0].message).toContain('2,000 trips');
});

test('trip labels give the days of the week', () => {
  const { trips } = parseText('Stop,1,2 (Wed only),Not Fri\nA,7:05,8:05,9:05\nB,7:15,8:15,9:15');

  expect(trips.map(trip => trip.daysOfWeek)).toEqual([undefined, [3], [1, 2, 3, 4, 6, 7]]);
});

test.each(['Wed PM', 'PM Wed only', 'Wednesday late bus'])(
  'the label "%s" gives its day',
  label => {
    expect(parseText(`Stop,${label}\nA,15:05\nB,15:15`).trips[0].daysOfWeek).toEqual([3]);
  },
);

test('the route’s stop names decide an ambiguous orientation', () => {
  const text = ',Red,Blue\nGate,7:05,8:05\nDepot,7:15,8:15';

  expect(parseText(text, { routeStopNames: ['gate', 'depot'] }).stopNames).toEqual([
    'Gate',
    'Depot',
  ]);
});

test('a cell edit replaces the text of that cell', () => {
  const { trips } = parseText('\nA,,B\n7:05,,abc', { cellEdits: new Map([['C3', '7:15']]) });

  expect(trips).toMatchObject([{ stopMinutes: [425, 435] }]);
});

test('title and note rows are reported by number', () => {
  expect(parseText('Title\n\nA,B\n7:05,7:15\n\nNo dogs').ignoredRowNumbers).toEqual([1, 6]);
});

test('a row of durations is reported by number', () => {
  expect(parseText('A,7:05,8:05\nB,7:15,8:15\nDuration,0:10,0:10').ignoredRowNumbers).toEqual([3]);
});
