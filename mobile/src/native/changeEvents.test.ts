import { openChangeEvents } from './changeEvents';

const handlers = { onOpen: jest.fn(), onChange: jest.fn(), onClose: jest.fn() };
const createSocket = jest.fn(() => socket);
let socket: { close: jest.Mock; onopen?(): void; onmessage?(): void; onclose?(): void };

function connect(baseUrl = 'https://api.timepoint.test'): () => void {
  return openChangeEvents(baseUrl, 'secret', handlers);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  socket = { close: jest.fn() };
  Object.assign(globalThis, { WebSocket: createSocket });
});

afterEach(() => jest.useRealTimers());

test.each([
  ['https://api.timepoint.test/v1/', 'wss://api.timepoint.test/v1/sync/events'],
  ['http://api.timepoint.test', 'ws://api.timepoint.test/sync/events'],
])('%s connects to %s with the token in a header', (baseUrl, expectedUrl) => {
  connect(baseUrl);

  expect(createSocket).toHaveBeenCalledWith(expectedUrl, undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});

test.each([
  ['onopen', 'onOpen'],
  ['onmessage', 'onChange'],
  ['onclose', 'onClose'],
] as const)("the socket's %s calls %s", (eventName, handlerName) => {
  connect();

  socket[eventName]?.();

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test('disconnecting closes the socket without onClose', () => {
  connect()();

  socket.onclose?.();
  jest.runAllTimers();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test('a handshake times out after 15 seconds', () => {
  connect();

  jest.advanceTimersByTime(15_000);

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('an open connection does not time out', () => {
  connect();

  socket.onopen?.();
  jest.runAllTimers();

  expect(socket.close).not.toHaveBeenCalled();
});
