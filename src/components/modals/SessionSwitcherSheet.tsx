import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Session } from '../../../domain/schemas/event';
import { useActiveSessionId } from '../../hooks/use-active-session';
import { useBackButton } from '../../hooks/use-back-button';
import { useColors } from '../../hooks/use-colors';
import { useEvent } from '../../hooks/use-event-view';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { useStoreDispatch } from '../../redux/hooks';
import { sessionSelected } from '../../redux/slices/active-session-slice';
import { RADII, SPACING } from '../../themes/theme';
import { ChoiceRow } from '../list-rows/ChoiceRow';
import { SessionCountText } from '../texts/SessionCountText';
import { Typography } from '../texts/Typography';
import { SheetHandle } from './SheetHandle';

const MAX_HEIGHT_FRACTION = 0.75;

interface SessionSwitcherSheetProps {
  onClose(): void;
}

/** A bottom sheet that is visible while it is mounted. */
export function SessionSwitcherSheet({ onClose }: SessionSwitcherSheetProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { sessions, timezone } = useEvent();
  const activeSessionId = useActiveSessionId();
  const { formatRange } = useTimeFormatter(timezone);
  useBackButton(true, onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
      />
    ),
    [t],
  );

  function selectSession(session: Session) {
    dispatch(sessionSelected(session));
    onClose();
  }

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={false}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.card }]}
        onClose={onClose}
      >
        <BottomSheetView>
          <ScrollView
            style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
            contentContainerStyle={{
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          >
            <Typography
              variant="heading"
              role="heading"
              isCentered
              style={styles.title}
            >
              {t(
                sessions.length > 0 ? 'sessions.switch' : 'sessions.emptyTitle',
              )}
            </Typography>
            {sessions.map(session => (
              <ChoiceRow
                key={session.id}
                role="radio"
                title={session.name}
                subtitle={formatRange(session)}
                trailing={<SessionCountText sessionId={session.id} />}
                isChecked={session.id === activeSessionId}
                onPress={() => selectSession(session)}
              />
            ))}
          </ScrollView>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  title: { padding: SPACING.sm },
});
