import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { useAdapters } from '../../hooks/use-services';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { toastExpired } from '../../redux/slices/notices-slice';
import { RADII, SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

const TOAST_DURATION_MS = 4_000;

/** Appears at the top, where the keyboard cannot cover it. */
export function Toast() {
  const { clock } = useAdapters();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(state => state.notices.toast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (toast) {
      return clock.startTimer(
        () => dispatch(toastExpired()),
        TOAST_DURATION_MS,
      );
    }
  }, [clock, dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      style={[
        styles.toast,
        {
          top: insets.top + SPACING.xs,
          backgroundColor: colors.text,
          borderColor: colors.background,
        },
      ]}
    >
      <Typography variant="label" color={colors.background} isCentered>
        {toast.text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
