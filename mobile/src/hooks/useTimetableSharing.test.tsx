import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { buildRoute, STOP_A, STOP_B } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderComponent } from '../../test/renderApp';
import { Button } from '../components/Button/Button';
import type { Files } from '../services/files';
import { useTimetableSharing, type TimetableSharing } from './useTimetableSharing';

const ROUTE = buildRoute({ weekday: ['07:00 07:10'] });

type Share = (sharing: TimetableSharing) => Promise<void>;

function ShareButton({ share }: { share: Share }): ReactElement {
  const sharing = useTimetableSharing();
  return <Button label="Share" onPress={() => share(sharing)} />;
}

async function runShare(share: Share, shareFiles: Files['shareFiles'] = jest.fn()): Promise<void> {
  await renderComponent(<ShareButton share={share} />, {
    services: { files: { ...createTestServices().files, shareFiles } },
    seedStores: ({ actions }) => actions.saveRoute(ROUTE, [STOP_A, STOP_B]),
  });
  await pressButton('Share');
}

test.each<[string, string, Share]>([
  ['North Campus 2027-01-12 timetable.html', 'text/html', sharing => sharing.printRoute(ROUTE.id)],
  ['A 2027-01-12 poster.html', 'text/html', sharing => sharing.printStopPoster(STOP_A.id)],
  [
    'North Campus 2027-01-12 weekday.csv',
    'text/csv',
    sharing => sharing.exportScheduleCsv(ROUTE.id, 'weekday'),
  ],
])('shares %s', async (name, mimeType, share) => {
  const shareFiles = jest.fn();

  await runShare(share, shareFiles);

  expect(shareFiles).toHaveBeenCalledWith([
    { name, mimeType, text: expect.stringContaining('07:00') },
  ]);
});

test('an empty schedule is reported', async () => {
  await runShare(sharing => sharing.exportScheduleCsv(ROUTE.id, 'weekend'));

  expect(screen.getByText('This route has no weekend trips.')).toBeTruthy();
});

test('a failed share is reported', async () => {
  await runShare(sharing => sharing.printRoute(ROUTE.id), jest.fn().mockRejectedValue(new Error()));

  expect(screen.getByRole('heading', { name: 'The file couldn’t be shared' })).toBeTruthy();
});
