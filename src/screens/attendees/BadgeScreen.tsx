import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { QrCard } from '../../components/images/QrCard';
import { EventScreen } from '../../components/layout/EventScreen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { PrinterIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePermission } from '../../hooks/use-event-view';
import { usePrinter } from '../../hooks/use-printer';
import type { ScreenProps } from '../../navigation/routes';

export function BadgeScreen({ navigation, route }: ScreenProps<'Badge'>) {
  const { t } = useTranslation();
  const { badge } = route.params;
  const { printBadge } = usePrinter(usePermission('printBadge'));
  const { runAction, isRunning } = useAsyncAction();
  return (
    <EventScreen title={t('printer.badge')}>
      <ScrollView {...SCROLL_PROPS}>
        <QrCard
          payload={badge.qrPayload}
          title={badge.attendeeName}
          subtitle={badge.ticketTypeName}
          caption={badge.eventName}
        />
        <PillButton
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
        <PillButton
          variant="secondary"
          Icon={PrinterIcon}
          label={t('printer.printAgain')}
          isLoading={isRunning}
          onPress={() => runAction(() => printBadge(badge))}
        />
      </ScrollView>
    </EventScreen>
  );
}
