import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type {
  ImportRowReport,
  ImportSkipReason,
  ImportWarningReason,
} from '../../../domain/schemas/import';
import { EventScreen } from '../../components/layout/EventScreen';
import { ListItem } from '../../components/layout/ListItem';
import { ListSectionTitle } from '../../components/layout/ListSectionTitle';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { ImportFooter } from './ImportFooter';
import { ImportSummary } from './ImportSummary';
import { useAttendeeImport } from './use-attendee-import';

type RowReport = ImportRowReport<ImportSkipReason | ImportWarningReason>;

export function ImportScreen() {
  const { t } = useTranslation();
  const attendeeImport = useAttendeeImport();
  const { result, isImported } = attendeeImport;
  const sections = [
    { title: t('import.warnings'), data: result?.warnings ?? [] },
    { title: t('import.skippedRows'), data: result?.skippedRows ?? [] },
  ].filter(section => section.data.length > 0);

  function renderRowReport({
    item: { rowNumber, reason },
  }: {
    item: RowReport;
  }) {
    return (
      <ListItem>
        <RowGroup>
          <RowContent
            title={t('import.row', { rowNumber })}
            subtitle={t(`import.reasons.${reason}`)}
          />
        </RowGroup>
      </ListItem>
    );
  }

  return (
    <EventScreen title={t('import.title')}>
      <SectionList<RowReport>
        // A new key scrolls to the top, where the outcome is.
        key={isImported ? 'imported' : 'preview'}
        {...LIST_PROPS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<ImportSummary attendeeImport={attendeeImport} />}
        renderSectionHeader={({ section }) => (
          <ListSectionTitle title={section.title} />
        )}
        renderItem={renderRowReport}
      />
      <ImportFooter attendeeImport={attendeeImport} />
    </EventScreen>
  );
}
