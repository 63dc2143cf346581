import { useTranslation } from 'react-i18next';
import type { CheckInAction } from '../../../domain/schemas/check-in';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { CircleAlertIcon, CircleCheckIcon } from '../../constants/icons';
import type { BulkItemResult } from '../../services/check-in/bulk-action';

interface BulkResultListProps {
  action: CheckInAction;
  results: BulkItemResult[];
}

/** Lists each skip with its reason, and then the successes. */
export function BulkResultList({ action, results }: BulkResultListProps) {
  const { t } = useTranslation();
  const succeededNames = results
    .filter(result => !result.skipReason)
    .map(result => result.ticket.attendee.name);
  return (
    <RowGroup>
      {results.map(
        ({ ticket, skipReason }) =>
          skipReason && (
            <RowContent
              key={ticket.id}
              Icon={CircleAlertIcon}
              title={ticket.attendee.name}
              subtitle={t(`skipReasons.${skipReason}`)}
            />
          ),
      )}
      {succeededNames.length > 0 && (
        <RowContent
          Icon={CircleCheckIcon}
          title={t(`history.actions.${action}`)}
          subtitle={succeededNames.join('\n')}
        />
      )}
    </RowGroup>
  );
}
