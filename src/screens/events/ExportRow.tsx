import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { ShareIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEvent } from '../../hooks/use-event-view';
import { useAccountServices, useAdapters } from '../../hooks/use-services';
import type { ExportName } from '../../services/api/attendee-api';

interface ExportRowProps {
  exportName: ExportName;
}

export function ExportRow({ exportName }: ExportRowProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const { shareSheet } = useAdapters();
  const { attendeeApi } = useAccountServices();
  const { runAction, isRunning, failureCode } = useAsyncAction();

  async function shareExport() {
    await shareSheet.shareFile({
      fileName: t(`manage.exports.${exportName}.fileName`, {
        eventName: event.name,
      }),
      mimeType: 'text/csv',
      bytes: await attendeeApi.downloadExport(event.id, exportName),
    });
  }

  return (
    <>
      <LinkRow
        Icon={ShareIcon}
        title={t(`manage.exports.${exportName}.title`)}
        subtitle={t(`manage.exports.${exportName}.help`)}
        isLoading={isRunning}
        onPress={() => runAction(shareExport)}
      />
      <FailureNotice failureCode={failureCode} />
    </>
  );
}
