import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findTicketType } from '../../../domain/event-lookup';
import type { Session } from '../../../domain/schemas/event';
import { getSkipReason } from '../../../domain/verify-ticket';
import { PillButton } from '../../components/buttons/PillButton';
import { Touchable } from '../../components/buttons/Touchable';
import {
  AVATAR_SIZE,
  InitialsAvatar,
} from '../../components/images/InitialsAvatar';
import { ChoiceIcon } from '../../components/list-rows/ChoiceIcon';
import { Typography } from '../../components/texts/Typography';
import { CheckIcon } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { useEvent, useEventView } from '../../hooks/use-event-view';
import type { RunManualAction } from '../../hooks/use-manual-action';
import { RADII, SPACING } from '../../themes/theme';
import { TicketStatusChip } from './TicketStatusChip';

interface AttendeeRowProps {
  codeHash: string;
  session: Session | undefined;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onPress(codeHash: string): void;
  onLongPress?(codeHash: string): void;
  onCheckIn: RunManualAction;
}

export const AttendeeRow = memo(function AttendeeRowContent({
  codeHash,
  session,
  isSelected,
  onPress,
  onLongPress,
  onCheckIn,
}: AttendeeRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const event = useEvent();
  const ticket = useEventView(view => view.getTicket(codeHash));
  if (!ticket) {
    return null;
  }
  const { name, orderRef } = ticket.attendee;
  const isSelecting = isSelected !== undefined;
  const skipReason = session && getSkipReason('in', ticket, session);
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .runOnJS(true)
    .withTestId(`long-press-${codeHash}`)
    .onStart(() => onLongPress?.(codeHash));

  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <GestureDetector gesture={longPress}>
        <View collapsable={false} style={styles.fill}>
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            accessibilityActions={
              onLongPress && [{ name: 'longpress', label: t('bulk.select') }]
            }
            onAccessibilityAction={() => onLongPress?.(codeHash)}
            onPress={() => onPress(codeHash)}
            style={styles.summary}
          >
            <View style={styles.leading}>
              {isSelecting ? (
                <ChoiceIcon role="checkbox" isChecked={isSelected} />
              ) : (
                <InitialsAvatar name={name} />
              )}
            </View>
            <View style={styles.fill}>
              <Typography variant="strong" numberOfLines={2}>
                {name}
              </Typography>
              <Typography variant="caption" numberOfLines={2}>
                {findTicketType(event, ticket)?.name} · {orderRef}
              </Typography>
              <TicketStatusChip ticket={ticket} session={session} />
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      {session && !isSelecting && skipReason === null && (
        <PillButton
          isCompact
          label={t('attendee.actions.in')}
          aria-label={t('attendee.checkInLabel', { name })}
          onPress={() => onCheckIn({ ticket, session, action: 'in' })}
          style={styles.trailing}
        />
      )}
      {/* Takes the button's area, so that a repeated tap does not open the row. */}
      {!isSelecting && skipReason === 'already_checked_in' && (
        <View style={styles.trailing}>
          <CheckIcon size={24} color={colors.accentText} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  leading: { width: AVATAR_SIZE, alignItems: 'center' },
  trailing: {
    minWidth: 88,
    maxWidth: '40%',
    alignItems: 'center',
    marginEnd: SPACING.md,
  },
});
