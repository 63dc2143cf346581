import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type { EventDetails } from '../../domain/schemas/event';
import {
  startAppServices,
  type AppServices,
} from '../../src/services/app-services';
import type { AccountServices } from '../../src/services/auth/account-services';
import type { SignOutReason } from '../../src/services/auth/auth-service';
import {
  openEvent,
  type EventServices,
} from '../../src/services/check-in/open-event';
import type { Conflict } from '../../src/services/sync/conflicts';
import type { TestUser } from '../support/account-fixtures';
import { FakeClock } from '../support/fake-clock';
import {
  createFakeServiceAdapters,
  createNodeHttpAdapter,
} from '../support/fake-service-adapters';
import { MemoryStorage } from '../support/memory-storage';
import { waitUntil } from '../support/wait-until';

export const POLL_INTERVAL_MS = 500;
export const DEBOUNCE_MS = 3_000;

type Interceptor = (
  sendRequest: () => ReturnType<AxiosAdapter>,
) => ReturnType<AxiosAdapter>;

/** Ends the pause between two polls at once, so that a test need not advance the time for it. */
class FastPollingClock extends FakeClock {
  constructor(timeMs: number) {
    super(timeMs);
    const { startTimer } = this;
    this.startTimer = (callback, delayMs) =>
      startTimer(callback, delayMs === POLL_INTERVAL_MS ? 0 : delayMs);
  }
}

export interface PhoneOptions {
  serverUrl: string;
  event: EventDetails;
  timeMs: number;
  clock?: FakeClock;
  storage?: MemoryStorage;
}

/** The app's real services on fake adapters, with a log of what they send and report. */
export class TestPhone {
  readonly adapters;
  readonly notices: Conflict[] = [];
  readonly signOutReasons: SignOutReason[] = [];
  isInAirplaneMode = false;
  app!: AppServices;
  account!: AccountServices;
  services!: EventServices;
  private readonly requests: InternalAxiosRequestConfig[] = [];
  private readonly interceptorsByRoute = new Map<string, Interceptor>();

  constructor(private readonly options: PhoneOptions) {
    const {
      clock = new FastPollingClock(options.timeMs),
      storage = new MemoryStorage(),
    } = options;
    const nodeAdapter = createNodeHttpAdapter(clock);
    const httpAdapter: AxiosAdapter = request => {
      const route = request.url!.split('/').at(-1)!;
      const interceptor = this.interceptorsByRoute.get(route);
      this.interceptorsByRoute.delete(route);
      this.requests.push(request);
      if (this.isInAirplaneMode) {
        return Promise.reject(new Error('Network Error'));
      }
      return interceptor
        ? interceptor(() => nodeAdapter(request))
        : nodeAdapter(request);
    };
    this.adapters = createFakeServiceAdapters({ clock, httpAdapter, storage });
  }

  async startApp() {
    this.app = await startAppServices(this.adapters);
    this.app.authService
      .on('signedOut', reason => this.signOutReasons.push(reason))
      .on('signedIn', account => {
        this.account = account;
        account.conflictNotifier.on('noticeCreated', conflict =>
          this.notices.push(conflict),
        );
      });
  }

  async restartApp() {
    const { serverUrl, user } = this.account;
    this.app.stopServices();
    await this.startApp();
    await this.app.authService.restoreAccount({ serverUrl, user });
  }

  /** Resolves once the event list has loaded. */
  async signIn({ email, password }: TestUser) {
    await this.app.authService.signIn(this.options.serverUrl, {
      email,
      password,
    });
    await new Promise(resolve =>
      this.account.syncEngine.once('eventListLoaded', resolve),
    );
  }

  async switchUser(user: TestUser) {
    await this.app.authService.signOut();
    this.isInAirplaneMode = false;
    await this.signIn(user);
  }

  openEvent(event = this.options.event) {
    const counts = { checkedInCount: 0, expectedCount: 0, sessions: [] };
    this.services = openEvent(this.account, { ...event, counts });
    this.services.scanner.setFocused(true);
  }

  async downloadEvent(event?: EventDetails) {
    this.openEvent(event);
    await this.waitForDownload();
  }

  /** Returns the scanner's last result. */
  scanTicket(
    { qrPayload }: { qrPayload: string },
    session = this.options.event.sessions[0],
  ) {
    this.services.scanner.handleCode(qrPayload, 'hardware', session);
    return this.getLastResult();
  }

  getLastResult() {
    return this.services.scanner.getState().lastResult!;
  }

  getTicket({ codeHash }: TicketRecord) {
    return this.services.eventView.getTicket(codeHash);
  }

  getStatus() {
    return this.account.syncEngine.getStatus();
  }

  getStoredText() {
    return JSON.stringify(this.adapters.storage.getContents());
  }

  getStoredQueue() {
    return this.adapters.storage.getContents()[`queue-${this.account.user.id}`];
  }

  /** `route` is the last segment of the URL path. */
  getRequests(route: string) {
    return this.requests.filter(({ url }) => url!.endsWith(`/${route}`));
  }

  interceptNextRequest(route: string, interceptor: Interceptor) {
    this.interceptorsByRoute.set(route, interceptor);
  }

  dropNextResponse(route: string) {
    this.interceptNextRequest(route, async sendRequest => {
      await sendRequest();
      throw new Error(`Injected loss of a ${route} response`);
    });
  }

  /** Resolves, once the server has responded, to a function that delivers the response. */
  deferNextResponse(route: string): Promise<() => void> {
    return new Promise(onDeferred =>
      this.interceptNextRequest(route, async sendRequest => {
        const response = await sendRequest();
        await new Promise<void>(deliverResponse => onDeferred(deliverResponse));
        return response;
      }),
    );
  }

  advanceTime(durationMs: number) {
    this.adapters.clock.advanceTime(durationMs);
  }

  syncNow() {
    return this.account.syncEngine.syncNow();
  }

  waitForDownload() {
    return waitUntil(() => this.services.eventView.isIndexReady());
  }

  waitForEmptyQueue() {
    return waitUntil(() => Object.keys(this.getStoredQueue()).length === 0);
  }

  waitUntilOffline() {
    return waitUntil(() => !this.getStatus().isOnline);
  }
}
