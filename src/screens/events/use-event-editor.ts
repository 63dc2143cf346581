import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetails } from '../../../domain/schemas/event';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAccountServices, useAdapters } from '../../hooks/use-services';
import { useAppStore } from '../../redux/hooks';
import { selectEventSummary } from '../../redux/slices/account-slice';
import { hasErrorCode } from '../../services/api/api-errors';
import {
  buildNewEventForm,
  convertEventToForm,
  eventFormSchema,
  type EventFormOutput,
} from '../../services/events/event-form';
import { saveEvent } from '../../services/events/save-event';

/** Holds the Event Editor's form, and saves it as a new event or over `event`. */
export function useEventEditor(orgId: string, event: EventDetails | undefined) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { deviceInfo } = useAdapters();
  const { eventApi, generateUuid, serverClock, syncEngine } =
    useAccountServices();
  const [eventId] = useState(() => event?.id ?? generateUuid());
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const decimalSeparator = t('common.decimalSeparator');
  const [defaultValues] = useState(() =>
    event
      ? convertEventToForm(event, decimalSeparator)
      : buildNewEventForm({
          nowMs: serverClock.getTimeMs(),
          timezone: deviceInfo.getTimeZone(),
          currency: deviceInfo.getCurrency(),
          ticketTypeName: t('eventEditor.defaultTicketType'),
          sessionName: t('eventEditor.defaultSession'),
          generateUuid,
        }),
  );
  const form = useSchemaForm(eventFormSchema, defaultValues);

  async function reloadForm() {
    await syncEngine.reloadEventList();
    const storedEvent = selectEventSummary(store.getState(), eventId);
    form.reset(
      storedEvent && convertEventToForm(storedEvent, decimalSeparator),
    );
    setRemovedIds([]);
  }

  async function saveForm(values: EventFormOutput) {
    try {
      if (!event) {
        await eventApi.createEvent({ ...values, id: eventId, orgId });
      }
      // A repeated create keeps the first attempt's input, so the form is always applied.
      await saveEvent(eventApi, eventId, values, removedIds);
    } catch (error) {
      if (
        hasErrorCode(error, 'has_check_ins') ||
        hasErrorCode(error, 'in_use')
      ) {
        // Only a deletion was refused, so everything else is saved.
        await reloadForm();
      }
      throw error;
    }
    await syncEngine.reloadEventList();
  }

  return {
    form,
    saveForm,
    markRemoved: (id: string) => setRemovedIds([...removedIds, id]),
  };
}
