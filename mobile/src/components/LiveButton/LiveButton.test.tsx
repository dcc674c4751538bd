import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A } from '../../../test/builders';
import { TEST_NOW } from '../../../test/createTestServices';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';
import { findNextDepartures } from '../../domain/departures';
import { LiveButton } from './LiveButton';

async function renderButton(times = '08:12 08:20') {
  const network = buildNetwork({ routes: [buildRoute({ weekday: [times] })] });
  const [departure] = findNextDepartures(network, STOP_A.id, { now: TEST_NOW, limit: 1 });
  const button = <LiveButton departure={departure} variant="bar" />;
  return (await renderComponent(button, seedNetwork(network))).services;
}

test('the button starts the activity, then stops it', async () => {
  const { liveActivities } = await renderButton();

  await pressButton('Follow live');
  expect(await screen.findByText('On your Lock Screen: 08:12 at A')).toBeOnTheScreen();
  await pressButton('Stop live countdown');

  expect(liveActivities.activities.size).toBe(0);
});

test.each([
  ['08:06 08:20', 'Too late to follow this bus'],
  ['17:00 17:10', 'Too early to follow this bus'],
])('the trip %s is refused with "%s"', async (times, title) => {
  await renderButton(times);

  await pressButton('Follow live');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('disabled activities lead to the system settings', async () => {
  const { device, liveActivities } = await renderButton();
  const openSettings = jest.spyOn(device, 'openSettings');
  liveActivities.setAllowed(false);

  await pressButton('Follow live');
  await pressButton('Enable in Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a failed start is shown', async () => {
  const { liveActivities } = await renderButton();
  liveActivities.fail('start');

  await pressButton('Follow live');

  expect(
    await screen.findByRole('heading', { name: 'Couldn’t start the live countdown' }),
  ).toBeOnTheScreen();
});
