import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvent } from '../../hooks/use-event-view';
import { useAccountServices } from '../../hooks/use-services';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import type { LocalCheckInRecord } from '../../services/cache/merge-queue-entries';
import { FILLS, SPACING } from '../../themes/theme';
import { Chip } from '../feedback/Chip';
import { Typography } from '../texts/Typography';

const DEVICE_LABEL_LENGTH = 6;

interface CheckInDetailsProps {
  record: LocalCheckInRecord;
}

/** Shows a record's session, time, staff member, device, outcome and sync state. */
export function CheckInDetails({ record }: CheckInDetailsProps) {
  const { t } = useTranslation();
  const { deviceId } = useAccountServices();
  const { sessions, timezone } = useEvent();
  const { formatTime } = useTimeFormatter(timezone);
  const sessionName =
    sessions.find(({ id }) => id === record.sessionId)?.name ??
    t('history.otherSession');
  const deviceName =
    record.deviceId === deviceId
      ? t('history.thisDevice')
      : t('history.otherDevice', {
          label: record.deviceId.slice(-DEVICE_LABEL_LENGTH).toUpperCase(),
        });

  return (
    <>
      <Typography variant="caption">
        {formatTime(record.at)} · {sessionName}
      </Typography>
      <Typography variant="caption">
        {record.staffName} · {t(`history.sources.${record.source}`)} ·{' '}
        {deviceName}
      </Typography>
      <View style={styles.chips}>
        {record.outcome === 'duplicate' && (
          <Chip label={t('history.duplicate')} fill={FILLS.amber} />
        )}
        {record.reason && (
          <Chip
            label={t(`skipReasons.${record.reason}`)}
            fill={record.outcome === 'invalid' ? FILLS.red : undefined}
          />
        )}
        <Chip
          label={t(record.isPending ? 'history.pending' : 'history.synced')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
