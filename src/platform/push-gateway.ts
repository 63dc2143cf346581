import type { Unsubscribe } from './system';

export interface PushMessage {
  type: 'sync';
}

export interface PushGateway {
  /** Subscribes the device that `token` identifies. */
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
