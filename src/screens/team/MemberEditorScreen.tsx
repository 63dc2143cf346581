import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Membership } from '../../../domain/schemas/team';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { FormEmailField } from '../../components/inputs/FormEmailField';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { DiscardGuard } from '../../components/modals/DiscardGuard';
import { IconText } from '../../components/texts/IconText';
import { MailIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useFormExit } from '../../hooks/use-form-exit';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAccountServices } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectEventList } from '../../redux/slices/account-slice';
import {
  buildMemberForm,
  convertFormToAssignment,
  memberFormSchema,
} from '../../services/team/member-form';
import { AssignmentFields } from './AssignmentFields';
import { RevokeMemberButton } from './RevokeMemberButton';

export function MemberEditorScreen({
  navigation,
  route,
}: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation();
  const { orgId, member } = route.params;
  const { teamApi, generateUuid } = useAccountServices();
  const events =
    useStoreSelector(selectEventList)?.events.filter(
      event => event.orgId === orgId,
    ) ?? [];
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const { exitForm, isSavedRef } = useFormExit();
  const { control, handleSubmit, formState } = useSchemaForm(
    memberFormSchema,
    buildMemberForm(member, events),
  );

  const issueInvite = handleSubmit(values =>
    runAction(async () => {
      const invite = await teamApi.inviteMember(orgId, {
        ...convertFormToAssignment(values, events),
        // A new id replaces the address's pending invite. A repeated id would keep its assignment.
        id: generateUuid(),
        inviteEmail: values.inviteEmail,
      });
      exitForm(() => navigation.replace('Invite', invite));
    }),
  );

  function createSaveHandler(editedMember: Membership) {
    return handleSubmit(values =>
      runAction(async () => {
        await teamApi.updateAssignment(
          editedMember,
          convertFormToAssignment(values, events),
        );
        exitForm();
      }),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          member
            ? (member.displayName ?? t('team.pendingInvite'))
            : t('team.invite')
        }
      />
      <ScrollView {...SCROLL_PROPS}>
        {member ? (
          <IconText Icon={MailIcon} text={member.inviteEmail} />
        ) : (
          <FormEmailField
            control={control}
            name="inviteEmail"
            helpText={t('team.emailHelp')}
          />
        )}
        <AssignmentFields control={control} events={events} />
        {member && <RevokeMemberButton member={member} onRevoked={exitForm} />}
      </ScrollView>
      <ScreenFooter>
        <FailureNotice failureCode={failureCode} />
        <ButtonRow>
          {member?.status === 'invited' && (
            <PillButton
              variant="secondary"
              label={t('team.renewInvite')}
              disabled={isRunning}
              onPress={issueInvite}
            />
          )}
          <PillButton
            label={t(member ? 'common.save' : 'team.createInvite')}
            isLoading={isRunning}
            onPress={member ? createSaveHandler(member) : issueInvite}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
