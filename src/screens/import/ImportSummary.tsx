import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CSV_BYTES, MAX_IMPORT_TICKET_COUNT } from '../../../domain/limits';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { IconText } from '../../components/texts/IconText';
import { FileSpreadsheetIcon } from '../../constants/icons';
import { SPACING } from '../../themes/theme';
import { ImportColumns } from './ImportColumns';
import { ImportCounts } from './ImportCounts';
import { MissingTicketTypes } from './MissingTicketTypes';
import type { AttendeeImport } from './use-attendee-import';

const LIMITS = {
  maxMegabytes: MAX_CSV_BYTES / 2 ** 20,
  maxTicketCount: MAX_IMPORT_TICKET_COUNT,
};

interface ImportSummaryProps {
  attendeeImport: AttendeeImport;
}

export function ImportSummary({ attendeeImport }: ImportSummaryProps) {
  const { t } = useTranslation();
  const { source, problem, result, isImported, refreshPreview } =
    attendeeImport;
  const columns = result?.columns ?? problem?.columns;
  return (
    <View style={styles.summary}>
      {source && <IconText Icon={FileSpreadsheetIcon} text={source.fileName} />}
      {problem && (
        <Notice
          isError
          text={t(`import.problems.${problem.reason}`, {
            ...LIMITS,
            rowNumber: problem.rowNumber,
          })}
        />
      )}
      {!columns && (
        <EmptyState
          Icon={FileSpreadsheetIcon}
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      )}
      {result && (
        <ImportCounts
          result={result}
          stage={isImported ? 'imported' : 'preview'}
        />
      )}
      {result && !isImported && result.unknownTicketTypes.length > 0 && (
        <MissingTicketTypes
          key={result.unknownTicketTypes.join()}
          names={result.unknownTicketTypes}
          onCreated={() => refreshPreview()}
        />
      )}
      {columns && !isImported && (
        <ImportColumns
          columns={columns}
          isNameMissing={problem?.reason === 'missing_name_column'}
          onChange={refreshPreview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, paddingTop: SPACING.md },
});
