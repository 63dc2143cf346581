import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/use-async-action';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice, type FailureTexts } from '../feedback/FailureNotice';
import { Dialog, type DialogProps } from './Dialog';

export interface ConfirmDialogProps extends Omit<DialogProps, 'action'> {
  confirmLabel: string;
  isDestructive?: boolean;
  failureTexts?: FailureTexts;
  /** If it rejects, the dialog shows the failure. */
  onConfirm(): unknown;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  failureTexts,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const confirmButton = (
    <PillButton
      variant={isDestructive ? 'danger' : 'primary'}
      label={confirmLabel}
      isLoading={isRunning}
      onPress={() => runAction(async () => onConfirm())}
    />
  );
  return (
    <Dialog
      closeLabel={t('common.cancel')}
      action={confirmButton}
      isBusy={isRunning}
      {...dialogProps}
    >
      {children}
      <FailureNotice failureCode={failureCode} texts={failureTexts} />
    </Dialog>
  );
}
