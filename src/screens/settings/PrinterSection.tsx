import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Section } from '../../components/layout/Section';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { SwitchRow } from '../../components/list-rows/SwitchRow';
import { LogInIcon, PrinterIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePrinter } from '../../hooks/use-printer';
import { useAccountServices } from '../../hooks/use-services';
import { useSettings } from './use-settings';

interface PrinterSectionProps {
  canPrint: boolean;
}

export function PrinterSection({ canPrint }: PrinterSectionProps) {
  const { t } = useTranslation();
  const { user } = useAccountServices();
  const { settings, changeSettings } = useSettings();
  const { hasPrinter, printBadge } = usePrinter(canPrint);
  const { runAction, isRunning } = useAsyncAction();
  const testBadge = {
    attendeeName: user.displayName,
    ticketTypeName: t('printer.testPrint'),
    eventName: 'Gatelight',
    qrPayload: 'Gatelight',
  };

  if (!hasPrinter) {
    return null;
  }
  return (
    <Section title={t('printer.title')}>
      <RowGroup>
        <SwitchRow
          Icon={PrinterIcon}
          title={t('printer.enable')}
          isOn={settings.isPrinterEnabled}
          onChange={isPrinterEnabled => changeSettings({ isPrinterEnabled })}
        />
        {settings.isPrinterEnabled && (
          <SwitchRow
            Icon={LogInIcon}
            title={t('printer.printOnCheckIn')}
            isOn={settings.isPrintOnCheckInEnabled}
            onChange={isPrintOnCheckInEnabled =>
              changeSettings({ isPrintOnCheckInEnabled })
            }
          />
        )}
      </RowGroup>
      {settings.isPrinterEnabled && (
        <PillButton
          variant="secondary"
          label={t('printer.testPrint')}
          isLoading={isRunning}
          onPress={() => runAction(() => printBadge(testBadge))}
        />
      )}
    </Section>
  );
}
