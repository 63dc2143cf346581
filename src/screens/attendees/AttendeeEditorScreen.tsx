import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  attendeeFieldsSchema,
  type CreateAttendeeRequest,
} from '../../../domain/schemas/attendee';
import type { Session } from '../../../domain/schemas/event';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { EventScreen } from '../../components/layout/EventScreen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { DiscardGuard } from '../../components/modals/DiscardGuard';
import { useActiveSession } from '../../hooks/use-active-session';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEvent } from '../../hooks/use-event-view';
import { useFormExit } from '../../hooks/use-form-exit';
import { useManualAction } from '../../hooks/use-manual-action';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAccountServices } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';
import { AttendeeForm } from './AttendeeForm';
import { TicketStatusActions } from './TicketStatusActions';

export function AttendeeEditorScreen({
  navigation,
  route,
}: ScreenProps<'AttendeeEditor'>) {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const event = useEvent();
  const activeSession = useActiveSession();
  const { attendeeApi, generateUuid } = useAccountServices();
  const runManualAction = useManualAction();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const [attendeeId] = useState(() => ticket?.attendee.id ?? generateUuid());
  const { exitForm, isSavedRef } = useFormExit();
  const form = useSchemaForm(attendeeFieldsSchema, {
    name: ticket?.attendee.name ?? '',
    email: ticket?.attendee.email ?? '',
    phone: ticket?.attendee.phone ?? '',
    orderRef: ticket?.attendee.orderRef ?? '',
    ticketTypeId: ticket?.ticketTypeId ?? event.ticketTypes[0]?.id ?? '',
  });

  async function saveAttendee(fields: Omit<CreateAttendeeRequest, 'id'>) {
    if (!ticket) {
      const createdTicket = await attendeeApi.createAttendee(event.id, {
        ...fields,
        id: attendeeId,
      });
      // A failed attempt may have stored earlier input, which a repeated create keeps.
      if (!failureCode) {
        return createdTicket;
      }
    }
    return attendeeApi.updateAttendee(event.id, attendeeId, fields);
  }

  function createSubmitHandler(checkInSession?: Session) {
    return form.handleSubmit(fields =>
      runAction(async () => {
        const savedTicket = await saveAttendee(fields);
        if (checkInSession) {
          runManualAction({
            ticket: savedTicket,
            session: checkInSession,
            action: 'in',
          });
        }
        exitForm(() =>
          savedTicket.status === 'active'
            ? navigation.replace('Ticket', { ticket: savedTicket })
            : navigation.goBack(),
        );
      }),
    );
  }

  function closeDeletedAttendee() {
    // Also closes Attendee Detail, which opened this editor.
    exitForm(() => navigation.pop(2));
  }

  return (
    <EventScreen
      title={t(ticket ? 'attendeeEditor.editTitle' : 'attendeeEditor.addTitle')}
    >
      <ScrollView {...SCROLL_PROPS}>
        <AttendeeForm form={form} />
        {ticket && (
          <TicketStatusActions
            ticket={ticket}
            onDeleted={closeDeletedAttendee}
          />
        )}
      </ScrollView>
      <ScreenFooter>
        <FailureNotice failureCode={failureCode} />
        <ButtonRow>
          {!ticket && activeSession && (
            <PillButton
              variant="secondary"
              label={t('attendeeEditor.saveAndCheckIn')}
              disabled={isRunning}
              onPress={createSubmitHandler(activeSession)}
            />
          )}
          <PillButton
            label={t('common.save')}
            isLoading={isRunning}
            onPress={createSubmitHandler()}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSavedRef={isSavedRef}
      />
    </EventScreen>
  );
}
