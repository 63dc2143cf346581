import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../components/buttons/DestructiveButton';
import { PillButton } from '../../components/buttons/PillButton';
import { LogOutIcon } from '../../constants/icons';
import { useAuthService } from '../../hooks/use-services';
import { useStoreSelector } from '../../redux/hooks';

/** Asks for confirmation only while a record is unsent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const authService = useAuthService();
  const unsentCount = useStoreSelector(
    ({ sync }) => sync.pendingCount + sync.blockedCount,
  );
  const signOut = () => authService.signOut();

  if (unsentCount === 0) {
    return (
      <PillButton
        variant="dangerText"
        Icon={LogOutIcon}
        label={t('signOut.label')}
        onPress={signOut}
      />
    );
  }
  return (
    <DestructiveButton
      Icon={LogOutIcon}
      label={t('signOut.label')}
      title={t('signOut.unsentTitle', { count: unsentCount })}
      message={t('signOut.unsentMessage')}
      confirmLabel={t('signOut.confirm')}
      onConfirm={signOut}
    />
  );
}
