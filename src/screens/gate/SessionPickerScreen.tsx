import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { DownloadStatus } from '../../components/feedback/DownloadStatus';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { EventScreen } from '../../components/layout/EventScreen';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { Typography } from '../../components/texts/Typography';
import { LayersIcon, SlidersHorizontalIcon } from '../../constants/icons';
import { useEvent, usePermission } from '../../hooks/use-event-view';
import { useAccountServices } from '../../hooks/use-services';
import { SessionCard } from './SessionCard';

export function SessionPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAccountServices();
  const { name, sessions } = useEvent();
  const canManage = usePermission('manageEvents');

  return (
    <EventScreen title={t('tabs.Sessions')}>
      <ScrollView
        {...SCROLL_PROPS}
        refreshControl={
          <PullToRefresh onRefresh={() => syncEngine.syncNow()} />
        }
      >
        <Card>
          <Typography variant="heading" role="heading">
            {name}
          </Typography>
          <DownloadStatus />
          {canManage && (
            <PillButton
              variant="secondary"
              Icon={SlidersHorizontalIcon}
              label={t('manage.title')}
              onPress={() => navigation.navigate('ManageEvent')}
            />
          )}
        </Card>
        {sessions.length > 0 ? (
          <Typography variant="caption">{t('sessions.help')}</Typography>
        ) : (
          <EmptyState
            Icon={LayersIcon}
            title={t('sessions.emptyTitle')}
            message={t(
              canManage ? 'sessions.emptyOwner' : 'sessions.emptyStaff',
            )}
          />
        )}
        {sessions.map(session => (
          <SessionCard key={session.id} session={session} />
        ))}
      </ScrollView>
    </EventScreen>
  );
}
