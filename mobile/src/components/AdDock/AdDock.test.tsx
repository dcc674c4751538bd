import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createSubscriberServices } from '../../../test/premium';
import { buildReminder } from '../../../test/reminders';
import { renderComponent, renderScreen } from '../../../test/renderApp';
import type { AppStores } from '../../store/appStores';
import { PremiumBanner } from '../PremiumBanner/PremiumBanner';
import { AdDock } from './AdDock';

const AD_QUERY = { name: /^Ad: / };
const services = { AdSlot: PremiumBanner };

function seedStores({ actions, reminderStore }: AppStores): void {
  const route = buildRoute({ weekday: ['09:00 09:20'] });
  actions.saveRoute(route, [STOP_A, STOP_B]);
  actions.saveHolidays([{ date: '2027-02-15' }]);
  reminderStore.replaceReminders([buildReminder(route)]);
}

describe.each([
  ['Tabs', { screen: 'Home' }],
  ['Tabs', { screen: 'Routes' }],
  ['Reminders', undefined],
  ['Holidays', undefined],
] as const)('%s %j', (name, params) => {
  test('shows the ad to a free user', async () => {
    await renderScreen(name, params, { services, seedStores });

    expect(screen.getByRole('button', AD_QUERY)).toBeOnTheScreen();
  });

  test('has no ad on its empty state', async () => {
    await renderScreen(name, params, { services });

    expect(screen.queryByRole('button', AD_QUERY)).toBeNull();
  });
});

test('a search without results has no ad', async () => {
  await renderScreen('Tabs', { screen: 'Routes' }, { services, seedStores });

  fireEvent.changeText(screen.getByPlaceholderText('Search routes'), 'zzz');

  expect(screen.queryByRole('button', AD_QUERY)).toBeNull();
});

test('a subscriber sees no ad', async () => {
  const subscriberServices = await createSubscriberServices();

  await renderComponent(<AdDock />, { services: { ...services, ...subscriberServices } });

  expect(screen.queryByRole('button', AD_QUERY)).toBeNull();
});
