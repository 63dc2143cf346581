import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Typography } from '../../components/texts/Typography';
import type { AttendeeImport } from './use-attendee-import';

interface ImportFooterProps {
  attendeeImport: AttendeeImport;
}

export function ImportFooter({ attendeeImport }: ImportFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    result,
    isImported,
    isRunning,
    uploadedFraction,
    failureCode,
    pickFile,
    confirmImport,
  } = attendeeImport;

  if (isRunning) {
    return (
      <ScreenFooter>
        <Typography variant="label">
          {t(uploadedFraction < 1 ? 'import.uploading' : 'import.processing')}
        </Typography>
        <ProgressBar count={uploadedFraction} totalCount={1} />
      </ScreenFooter>
    );
  }
  if (isImported) {
    return (
      <ScreenFooter>
        <Typography variant="caption">{t('import.nextStep')}</Typography>
        <PillButton
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <FailureNotice failureCode={failureCode} />
      {result ? (
        <ButtonRow>
          <PillButton
            variant="secondary"
            label={t('import.changeFile')}
            onPress={pickFile}
          />
          <PillButton
            label={t('import.confirm')}
            disabled={result.importedCount + result.cancelledCount === 0}
            onPress={confirmImport}
          />
        </ButtonRow>
      ) : (
        <PillButton label={t('import.chooseFile')} onPress={pickFile} />
      )}
    </ScreenFooter>
  );
}
