import { useState } from 'react';
import type { IconComponent } from '../../constants/icons';
import {
  ConfirmDialog,
  type ConfirmDialogProps,
} from '../modals/ConfirmDialog';
import { PillButton } from './PillButton';

interface DestructiveButtonProps extends Omit<ConfirmDialogProps, 'onClose'> {
  label: string;
  Icon: IconComponent;
}

/** A button whose action runs only after confirmation. */
export function DestructiveButton({
  label,
  Icon,
  onConfirm,
  ...dialogProps
}: DestructiveButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmAction() {
    await onConfirm();
    setIsConfirming(false);
  }

  return (
    <>
      <PillButton
        variant="dangerText"
        Icon={Icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          onConfirm={confirmAction}
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
