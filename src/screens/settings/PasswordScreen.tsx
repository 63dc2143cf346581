import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';
import { changePasswordSchema } from '../../../domain/schemas/account';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { FormPasswordField } from '../../components/inputs/FormPasswordField';
import { Screen } from '../../components/layout/Screen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useFormExit } from '../../hooks/use-form-exit';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAccountServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';

export function PasswordScreen() {
  const { t } = useTranslation();
  const { accountApi } = useAccountServices();
  const showToast = useToast();
  const { exitForm } = useFormExit();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const { control, handleSubmit, setFocus } = useSchemaForm(
    changePasswordSchema,
    { currentPassword: '', newPassword: '' },
  );

  const submitForm = handleSubmit(request =>
    runAction(async () => {
      await accountApi.changePassword(request);
      showToast(t('password.changed'));
      exitForm();
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t('password.title')} />
      <ScrollView {...SCROLL_PROPS}>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
          onNext={() => setFocus('newPassword')}
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t('password.new')}
          helpText={t('password.help', { length: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <FailureNotice
          failureCode={failureCode}
          texts={{ invalid_credentials: t('password.incorrect') }}
        />
        <PillButton
          label={t('common.save')}
          isLoading={isRunning}
          onPress={submitForm}
        />
      </ScrollView>
    </Screen>
  );
}
