import type { Schemas } from '../../types/api';
import { registerDevice, unregisterDevice } from '../api/notifications';
import type { CoreServices } from '../services';
import { openSocket } from '../socket/openSocket';
import type { PushGateway } from './pushGateway';

export function createSocketPushGateway(services: CoreServices): PushGateway {
  return {
    register: (pushToken) => registerDevice(services.api, pushToken),
    unregister: (pushToken) => unregisterDevice(services.api, pushToken),
    onMessage(handler) {
      const socket = openSocket<Schemas['PushFrame']>(services, '/push', {
        onOpen: () => handler({ type: 'connected' }),
        onFrame: handler,
      });
      return socket.close;
    },
  };
}
