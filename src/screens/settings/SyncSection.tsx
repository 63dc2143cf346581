import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { Typography } from '../../components/texts/Typography';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  RefreshCwIcon,
  UploadIcon,
} from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountServices } from '../../hooks/use-services';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { useStoreSelector } from '../../redux/hooks';

interface SyncSectionProps {
  timeZone?: string;
}

export function SyncSection({ timeZone }: SyncSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAccountServices();
  const { formatTime } = useTimeFormatter(timeZone);
  const { runAction, isRunning } = useAsyncAction();
  const { isOnline, pendingCount, blockedCount, lastSyncAt } = useStoreSelector(
    state => state.sync,
  );

  return (
    <Section title={t('sync.title')}>
      <RowGroup>
        <RowContent
          Icon={pendingCount > 0 ? UploadIcon : CircleCheckIcon}
          title={
            pendingCount > 0
              ? t('sync.pending', { count: pendingCount })
              : t('sync.nothingPending')
          }
          subtitle={
            lastSyncAt
              ? t('sync.lastSync', { time: formatTime(lastSyncAt) })
              : t('sync.neverSynced')
          }
        >
          {!isOnline && (
            <Typography variant="caption" tone="errorText">
              {t('sync.unreachable')}
            </Typography>
          )}
        </RowContent>
        {blockedCount > 0 && (
          <LinkRow
            Icon={CircleAlertIcon}
            title={t('blocked.title')}
            subtitle={t('blocked.count', { count: blockedCount })}
            onPress={() => navigation.navigate('BlockedRecords')}
          />
        )}
      </RowGroup>
      <PillButton
        variant="secondary"
        Icon={RefreshCwIcon}
        label={t('sync.syncNow')}
        isLoading={isRunning}
        onPress={() => runAction(() => syncEngine.retryAllRecords())}
      />
    </Section>
  );
}
