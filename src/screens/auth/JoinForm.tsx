import { useTranslation } from 'react-i18next';
import type { InviteLink } from '../../../domain/invite-link';
import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';
import { acceptInviteSchema } from '../../../domain/schemas/account';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { FormPasswordField } from '../../components/inputs/FormPasswordField';
import { FormTextField } from '../../components/inputs/FormTextField';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { ServerIcon, UserIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAuthService } from '../../hooks/use-services';
import { useStoreDispatch } from '../../redux/hooks';
import { settingsChanged } from '../../redux/slices/settings-slice';

interface JoinFormProps {
  invite: InviteLink;
  onChangeInvite(): void;
}

export function JoinForm({ invite, onChangeInvite }: JoinFormProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const authService = useAuthService();
  const { serverUrl, inviteCode } = invite;
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const { control, handleSubmit, setFocus } = useSchemaForm(
    acceptInviteSchema,
    {
      inviteCode,
      displayName: '',
      password: '',
    },
  );

  const submitForm = handleSubmit(request => {
    // If the response is lost, the invite is used up and the user must sign in to this server.
    dispatch(settingsChanged({ serverUrl }));
    return runAction(() => authService.acceptInvite(serverUrl, request));
  });

  return (
    <>
      <RowGroup>
        <RowContent
          Icon={ServerIcon}
          title={serverUrl}
          subtitle={t('join.serverHelp')}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="displayName"
        Icon={UserIcon}
        label={t('join.name')}
        helpText={t('join.nameHelp')}
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('common.password')}
        helpText={t('join.passwordHelp', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FailureNotice
        failureCode={failureCode}
        texts={{ invalid_credentials: t('join.existingAccount') }}
      />
      <PillButton
        label={t('join.submit')}
        isLoading={isRunning}
        onPress={submitForm}
      />
      <PillButton
        variant="text"
        label={t('join.changeInvite')}
        onPress={onChangeInvite}
      />
    </>
  );
}
