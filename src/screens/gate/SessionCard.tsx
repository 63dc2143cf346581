import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSessionRunning } from '../../../domain/event-lookup';
import type { Session } from '../../../domain/schemas/event';
import { Touchable } from '../../components/buttons/Touchable';
import { AttendanceBar } from '../../components/charts/AttendanceBar';
import { Chip } from '../../components/feedback/Chip';
import { ChoiceRow } from '../../components/list-rows/ChoiceRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { ChevronRightIcon, UsersIcon } from '../../constants/icons';
import { useActiveSessionId } from '../../hooks/use-active-session';
import { useColors } from '../../hooks/use-colors';
import { useEvent, useSessionCounts } from '../../hooks/use-event-view';
import { useServerTime } from '../../hooks/use-server-time';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { useStoreDispatch } from '../../redux/hooks';
import { sessionSelected } from '../../redux/slices/active-session-slice';
import { FILLS, SPACING } from '../../themes/theme';

interface SessionCardProps {
  session: Session;
}

export function SessionCard({ session }: SessionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const { formatRange } = useTimeFormatter(useEvent().timezone);
  const counts = useSessionCounts(session.id);
  const isActive = useActiveSessionId() === session.id;
  const isRunning = isSessionRunning(session, useServerTime());

  function startScanning() {
    dispatch(sessionSelected(session));
    navigation.navigate('Scanner');
  }

  return (
    <RowGroup>
      <ChoiceRow
        role="radio"
        title={session.name}
        subtitle={formatRange(session)}
        isChecked={isActive}
        onPress={startScanning}
      >
        {isRunning && <Chip label={t('sessions.running')} fill={FILLS.green} />}
      </ChoiceRow>
      <Touchable
        aria-label={t('sessions.attendeesLabel', {
          ...counts,
          sessionName: session.name,
        })}
        onPress={() =>
          navigation.navigate('SessionAttendees', { sessionId: session.id })
        }
        style={styles.counts}
      >
        <UsersIcon size={22} color={colors.secondaryText} />
        <AttendanceBar counts={counts} />
        <ChevronRightIcon size={20} color={colors.secondaryText} />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
