import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportResult } from '../../../domain/schemas/import';
import { Card } from '../../components/layout/Card';
import { Typography } from '../../components/texts/Typography';
import { SPACING } from '../../themes/theme';

interface ImportCountsProps {
  result: ImportResult;
  stage: 'preview' | 'imported';
}

export function ImportCounts({ result, stage }: ImportCountsProps) {
  const { t } = useTranslation();
  const counts = [
    { label: t(`import.${stage}.added`), value: result.importedCount },
    { label: t('import.unchanged'), value: result.unchangedCount },
    { label: t(`import.${stage}.cancelled`), value: result.cancelledCount },
    { label: t('import.skippedRows'), value: result.skippedRows.length },
    { label: t('import.warnings'), value: result.warnings.length },
  ];
  return (
    <Card>
      <Typography variant="heading" role="heading">
        {t(`import.${stage}.title`)}
      </Typography>
      {counts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.row}
        >
          <Typography tone="secondaryText" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="strong">
            {t('counts.number', { value })}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
