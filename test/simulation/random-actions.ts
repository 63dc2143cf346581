import { DAY_MS } from '../../domain/durations';
import { expireAccessTokens } from '../support/server-faults';
import { GateOperator } from './gate-operator';
import type { Organizer } from './organizer';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulationContext } from './simulation-context';

export const CLOCK_ERRORS_MS = [0, DAY_MS, -DAY_MS];

const MAX_OFFLINE_DURATION_MS = 45_000;
/** Kills inside one sync step, inside clearing a cache, and inside a large snapshot. */
const MAX_WRITE_COUNTS_BEFORE_KILL = [3, 10, 100, 1_200];

/** Runs one action of a gate operator, the organizer or the environment. */
export async function runRandomAction(
  context: SimulationContext,
  organizer: Organizer,
  phone: SimulatedPhone,
): Promise<void> {
  const { random, scheduler, server, totals } = context;
  const member = phone.getSignedInMember() ?? random.selectItem(phone.members);
  const operator = new GateOperator(context, organizer, phone);

  function startOfflinePeriod() {
    phone.link.isOffline = true;
    scheduler.startTimer(
      () => {
        phone.link.isOffline = false;
        if (random.generateBoolean(0.5)) {
          phone.adapters.networkMonitor.emitChange();
        }
      },
      random.generateInteger(1, MAX_OFFLINE_DURATION_MS),
    );
  }

  function scheduleKill() {
    const maxWriteCount = random.selectItem(MAX_WRITE_COUNTS_BEFORE_KILL);
    phone.process.killAfterWrites(random.generateInteger(0, maxWriteCount));
  }

  function startManualSync() {
    phone.getAccount()?.syncEngine.retryAllRecords();
  }

  function changeClock() {
    phone.clockErrorMs = random.selectItem(CLOCK_ERRORS_MS);
    phone.hasClockChanged = true;
  }

  const actions: Record<string, [weight: number, run: () => unknown]> = {
    operatorSteps: [220, () => operator.runNextStep()],
    eventCloses: [3, () => phone.closeEvent()],
    manualSyncs: [3, startManualSync],
    signOuts: [2, () => phone.authService?.signOut()],
    offlinePeriods: [5, startOfflinePeriod],
    scheduledKills: [16, scheduleKill],
    clockChanges: [1, changeClock],
    tokenExpiries: [4, () => expireAccessTokens(server, member.login)],
    ticketAdditions: [4, () => organizer.addTicket()],
    ticketCancellations: [3, () => organizer.setTicketStatus('cancelled')],
    ticketReactivations: [2, () => organizer.setTicketStatus('active')],
    ticketDeletions: [4, () => organizer.deleteTicket()],
    reassignments: [4, () => organizer.reassignMember(member)],
    revocations: [1, () => organizer.revokeMember(member)],
  };
  const actionName = random.selectWeightedItem(
    Object.entries(actions).map(([name, [weight]]) => [weight, name]),
  );
  const [, runAction] = actions[actionName];
  totals.addCount(actionName);
  await runAction();
}
