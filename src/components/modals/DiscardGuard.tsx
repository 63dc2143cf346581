import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** From useFormExit. While it is true, leaving needs no confirmation. */
  isSavedRef: RefObject<boolean>;
}

/** Asks for confirmation before the user leaves a form that has unsaved changes. */
export function DiscardGuard({ hasChanges, isSavedRef }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSavedRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      closeLabel={t('discard.keepEditing')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
