import { focusManager, onlineManager } from '@tanstack/react-query';

import { createTestServices } from '../../../test/support/testServices';
import { openSocket, type Socket } from './openSocket';

const mockTransport = {
  connect: jest.fn(),
  disconnect: jest.fn(),
  isOpen: jest.fn(),
  ping: jest.fn(),
};
jest.mock('./socketTransport', () => ({ createSocketTransport: () => mockTransport }));

let socket: Socket<never>;

beforeEach(async () => {
  const { services } = await createTestServices();
  socket = openSocket(services, '/push', { onOpen: jest.fn(), onFrame: jest.fn() });
  mockTransport.connect.mockClear();
});

afterEach(() => socket.close());

test('disconnects when the app goes offline', () => {
  onlineManager.setOnline(false);

  expect(mockTransport.disconnect).toHaveBeenCalledTimes(1);
});

test('connects when the app returns online', () => {
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(mockTransport.connect).toHaveBeenCalledTimes(1);
});

test.each([
  ['ping', true],
  ['connect', false],
] as const)('calls %s on return to the foreground when isOpen is %s', (method, isOpen) => {
  mockTransport.isOpen.mockReturnValue(isOpen);
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(mockTransport[method]).toHaveBeenCalledTimes(1);
});

test('ignores connectivity changes after close', () => {
  socket.close();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(mockTransport.connect).not.toHaveBeenCalled();
});
