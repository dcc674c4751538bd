import { screen, waitFor } from '@testing-library/react-native';
import { createFakeLiveActivities } from '../../../test/fakeLiveActivities';
import { createFakeWidgetPublisher } from '../../../test/fakeWidgetPublisher';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { DeviceProblemBanner } from './DeviceProblemBanner';

const WIDGET_TITLE = 'Couldn’t update your widgets';

async function renderWithWidgetFailure() {
  const widgetPublisher = createFakeWidgetPublisher();
  widgetPublisher.fail('publishStopList');
  await renderComponent(<DeviceProblemBanner />, { services: { widgetPublisher } });
  await screen.findByText(WIDGET_TITLE);
  return widgetPublisher;
}

test('a successful retry removes the banner', async () => {
  const widgetPublisher = await renderWithWidgetFailure();

  widgetPublisher.stopFailing();
  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText(WIDGET_TITLE)).toBeNull());
});

test('a failed retry says so', async () => {
  await renderWithWidgetFailure();

  await pressButton('Try again');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
});

test('a Live Activity failure is named', async () => {
  const liveActivities = createFakeLiveActivities();
  liveActivities.fail('listActiveIds');

  await renderComponent(<DeviceProblemBanner />, { services: { liveActivities } });

  expect(await screen.findByText('Couldn’t update your live countdown')).toBeOnTheScreen();
});
