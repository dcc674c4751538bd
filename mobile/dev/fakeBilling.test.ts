import { createFakeBilling, type FakeBilling } from '../test/fakeBilling';
import { createFakeClock } from '../test/fakes';

const clock = createFakeClock(new Date());
let billing: FakeBilling;

beforeEach(() => {
  clock.setNow(new Date('2027-01-12T08:00:00Z'));
  billing = createFakeBilling(clock);
});

test('after a reinstall the user is free', async () => {
  await billing.purchase('monthly');

  await billing.simulateReinstall();

  expect(await billing.entitlement()).toEqual({ entitlement: 'free' });
});

test('restore returns the subscription from before a reinstall', async () => {
  await billing.purchase('monthly');
  await billing.simulateReinstall();

  expect(await billing.restore()).toMatchObject({ expiry: '2027-02-12T08:00:00.000Z' });
});

describe('a pending purchase', () => {
  beforeEach(() => {
    billing.switches.purchaseOutcome = 'pending';
  });

  test('leaves the user free', async () => {
    expect(await billing.purchase('yearly')).toEqual({ outcome: 'pending', entitlement: 'free' });
  });

  test('grants premium on approval', async () => {
    await billing.purchase('yearly');

    await billing.approvePendingPurchase();

    expect(await billing.entitlement()).toMatchObject({ entitlement: 'premium' });
  });

  test('notifies subscribers on approval', async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.purchase('yearly');

    await billing.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });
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
