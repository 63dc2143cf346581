import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { loginSchema } from '../../../domain/schemas/account';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Notice } from '../../components/feedback/Notice';
import { Logo } from '../../components/images/Logo';
import { FormEmailField } from '../../components/inputs/FormEmailField';
import { FormPasswordField } from '../../components/inputs/FormPasswordField';
import { Screen } from '../../components/layout/Screen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { Dialog } from '../../components/modals/Dialog';
import { Typography } from '../../components/texts/Typography';
import { QrCodeIcon, ServerIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useAdapters, useAuthService } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { ServerUrlDialog } from './ServerUrlDialog';
import { useServerUrlError } from './use-server-url-error';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const authService = useAuthService();
  const { buildConfig } = useAdapters();
  const getUrlError = useServerUrlError();
  const serverUrl = useStoreSelector(
    state => state.settings.serverUrl ?? buildConfig.defaultServerUrl,
  );
  const hasLoginExpired = useStoreSelector(
    state => state.account.hasLoginExpired,
  );
  const [dialog, setDialog] = useState<'server' | 'forgotPassword' | null>(
    null,
  );
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const { control, handleSubmit, setFocus } = useSchemaForm(loginSchema, {
    email: '',
    password: '',
  });

  const submitForm = handleSubmit(request =>
    serverUrl && !getUrlError(serverUrl)
      ? runAction(() => authService.signIn(serverUrl, request))
      : setDialog('server'),
  );

  return (
    <Screen>
      <ScrollView {...SCROLL_PROPS}>
        <View style={styles.brand}>
          <Logo size={64} />
          <Typography variant="title" role="heading">
            Gatelight
          </Typography>
          <Typography variant="caption" isCentered>
            {t('signIn.tagline')}
          </Typography>
        </View>
        {hasLoginExpired && <Notice text={t('signIn.expired')} />}
        <FormEmailField
          control={control}
          name="email"
          autoComplete="username"
          onNext={() => setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label={t('common.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <FailureNotice failureCode={failureCode} />
        <PillButton
          label={t('signIn.submit')}
          isLoading={isRunning}
          onPress={submitForm}
        />
        <PillButton
          variant="secondary"
          Icon={QrCodeIcon}
          label={t('join.title')}
          onPress={() => navigation.navigate('Join')}
        />
        <View>
          <PillButton
            variant="text"
            isCompact
            label={t('signIn.forgotPassword')}
            onPress={() => setDialog('forgotPassword')}
          />
          <PillButton
            variant="text"
            isCompact
            Icon={ServerIcon}
            label={
              serverUrl
                ? t('signIn.currentServer', { serverUrl })
                : t('signIn.chooseServer')
            }
            onPress={() => setDialog('server')}
          />
        </View>
      </ScrollView>
      {dialog === 'server' && (
        <ServerUrlDialog
          initialUrl={serverUrl}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'forgotPassword' && (
        <Dialog
          title={t('signIn.forgotPassword')}
          message={t('signIn.forgotPasswordHelp')}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
