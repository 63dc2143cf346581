import { hasPermission } from '../../domain/permissions';
import type {
  CheckInAction,
  CheckInSource,
} from '../../domain/schemas/check-in';
import type { Session } from '../../domain/schemas/event';
import {
  runBulkAction,
  type BulkItemResult,
} from '../../src/services/check-in/bulk-action';
import { recordManualAction } from '../../src/services/check-in/check-in-service';
import type { EventServices } from '../../src/services/check-in/open-event';
import type { ScanResult } from '../../src/services/check-in/scan-ticket';
import type { Organizer } from './organizer';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulationContext } from './simulation-context';

const MAX_BULK_TICKET_COUNT = 6;

interface GateTask {
  services: EventServices;
  session: Session;
  action: CheckInAction;
}

/** The person who holds `phone`. Logs each action that the phone shows as successful. */
export class GateOperator {
  constructor(
    private readonly context: SimulationContext,
    private readonly organizer: Organizer,
    private readonly phone: SimulatedPhone,
  ) {}

  /** Signs in, opens an event, or checks attendees in or out, whichever is next. */
  runNextStep(): void {
    const { random } = this.context;
    const { eventServices, listedEvents, members } = this.phone;
    if (eventServices) {
      this.runGateTask(eventServices);
    } else if (!this.phone.getAccount()) {
      this.phone.signIn(random.selectItem(members));
    } else if (listedEvents.length > 0) {
      const [mainEvent] = this.organizer.events;
      this.phone.openEvent(
        random.selectWeightedItem(
          listedEvents.map(event => [event.id === mainEvent.id ? 5 : 1, event]),
        ),
      );
    }
  }

  private runGateTask(services: EventServices): void {
    const { random } = this.context;
    const { role, sessions } = services.eventView.getEvent();
    const isCheckOut =
      hasPermission(role, 'checkOut') && random.generateBoolean(0.45);
    const task: GateTask = {
      services,
      session: random.selectItem(sessions),
      action: isCheckOut ? 'out' : 'in',
    };
    if (hasPermission(role, 'runBulkAction') && random.generateBoolean(0.15)) {
      this.runBulkTask(task);
    } else if (random.generateBoolean(0.15)) {
      this.runManualTask(task);
    } else {
      this.runScanTask(task);
    }
  }

  private runScanTask(task: GateTask): void {
    const { services, session, action } = task;
    const { scanner } = services;
    const ticket = this.organizer.selectTicket(session.eventId);
    const onResult = this.phone.process.guardCallback((result: ScanResult) =>
      this.handleScanResult(task, result),
    );
    scanner.setFocused(true);
    scanner.setMode(action === 'in' ? 'check_in' : 'check_out');
    scanner.on('resultShown', onResult);
    scanner.handleCode(ticket.qrPayload, 'hardware', session);
    scanner.off('resultShown', onResult);
  }

  private handleScanResult(task: GateTask, result: ScanResult): void {
    const { process, reportedConflictIds } = this.phone;
    this.context.totals.addCount('scans');
    if (!('checkInId' in result)) {
      return;
    }
    this.confirmRecord(task, 'scan', result.checkInId, result.ticket.id);
    task.services.scanner.once(
      'resultShown',
      process.guardCallback(nextResult => {
        // A conflict reuses the ticket object, and another scan reads a new one.
        if (nextResult.ticket === result.ticket) {
          reportedConflictIds.push(result.checkInId);
        }
      }),
    );
  }

  private runManualTask(task: GateTask): void {
    const { services, session, action } = task;
    const { generatedIds, process } = this.phone;
    const { codeHash } = this.organizer.selectTicket(session.eventId);
    const ticket = services.eventView.getTicket(codeHash);
    const confirmAction = process.guardCallback((ticketId: string) =>
      this.confirmRecord(task, 'manual', generatedIds.at(-1)!, ticketId),
    );
    if (ticket && !recordManualAction(services, { ticket, session, action })) {
      confirmAction(ticket.id);
    }
  }

  private runBulkTask(task: GateTask): void {
    const { services, session, action } = task;
    const selectedCodeHashes = Array.from(
      { length: MAX_BULK_TICKET_COUNT },
      () => this.organizer.selectTicket(session.eventId).codeHash,
    );
    const codeHashes = [...new Set(selectedCodeHashes)];
    const { bulkItemIds, generatedIds, process } = this.phone;
    const firstIdIndex = generatedIds.length;
    const confirmResults = (results: BulkItemResult[]) =>
      results.forEach(({ ticket, skipReason }, index) => {
        if (!skipReason) {
          const id = generatedIds[firstIdIndex + index];
          this.confirmRecord(task, 'bulk', id, ticket.id);
        }
      });
    runBulkAction(services, { codeHashes, session, action }).then(
      process.guardCallback(confirmResults),
      error => this.phone.handleRequestError(error),
    );
    bulkItemIds.push(...generatedIds.slice(firstIdIndex));
  }

  private confirmRecord(
    { services, session, action }: GateTask,
    source: CheckInSource,
    id: string,
    ticketId: string,
  ): void {
    const { scheduler, totals } = this.context;
    totals.addCount(`${source}Records`);
    this.phone.confirmedRecords.push({
      id,
      ticketId,
      sessionId: session.id,
      action,
      source,
      staffUserId: services.user.id,
      timeMs: this.phone.hasClockChanged ? null : scheduler.getTimeMs(),
    });
  }
}
