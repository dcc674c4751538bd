import { createFakeBilling, type FakeBilling } from '../test/fakeBilling';
import { createFakeClock } from '../test/fakes';

const clock = createFakeClock(new Date());
let billing: FakeBilling;

beforeEach(() => {
  clock.setNow(new Date('2027-01-12T08:00:00Z'));
  billing = createFakeBilling(clock);
});

test('after a reinstall the user is free until a restore', async () => {
  await billing.purchase('monthly');

  await billing.simulateReinstall();

  expect(await billing.entitlement()).toEqual({ entitlement: 'free' });
  expect(await billing.restore()).toMatchObject({ expiry: '2027-02-12T08:00:00.000Z' });
});

test('a pending purchase is reported and granted on approval', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  billing.switches.purchaseOutcome = 'pending';
  expect(await billing.purchase('yearly')).toEqual({ outcome: 'pending', entitlement: 'free' });

  await billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await billing.entitlement()).toMatchObject({ entitlement: 'premium' });
});

test.each([
  [true, 'premium'],
  [false, 'free'],
])('with renewsSubscription %s, the next period is %s', async (renewsSubscription, entitlement) => {
  billing.switches.renewsSubscription = renewsSubscription;
  await billing.purchase('monthly');

  clock.setNow(new Date('2027-02-13T08:00:00Z'));

  expect(await billing.entitlement()).toMatchObject({ entitlement });
});
