import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { Card } from '../../components/layout/Card';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { CloudOffIcon, RefreshCwIcon } from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import type { RefreshedDashboard } from '../../redux/server-queries';
import { SPACING } from '../../themes/theme';

interface AttendanceSummaryProps {
  dashboard: RefreshedDashboard;
  isStale: boolean;
}

export function AttendanceSummary({
  dashboard,
  isStale,
}: AttendanceSummaryProps) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter(useEvent().timezone);
  const { checkedInCount, expectedCount, attendedCount, refreshedAt } =
    dashboard;
  return (
    <Card>
      <View style={styles.row}>
        <ProgressRing counts={dashboard} isLarge />
        <View accessible style={styles.counts}>
          <Typography variant="display">
            {t('counts.number', { value: checkedInCount })}
          </Typography>
          <Typography>
            {t('dashboard.ofExpected', { expectedCount })}
          </Typography>
          {attendedCount > checkedInCount && (
            <Typography variant="caption">
              {t('dashboard.checkedOut', {
                value: attendedCount - checkedInCount,
              })}
            </Typography>
          )}
        </View>
      </View>
      {isStale ? (
        <IconText
          Icon={CloudOffIcon}
          text={t('dashboard.lastRefresh', { time: formatTime(refreshedAt) })}
        />
      ) : (
        <IconText Icon={RefreshCwIcon} text={t('dashboard.live')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.xs,
  },
  counts: { flex: 1 },
});
