import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemoryServer } from '../../../dev/sync/memoryServer';
import { createFakeSyncServer } from '../../../test/fakeSyncServer';
import { pressButton, renderScreen } from '../../../test/renderApp';

async function openSignIn(respond = createMemoryServer().fetch) {
  const syncServer = createFakeSyncServer(respond);
  return { syncServer, ...(await renderScreen('SignIn', undefined, { services: { syncServer } })) };
}

async function submitEmail(email = 'rider@example.test'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

async function enterCode(text: string): Promise<void> {
  const input = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(input, text));
}

test('a malformed address gets an inline error, and no request', async () => {
  const { syncServer } = await openSignIn();

  await submitEmail('rider@example');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(syncServer.requests).toEqual([]);
});

test.each(['123456', '123 456', 'Valid for 10 minutes: 123456.'])(
  'pasting “%s” signs in',
  async text => {
    const { stores } = await openSignIn();
    await submitEmail(' Rider@Example.test ');

    await enterCode(text);

    expect(await screen.findByText('Signed in. Cloud sync is on')).toBeOnTheScreen();
    expect(stores.syncStore.getState()).toMatchObject({
      syncEnabled: true,
      account: { email: 'rider@example.test' },
    });
  },
);

test('a wrong code is cleared and explained', async () => {
  await openSignIn();
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code that is refused after 10 minutes has expired', async () => {
  const { services } = await openSignIn();
  await submitEmail();
  await screen.findByLabelText('Six-digit code');
  act(() => services.clock.setNow(new Date(2027, 0, 12, 8, 16)));

  await enterCode('000000');

  expect(await screen.findByText('That code has expired. Send a new one.')).toBeOnTheScreen();
});

test('after five wrong codes, a new code signs in', async () => {
  await openSignIn();
  await submitEmail();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterCode('000000');
    await screen.findByText(/That code isn’t right|Too many wrong tries/);
  }
  expect(screen.getByText(/^Too many wrong tries/)).toBeOnTheScreen();

  await pressButton('Send a new code');
  await screen.findByText('New code sent');
  await enterCode('123456');

  expect(await screen.findByText('Signed in. Cloud sync is on')).toBeOnTheScreen();
});

test('a screen reader announces a new code', async () => {
  await openSignIn();
  await submitEmail();

  await pressButton('Send a new code');
  await screen.findByText('New code sent');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('New code sent');
});

test.each([
  [429, 'rate_limited', 'Try again in 41 min.'],
  [503, 'mail_unavailable', 'The email couldn’t be sent'],
  [400, 'invalid_email', 'Enter an address like name@example.com.'],
])('status %i with %s says “%s”, and keeps the address', async (status, code, expectedText) => {
  const headers = { 'Retry-After': '2401' };
  await openSignIn(async () => Response.json({ code, message: '' }, { status, headers }));

  await submitEmail();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('rider@example.test');
});
