import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../../domain/permissions';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { useStoreSelector } from '../../redux/hooks';
import { selectEventList } from '../../redux/slices/account-slice';
import { SettingsContent } from './SettingsContent';

/** Settings as opened from Event List. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const memberships = useStoreSelector(selectEventList)?.memberships ?? [];
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <SettingsContent
        canPrint={memberships.some(({ role }) =>
          hasPermission(role, 'printBadge'),
        )}
      />
    </Screen>
  );
}
