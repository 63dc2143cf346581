import { EventEmitter } from 'node:events';

const CLOSE_TOPIC = 'close';

/**
 * Resumes long polls. A notification inside a transaction is safe: transactions
 * are synchronous, so a waiting request resumes after the commit or rollback.
 */
export class ChangeNotifier {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  isClosed = false;

  notifyEventChange(eventId: string): void {
    this.emitter.emit(`event:${eventId}`);
  }

  notifyAccessChange(userId: string): void {
    this.emitter.emit(`user:${userId}`);
  }

  /** Ends every long poll, for shutdown. */
  close(): void {
    this.isClosed = true;
    this.emitter.emit(CLOSE_TOPIC);
  }

  /** Resolves on a change to the event or the user's access, on close, or when `signal` aborts. */
  waitForChange(
    eventId: string,
    userId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const topics = [`event:${eventId}`, `user:${userId}`, CLOSE_TOPIC];
    return new Promise(resolve => {
      const stopWaiting = () => {
        topics.forEach(topic => this.emitter.off(topic, stopWaiting));
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      };
      topics.forEach(topic => this.emitter.on(topic, stopWaiting));
      signal.addEventListener('abort', stopWaiting);
    });
  }

  getWaiterCount(): number {
    return this.emitter.listenerCount(CLOSE_TOPIC);
  }
}
