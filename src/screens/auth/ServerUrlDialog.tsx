import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseServerUrl } from '../../../domain/server-url';
import { TextField } from '../../components/inputs/TextField';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { ServerIcon } from '../../constants/icons';
import { useStoreDispatch } from '../../redux/hooks';
import { settingsChanged } from '../../redux/slices/settings-slice';
import { useServerUrlError } from './use-server-url-error';

interface ServerUrlDialogProps {
  initialUrl: string;
  onClose(): void;
}

export function ServerUrlDialog({ initialUrl, onClose }: ServerUrlDialogProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const getUrlError = useServerUrlError();
  const [text, setText] = useState(initialUrl);
  const [errorText, setErrorText] = useState(
    initialUrl && getUrlError(initialUrl),
  );

  function saveServerUrl() {
    const serverUrl = parseServerUrl(text);
    const urlError = serverUrl
      ? getUrlError(serverUrl)
      : t('signIn.invalidServerUrl');
    setErrorText(urlError);
    if (!urlError) {
      dispatch(settingsChanged({ serverUrl }));
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={t('signIn.server')}
      message={t('signIn.serverHelp')}
      confirmLabel={t('common.save')}
      onConfirm={saveServerUrl}
      onClose={onClose}
    >
      <TextField
        Icon={ServerIcon}
        label={t('signIn.serverUrl')}
        placeholder="https://gate.example.com"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="done"
        value={text}
        errorText={errorText}
        onChangeText={setText}
        onSubmitEditing={saveServerUrl}
      />
    </ConfirmDialog>
  );
}
