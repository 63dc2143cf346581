import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { Typography } from '../../components/texts/Typography';
import { useBackButton } from '../../hooks/use-back-button';
import { useScannerState } from '../../hooks/use-scanner-state';
import { useEventServices } from '../../hooks/use-services';
import { SPACING } from '../../themes/theme';
import { useResultDescription } from './use-result-description';

const FADE_IN = FadeIn.duration(60);
const ZOOM_IN = ZoomIn.duration(140);

export function ScanOverlay() {
  const { t } = useTranslation();
  const { scanner } = useEventServices();
  const result = useScannerState('lastResult');
  const isVisible = useScannerState('isOverlayVisible');
  const describeResult = useResultDescription();
  const dismissOverlay = () => scanner.dismissOverlay();
  useBackButton(isVisible, dismissOverlay);

  if (!result || !isVisible) {
    return null;
  }
  const { fill, Icon, title, reason, detail, attendeeName, ticketTypeName } =
    describeResult(result);
  const textProps = {
    color: fill.text,
    isCentered: true,
    maxFontSizeMultiplier: 1.2,
  };
  return (
    <Animated.View
      entering={FADE_IN}
      style={[StyleSheet.absoluteFill, { backgroundColor: fill.background }]}
    >
      <Pressable
        testID="scan-overlay"
        role="button"
        accessibilityHint={t('scanner.dismissHint')}
        onPress={dismissOverlay}
        style={styles.content}
      >
        <Animated.View entering={ZOOM_IN}>
          <Icon size={120} color={fill.text} />
        </Animated.View>
        <Typography variant="display" numberOfLines={5} {...textProps}>
          {title}
        </Typography>
        {reason ? (
          <Typography variant="title" {...textProps}>
            {reason}
          </Typography>
        ) : null}
        {attendeeName ? (
          <Typography
            variant="title"
            numberOfLines={3}
            style={styles.name}
            {...textProps}
          >
            {attendeeName}
          </Typography>
        ) : null}
        {ticketTypeName ? (
          <Typography variant="heading" numberOfLines={2} {...textProps}>
            {ticketTypeName}
          </Typography>
        ) : null}
        {detail ? (
          <Typography variant="heading" {...textProps}>
            {detail}
          </Typography>
        ) : null}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  name: { marginTop: SPACING.lg },
});
