import type { BadgePrinter } from '../../../src/platform/badge-printer';
import { emitDeviceEvent, getSwitch } from '../simulated-device';

export const badgePrinter: BadgePrinter = {
  isSupported: async () => getSwitch('hasPrinter'),

  async printBadge(badge) {
    if (!getSwitch('hasPrinter')) {
      return 'unavailable';
    }
    if (getSwitch('isCoverOpen')) {
      return 'cover_open';
    }
    if (getSwitch('isOutOfPaper')) {
      return 'out_of_paper';
    }
    emitDeviceEvent('output', { type: 'badge', badge });
    return 'printed';
  },
};
