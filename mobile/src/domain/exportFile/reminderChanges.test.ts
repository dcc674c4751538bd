import { buildNetwork, buildRoute, STOP_B, STOP_C } from '../../../test/builders';
import { toImportContent } from '../../../test/exportFiles';
import { buildReminder, replaceTimetable } from '../../../test/reminders';
import { runSteps } from '../steps';
import { buildImportPreview } from './importPreview';

const route = buildRoute({ weekday: ['08:12 08:30'] });

test.each([
  [{ weekday: ['08:15 08:33'] }, [{ kind: 'reminderMoved', previousMinutes: 492, minutes: 495 }]],
  [{ weekday: ['09:15 09:33'] }, [{ kind: 'reminderUnmatched', minutes: 492 }]],
  [{ stops: [STOP_B, STOP_C] }, [{ kind: 'reminderRemoved', minutes: 492 }]],
  [{ weekday: ['08:12 08:35'] }, []],
])('case %#: the import preview says what happens to a reminder', (routeOptions, expected) => {
  const incoming = replaceTimetable(route, buildRoute(routeOptions));
  const content = toImportContent(buildNetwork({ routes: [incoming] }));

  const preview = runSteps(
    buildImportPreview(buildNetwork({ routes: [route] }), content, [buildReminder(route)]),
  );

  expect(preview.routes[0].changes.filter(({ kind }) => kind.startsWith('reminder'))).toEqual(
    expected,
  );
});
