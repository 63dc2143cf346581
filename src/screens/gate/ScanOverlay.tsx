import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { Typography } from '../../components/texts/Typography';
import { useBackButton } from '../../hooks/use-back-button';
import { useScannerState } from '../../hooks/use-scanner-state';
import { useEventServices } from '../../hooks/use-services';
import { FILLS, RADII, SPACING } from '../../themes/theme';
import { useResultDescription } from './use-result-description';

const FADE_IN = FadeIn.duration(60);
const ZOOM_IN = ZoomIn.duration(140);

/** The overlay cannot scroll and its text is already large, so it scales little. */
const TEXT_PROPS = {
  isCentered: true,
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 3,
};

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
  const { fill, Icon, title, subtitle, detail, attendeeName, ticketTypeName } =
    describeResult(result);
  const resultTextProps = { ...TEXT_PROPS, color: fill.text };
  const ticketTextProps = { ...TEXT_PROPS, color: FILLS.white.text };
  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      <Pressable
        testID="scan-overlay"
        role="button"
        accessibilityHint={t('scanner.dismissHint')}
        onPress={dismissOverlay}
        style={[styles.content, { backgroundColor: fill.background }]}
      >
        <Animated.View entering={ZOOM_IN} style={styles.icon}>
          <Icon size={120} color={fill.text} />
        </Animated.View>
        <Typography variant="display" {...resultTextProps} numberOfLines={5}>
          {title}
          {subtitle ? (
            <Typography
              variant="title"
              color={fill.text}
              maxFontSizeMultiplier={1.2}
            >{`\n${subtitle}`}</Typography>
          ) : null}
        </Typography>
        {detail ? (
          <Typography variant="heading" {...resultTextProps}>
            {detail}
          </Typography>
        ) : null}
        {attendeeName ? (
          <View style={styles.ticket}>
            <Typography variant="title" {...ticketTextProps}>
              {attendeeName}
            </Typography>
            <Typography variant="heading" {...ticketTextProps}>
              {ticketTypeName}
            </Typography>
          </View>
        ) : null}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  icon: { alignSelf: 'center' },
  ticket: {
    gap: SPACING.xs,
    marginTop: SPACING.xl,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: FILLS.white.background,
  },
});
