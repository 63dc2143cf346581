import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE } from '../../../domain/limits';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Dialog } from '../../components/modals/Dialog';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEventServices } from '../../hooks/use-services';
import {
  runBulkAction,
  type BulkCommand,
  type BulkItemResult,
} from '../../services/check-in/bulk-action';
import { BulkResultList } from './BulkResultList';

interface BulkActionDialogProps {
  command: BulkCommand;
  onCancel(): void;
  onDone(): void;
}

/** Confirms a bulk action and shows its result in one Dialog, because iOS cannot present a modal while it dismisses another. */
export function BulkActionDialog({
  command,
  onCancel,
  onDone,
}: BulkActionDialogProps) {
  const { t } = useTranslation();
  const services = useEventServices();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const [results, setResults] = useState<BulkItemResult[] | null>(null);
  const { action, session, codeHashes } = command;
  const count = codeHashes.length;

  if (results) {
    const successCount = results.filter(result => !result.skipReason).length;
    return (
      <Dialog
        title={t(`bulk.resultTitles.${action}`, {
          successCount,
          skipCount: results.length - successCount,
        })}
        closeLabel={t('common.done')}
        onClose={onDone}
      >
        <BulkResultList action={action} results={results} />
      </Dialog>
    );
  }
  if (count > MAX_BATCH_SIZE) {
    return (
      <Dialog
        title={t('bulk.limitTitle')}
        message={t('bulk.limitMessage', {
          selectedCount: count,
          maxCount: MAX_BATCH_SIZE,
        })}
        onClose={onCancel}
      />
    );
  }
  const confirmButton = (
    <PillButton
      label={t(`bulk.confirmLabels.${action}`, { count })}
      isLoading={isRunning}
      onPress={() =>
        runAction(async () =>
          setResults(await runBulkAction(services, command)),
        )
      }
    />
  );
  return (
    <Dialog
      title={t(`bulk.confirmTitles.${action}`, { count })}
      message={t('bulk.session', { sessionName: session.name })}
      closeLabel={t('common.cancel')}
      action={confirmButton}
      isBusy={isRunning}
      onClose={onCancel}
    >
      <FailureNotice failureCode={failureCode} />
    </Dialog>
  );
}
