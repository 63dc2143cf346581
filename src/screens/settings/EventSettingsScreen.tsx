import { useTranslation } from 'react-i18next';
import { EventScreen } from '../../components/layout/EventScreen';
import { useEvent, usePermission } from '../../hooks/use-event-view';
import { SettingsContent } from './SettingsContent';

/** Settings as a tab inside an event. */
export function EventSettingsScreen() {
  const { t } = useTranslation();
  const { timezone } = useEvent();
  const canPrint = usePermission('printBadge');
  return (
    <EventScreen title={t('settings.title')}>
      <SettingsContent canPrint={canPrint} timeZone={timezone} />
    </EventScreen>
  );
}
