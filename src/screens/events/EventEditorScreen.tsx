import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { DiscardGuard } from '../../components/modals/DiscardGuard';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useFormExit } from '../../hooks/use-form-exit';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectEventSummary } from '../../redux/slices/account-slice';
import { DeleteEventButton } from './DeleteEventButton';
import { EventFields } from './EventFields';
import { SessionsEditor } from './SessionsEditor';
import { TicketTypesEditor } from './TicketTypesEditor';
import { useEventEditor } from './use-event-editor';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const { orgId, eventId } = route.params;
  const event = useStoreSelector(state => selectEventSummary(state, eventId));
  const { form, saveForm, markRemoved } = useEventEditor(orgId, event);
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const { exitForm, isSavedRef } = useFormExit();
  const { errors, isDirty } = form.formState;
  const isDeleted = eventId !== undefined && !event;

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await saveForm(values);
      exitForm();
    }),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(eventId ? 'eventEditor.editTitle' : 'eventEditor.newTitle')}
      />
      <ScrollView {...SCROLL_PROPS}>
        <FormProvider {...form}>
          <EventFields />
          <TicketTypesEditor onRemoved={markRemoved} />
          <SessionsEditor onRemoved={markRemoved} />
        </FormProvider>
        {event && <DeleteEventButton event={event} />}
      </ScrollView>
      <ScreenFooter>
        {Object.keys(errors).length > 0 && (
          <Notice isError text={t('validation.summary')} />
        )}
        <FailureNotice
          failureCode={failureCode}
          texts={{ has_check_ins: t('eventEditor.sessionHasCheckIns') }}
        />
        <PillButton
          label={t('common.save')}
          isLoading={isRunning}
          onPress={submitForm}
        />
      </ScreenFooter>
      {!isDeleted && (
        <DiscardGuard hasChanges={isDirty} isSavedRef={isSavedRef} />
      )}
    </Screen>
  );
}
