import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { UserXIcon } from '../../constants/icons';

export function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      Icon={UserXIcon}
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage')}
    />
  );
}
