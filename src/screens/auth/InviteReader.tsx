import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseInviteLink, type InviteLink } from '../../../domain/invite-link';
import { PillButton } from '../../components/buttons/PillButton';
import { Notice } from '../../components/feedback/Notice';
import { Viewfinder } from '../../components/images/Viewfinder';
import { TextField } from '../../components/inputs/TextField';
import { Typography } from '../../components/texts/Typography';
import { KeyRoundIcon } from '../../constants/icons';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { useIsVisible } from '../../hooks/use-is-visible';
import { useAdapters } from '../../hooks/use-services';
import { FILLS, RADII, SPACING } from '../../themes/theme';
import { useServerUrlError } from './use-server-url-error';

interface InviteReaderProps {
  onInviteRead(invite: InviteLink): void;
}

export function InviteReader({ onInviteRead }: InviteReaderProps) {
  const { t } = useTranslation();
  const { CameraView } = useAdapters().camera;
  const permission = useCameraPermission();
  const isVisible = useIsVisible();
  const getUrlError = useServerUrlError();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);
  const [pastedText, setPastedText] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function readInvite(text: string) {
    const invite = parseInviteLink(text);
    const inviteError = invite
      ? getUrlError(invite.serverUrl)
      : t('join.notAnInvite');
    setErrorText(inviteError);
    if (invite && !inviteError) {
      onInviteRead(invite);
    }
  }

  return (
    <>
      {permission === 'granted' && isCameraAvailable ? (
        <>
          <Typography tone="secondaryText" isCentered>
            {t('join.scanHelp')}
          </Typography>
          <View style={styles.camera}>
            <View style={StyleSheet.absoluteFill}>
              <CameraView
                isActive={isVisible}
                isTorchOn={false}
                onCodeScanned={readInvite}
                onUnavailable={() => setIsCameraAvailable(false)}
              />
            </View>
            <Viewfinder color={FILLS.green.background} />
          </View>
        </>
      ) : (
        <Notice text={t('join.noCamera')} />
      )}
      <TextField
        Icon={KeyRoundIcon}
        label={t('join.pasteLabel')}
        autoCapitalize="none"
        enterKeyHint="go"
        value={pastedText}
        errorText={errorText}
        onChangeText={setPastedText}
        onSubmitEditing={() => readInvite(pastedText)}
      />
      <PillButton
        label={t('common.continue')}
        onPress={() => readInvite(pastedText)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    height: 260,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FILLS.black.background,
  },
});
