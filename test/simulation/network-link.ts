import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as Request,
} from 'axios';
import type { SyncPage } from '../../domain/schemas/sync';
import { createRequestFunction } from '../support/api-client';
import type { WeightedChoices } from './seeded-random';
import type { SimulationContext } from './simulation-context';

type Response = Pick<AxiosResponse, 'status' | 'data'> & { headers: object };
type ResponseHandler = (response: Response) => void;

type Fault =
  | 'lostRequest'
  | 'lostResponse'
  | 'delayedRequest'
  | 'delayedResponse'
  | 'html200'
  | 'html403';

const FAULTS: WeightedChoices<Fault | null> = [
  [80, null],
  [1, 'lostRequest'],
  [3, 'lostResponse'],
  [3, 'delayedRequest'],
  [9, 'delayedResponse'],
  [2, 'html200'],
  [2, 'html403'],
];

const MAX_LATENCY_MS = 150;
/** Longer than the upload timeout, so a request can arrive after its retry. */
const MAX_FAULT_DELAY_MS = 18_000;

function isEmptyPage({ event, tickets, deletedTicketIds }: SyncPage): boolean {
  return !event && tickets.length === 0 && deletedTicketIds.length === 0;
}

/** One phone's connection to the real server, with latency and faults in virtual time. */
export class NetworkLink {
  isOffline = false;
  isInjectingFaults = true;

  constructor(
    private readonly context: SimulationContext,
    private readonly getUserId: () => string,
  ) {}

  sendRequest: AxiosAdapter = request =>
    new Promise((resolve, reject) => {
      const { scheduler, totals } = this.context;
      if (this.isOffline) {
        reject(new Error('Network Error'));
        return;
      }
      totals.addCount('requests');
      const cancelTimeout = scheduler.startTimer(
        () => reject(new Error(`Timeout of ${request.timeout} ms exceeded`)),
        request.timeout!,
      );
      this.transmitRequest(request, response => {
        if (!this.isOffline) {
          cancelTimeout();
          resolve({ ...response, config: request } as AxiosResponse);
        }
      });
    });

  private transmitRequest(request: Request, onResponse: ResponseHandler) {
    const fault = this.selectFault();
    const transmitResponse: ResponseHandler = response => {
      if (fault !== 'lostResponse') {
        this.runDelayed(
          () => onResponse(response),
          fault === 'delayedResponse',
        );
      }
    };
    if (fault === 'html200' || fault === 'html403') {
      transmitResponse({
        status: fault === 'html200' ? 200 : 403,
        headers: { 'content-type': 'text/html' },
        data: '<h1>Venue Wi-Fi</h1>',
      });
    } else if (fault !== 'lostRequest') {
      this.runDelayed(
        () => this.serveRequest(request, transmitResponse),
        fault === 'delayedRequest',
      );
    }
  }

  private selectFault(): Fault | null {
    const { random, totals } = this.context;
    const fault = this.isInjectingFaults
      ? random.selectWeightedItem(FAULTS)
      : null;
    if (fault) {
      totals.addCount(fault);
    }
    return fault;
  }

  private runDelayed(callback: () => unknown, isFaulty: boolean): void {
    const { random, scheduler } = this.context;
    const maxDelayMs = isFaulty ? MAX_FAULT_DELAY_MS : MAX_LATENCY_MS;
    scheduler.startTimer(callback, random.generateInteger(1, maxDelayMs));
  }

  /** The server's long-poll timer runs in real time, so the link does that waiting instead. */
  private async serveRequest(request: Request, onResponse: ResponseHandler) {
    const { timeoutSeconds, ...params } = request.params ?? {};
    const callServer = createRequestFunction(this.context.server.directUrl);
    const { status, headers, body, bytes } = await callServer(
      request.method!,
      axios.getUri({ url: request.url, params }),
      request.data ?? undefined,
      { headers: { authorization: String(request.headers.Authorization) } },
    );
    if (timeoutSeconds && status === 200 && isEmptyPage(body)) {
      this.runAfterChange(request, timeoutSeconds * 1000, () =>
        this.serveRequest({ ...request, params }, onResponse),
      );
    } else {
      onResponse({ status, headers, data: bytes.toString() });
    }
  }

  private async runAfterChange(
    request: Request,
    timeoutMs: number,
    callback: () => unknown,
  ): Promise<void> {
    const { scheduler, server } = this.context;
    const [, , eventId] = request.url!.split('/');
    const timeout = new AbortController();
    const cancelTimeout = scheduler.startTimer(
      () => timeout.abort(),
      timeoutMs,
    );
    await server.context.changeNotifier.waitForChange(
      eventId,
      this.getUserId(),
      timeout.signal,
    );
    cancelTimeout();
    scheduler.startTimer(callback, 0);
  }
}
