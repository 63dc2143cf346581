import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { Typography } from '../../components/texts/Typography';
import { useAccountServices, useAdapters } from '../../hooks/use-services';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { PrinterSection } from './PrinterSection';
import { SignOutButton } from './SignOutButton';
import { SyncSection } from './SyncSection';

interface SettingsContentProps {
  canPrint: boolean;
  /** The open event's zone, if there is one. */
  timeZone?: string;
}

export function SettingsContent({ canPrint, timeZone }: SettingsContentProps) {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().deviceInfo;
  const { serverUrl } = useAccountServices();
  return (
    <ScrollView {...SCROLL_PROPS}>
      <AccountSection />
      <SyncSection timeZone={timeZone} />
      <PreferencesSection />
      <PrinterSection canPrint={canPrint} />
      <SignOutButton />
      <Typography variant="caption" isCentered>
        {t('settings.about', { appVersion, serverUrl })}
      </Typography>
    </ScrollView>
  );
}
