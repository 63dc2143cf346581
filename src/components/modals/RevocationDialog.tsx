import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { revocationDismissed } from '../../redux/slices/notices-slice';
import { Dialog } from './Dialog';

export function RevocationDialog() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const eventName = useStoreSelector(state => state.notices.revokedEventName);
  if (eventName === null) {
    return null;
  }
  return (
    <Dialog
      title={t('events.revokedTitle')}
      message={t('events.revokedMessage', { eventName })}
      onClose={() => dispatch(revocationDismissed())}
    />
  );
}
