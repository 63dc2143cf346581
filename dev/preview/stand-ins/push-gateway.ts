import type { PushGateway } from '../../../src/platform/push-gateway';
import { getSwitch, logMessage, onDeviceEvent } from '../simulated-device';

export const pushGateway: PushGateway = {
  async register(token) {
    logMessage(`Push token registered: ${token}`);
  },

  onMessage: handler =>
    onDeviceEvent('pushMessage', message => {
      if (!getSwitch('isOffline')) {
        logMessage(`Push message delivered: ${message.type}`);
        handler(message);
      }
    }),
};
