import type { Badge } from '../../src/platform/badge-printer';

export function buildBadge(overrides: Partial<Badge> = {}): Badge {
  return {
    attendeeName: 'Amara Okafor',
    ticketTypeName: 'VIP',
    eventName: 'Harbour Design Week',
    qrPayload:
      'EVT1:0b9f6c1e-52d7-4a38-9c41-7e2f8a6d3b50:h4Kq9ZxT2mWb7RcV1nYp6d',
    ...overrides,
  };
}
