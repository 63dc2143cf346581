import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dashboard } from '../../../domain/schemas/dashboard';
import { ArrivalsChart } from '../../components/charts/ArrivalsChart';
import { OptionRow } from '../../components/list-rows/OptionRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { Typography } from '../../components/texts/Typography';
import { useEvent } from '../../hooks/use-event-view';
import { SPACING } from '../../themes/theme';

interface ArrivalsSectionProps {
  dashboard: Dashboard;
}

export function ArrivalsSection({ dashboard }: ArrivalsSectionProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const [scopeId, setScopeId] = useState(event.id);
  const { arrivals } =
    dashboard.sessions.find(({ id }) => id === scopeId) ?? dashboard;
  const scopeOptions = [
    { value: event.id, label: t('dashboard.wholeEvent') },
    ...event.sessions.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <RowGroup>
      <OptionRow
        title={t('dashboard.arrivals')}
        options={scopeOptions}
        value={scopeId}
        onChange={setScopeId}
      />
      <View style={styles.chart}>
        {arrivals.length > 0 ? (
          <ArrivalsChart arrivals={arrivals} timeZone={event.timezone} />
        ) : (
          <Typography tone="secondaryText">
            {t('dashboard.noArrivals')}
          </Typography>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACING.lg },
});
