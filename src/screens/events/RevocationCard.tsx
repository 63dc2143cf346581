import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/layout/Card';
import { ListItem } from '../../components/layout/ListItem';
import { Typography } from '../../components/texts/Typography';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useStoreDispatch } from '../../redux/hooks';
import { revocationDismissed } from '../../redux/slices/notices-slice';

interface RevocationCardProps {
  eventName: string;
}

/** Not a Dialog: a revocation closes the event's open dialog, and iOS cannot present a modal while it dismisses another. */
export function RevocationCard({ eventName }: RevocationCardProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const message = t('events.revokedMessage', { eventName });
  useAnnouncement(message);
  return (
    <ListItem>
      <Card>
        <Typography variant="heading" tone="errorText" role="heading">
          {t('events.revokedTitle')}
        </Typography>
        <Typography>{message}</Typography>
        <PillButton
          variant="secondary"
          label={t('common.ok')}
          onPress={() => dispatch(revocationDismissed())}
        />
      </Card>
    </ListItem>
  );
}
