import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { CheckInDetails } from '../../components/list-rows/CheckInDetails';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { Typography } from '../../components/texts/Typography';
import { LogInIcon, LogOutIcon } from '../../constants/icons';
import type { LocalCheckInRecord } from '../../services/cache/merge-queue-entries';

interface CheckInHistoryProps {
  records: LocalCheckInRecord[];
}

export function CheckInHistory({ records }: CheckInHistoryProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('history.title')}>
      {records.length === 0 ? (
        <Typography tone="secondaryText">{t('history.empty')}</Typography>
      ) : (
        <RowGroup>
          {[...records].reverse().map(record => (
            <RowContent
              key={record.id}
              Icon={record.action === 'in' ? LogInIcon : LogOutIcon}
              title={t(`history.actions.${record.action}`)}
            >
              <CheckInDetails record={record} />
            </RowContent>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
