import type { CheckIn } from '../../domain/schemas/check-in';
import type { EventSummary } from '../../domain/schemas/event';
import type { KeyValueStore } from '../../src/platform/storage';
import { ApiError, OfflineError } from '../../src/services/api/api-errors';
import { startAppServices } from '../../src/services/app-services';
import type {
  Account,
  AccountServices,
} from '../../src/services/auth/account-services';
import type { AuthService } from '../../src/services/auth/auth-service';
import {
  openEvent,
  type EventServices,
} from '../../src/services/check-in/open-event';
import { readJson } from '../../src/services/storage/read-json';
import { createFakeServiceAdapters } from '../support/fake-service-adapters';
import { AppProcess } from './app-process';
import { NetworkLink } from './network-link';
import type { StaffMember } from './organizer';
import type { SimulationContext } from './simulation-context';

const RESTART_DELAY_MS = 2_000;

/** A check-in or check-out that the phone showed as successful. */
interface ConfirmedRecord extends Pick<
  CheckIn,
  'id' | 'ticketId' | 'sessionId' | 'action' | 'source'
> {
  staffUserId: string;
  /** The true time of the action, or null if the phone could not know it. */
  timeMs: number | null;
}

/** Runs the app's real services, and does what the screens and the Redux store do with them. */
export class SimulatedPhone {
  readonly link: NetworkLink;
  readonly adapters;
  readonly generatedIds: string[] = [];
  readonly bulkItemIds: string[] = [];
  readonly confirmedRecords: ConfirmedRecord[] = [];
  readonly reportedConflictIds: string[] = [];
  readonly unexpectedErrors: unknown[] = [];
  process!: AppProcess;
  /** Null while the app is not running. */
  authService: AuthService | null = null;
  eventServices: EventServices | null = null;
  listedEvents: EventSummary[] = [];
  clockErrorMs = 0;
  hasClockChanged = false;

  /** `members` are the users who share this phone. */
  constructor(
    private readonly context: SimulationContext,
    readonly members: StaffMember[],
  ) {
    const { random, scheduler } = context;
    this.link = new NetworkLink(
      context,
      () => this.getAccount()?.user.id ?? '',
    );
    this.adapters = createFakeServiceAdapters({
      clock: {
        getTimeMs: () => scheduler.getTimeMs() + this.clockErrorMs,
        startTimer: (callback, delayMs) =>
          scheduler.startTimer(callback, delayMs),
      },
      generateUuid: () => {
        const id = random.generateUuid();
        this.generatedIds.push(id);
        return id;
      },
      httpAdapter: this.link.sendRequest,
    });
    // A killed process cannot remove a sent report, and would send it endlessly.
    this.adapters.diagnostics.isFailing = true;
  }

  getAccount(): AccountServices | null {
    return this.authService?.getAccountServices() ?? null;
  }

  getSignedInMember(): StaffMember | undefined {
    const userId = this.getAccount()?.user.id;
    return this.members.find(({ login }) => login.user.id === userId);
  }

  isWaitingForServer(): boolean {
    const status = this.getAccount()?.syncEngine.getStatus();
    return (
      status !== undefined && (!status.isOnline || status.pendingCount > 0)
    );
  }

  async startApp(): Promise<void> {
    this.process = new AppProcess(() => this.handleKill());
    const adapters = this.process.guardAdapters(this.adapters);
    const { authService } = await startAppServices(adapters);
    const stateStore = adapters.storage.openEncryptedStore('state');
    authService.on(
      'signedIn',
      this.process.guardCallback(account =>
        this.handleSignIn(account, stateStore),
      ),
    );
    authService.on(
      'signedOut',
      this.process.guardCallback(() => {
        this.setListedEvents([]);
        stateStore.removeKey('account');
      }),
    );
    this.authService = authService;
    await authService.restoreAccount(
      readJson<Account>(stateStore, 'account') ?? null,
    );
  }

  signIn({ login: { email, password } }: StaffMember): void {
    this.authService
      ?.signIn(this.context.server.url, { email, password })
      .catch(error => this.handleRequestError(error));
  }

  openEvent(summary: EventSummary): void {
    this.closeEvent();
    this.eventServices = openEvent(this.getAccount()!, summary);
  }

  closeEvent(): void {
    this.eventServices?.closeEvent();
    this.eventServices = null;
  }

  handleRequestError(error: unknown): void {
    if (!(error instanceof OfflineError || error instanceof ApiError)) {
      this.unexpectedErrors.push(error);
    }
  }

  private handleSignIn(account: AccountServices, stateStore: KeyValueStore) {
    const { conflictNotifier, serverUrl, syncEngine, user } = account;
    const { process } = this;
    syncEngine.on(
      'eventListLoaded',
      process.guardCallback(({ events }) => this.setListedEvents(events)),
    );
    syncEngine.on(
      'accessRevoked',
      process.guardCallback(eventId =>
        this.setListedEvents(
          this.listedEvents.filter(({ id }) => id !== eventId),
        ),
      ),
    );
    syncEngine.on(
      'unexpectedError',
      process.guardCallback(error => this.unexpectedErrors.push(error)),
    );
    conflictNotifier.on(
      'noticeCreated',
      process.guardCallback(({ checkInId }) =>
        this.reportedConflictIds.push(checkInId),
      ),
    );
    stateStore.setString('account', JSON.stringify({ serverUrl, user }));
  }

  private setListedEvents(events: EventSummary[]): void {
    const openEventId = this.eventServices?.eventView.getEvent().id;
    this.listedEvents = events;
    if (!events.some(({ id }) => id === openEventId)) {
      this.closeEvent();
    }
  }

  private handleKill(): void {
    this.context.totals.addCount('kills');
    this.authService = null;
    this.eventServices = null;
    this.context.scheduler.startTimer(() => this.startApp(), RESTART_DELAY_MS);
  }
}
