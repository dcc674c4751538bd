import { screen } from '@testing-library/react-native';
import { createSubscriberServices } from '../../../test/premium';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { SubscriptionSection } from './SubscriptionSection';

test('Settings says when there is nothing to restore', async () => {
  await renderComponent(<SubscriptionSection />);

  await pressButton('Restore purchases');

  expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
});

test('a failed restore keeps Premium', async () => {
  const services = await createSubscriberServices();
  services.billing.fail('restore');
  const { stores } = await renderComponent(<SubscriptionSection />, { services });

  await pressButton('Restore purchases');

  expect(screen.getByRole('heading', { name: 'Couldn’t restore purchases' })).toBeOnTheScreen();
  expect(stores.settingsStore.getState().entitlement).toBe('premium');
});

test('Settings says when the store’s subscription page cannot open', async () => {
  const services = await createSubscriberServices();
  services.billing.fail('openSubscriptionSettings');
  await renderComponent(<SubscriptionSection />, { services });

  await pressButton('Manage subscription, paid until Fri 12 Feb');

  expect(screen.getByRole('heading', { name: 'Couldn’t open the store' })).toBeOnTheScreen();
});
