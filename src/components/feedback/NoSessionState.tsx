import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LayersIcon } from '../../constants/icons';
import { useSessionSwitcher } from '../../hooks/use-active-session';
import { PillButton } from '../buttons/PillButton';
import { SCROLL_PROPS } from '../layout/scroll-props';
import { EmptyState } from './EmptyState';

export function NoSessionState() {
  const { t } = useTranslation();
  const { openSwitcher } = useSessionSwitcher();
  return (
    <ScrollView {...SCROLL_PROPS}>
      <EmptyState
        Icon={LayersIcon}
        title={t('sessions.requiredTitle')}
        message={t('sessions.requiredMessage')}
      >
        <PillButton label={t('sessions.choose')} onPress={openSwitcher} />
      </EmptyState>
    </ScrollView>
  );
}
