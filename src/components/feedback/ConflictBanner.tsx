import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TriangleAlertIcon } from '../../constants/icons';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { conflictsDismissed } from '../../redux/slices/notices-slice';
import type { Conflict } from '../../services/sync/conflicts';
import { FILLS } from '../../themes/theme';
import { RowContent } from '../list-rows/RowContent';
import { RowGroup } from '../list-rows/RowGroup';
import { Dialog } from '../modals/Dialog';
import { Banner } from './Banner';

/** The silent notice about this phone's earlier check-ins that turned out duplicate or invalid. */
export function ConflictBanner() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const conflicts = useStoreSelector(state => state.notices.conflicts);
  const [isOpen, setIsOpen] = useState(false);

  function describeConflict({
    attendeeName,
    originalCheckIn,
    reason,
  }: Conflict) {
    const name = attendeeName ?? t('conflicts.unknownAttendee');
    if (reason) {
      return t('conflicts.invalid', {
        name,
        reason: t(`skipReasons.${reason}`),
      });
    }
    const staffName = originalCheckIn?.staffName ?? t('conflicts.unknownStaff');
    return t('conflicts.duplicate', { name, staffName });
  }

  function dismissConflicts() {
    setIsOpen(false);
    dispatch(conflictsDismissed());
  }

  if (conflicts.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        Icon={TriangleAlertIcon}
        fill={FILLS.grey}
        text={describeConflict(conflicts[0])}
        action={{
          label: t('conflicts.review', { count: conflicts.length }),
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && (
        <Dialog
          title={t('conflicts.noticeTitle')}
          message={t('conflicts.noticeMessage')}
          onClose={dismissConflicts}
        >
          <RowGroup>
            {conflicts.map(conflict => (
              <RowContent
                key={conflict.checkInId}
                title={describeConflict(conflict)}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
