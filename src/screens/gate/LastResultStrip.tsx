import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/texts/Typography';
import { ChevronRightIcon } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { useScannerState } from '../../hooks/use-scanner-state';
import { RADII, SPACING } from '../../themes/theme';
import { useResultDescription } from './use-result-description';

export function LastResultStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const result = useScannerState('lastResult');
  const describeResult = useResultDescription();

  if (!result) {
    return null;
  }
  const { fill, Icon, title, subtitle, attendeeName } = describeResult(result);
  const heading = attendeeName ?? t('scanner.lastScan');
  const summary = subtitle ? `${title} · ${subtitle}` : title;
  const style = [styles.strip, { backgroundColor: colors.card }];
  const content = (
    <>
      <View style={[styles.icon, { backgroundColor: fill.background }]}>
        <Icon size={22} color={fill.text} />
      </View>
      <View style={styles.texts}>
        <Typography
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {heading}
        </Typography>
        <Typography
          variant="caption"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {summary}
        </Typography>
      </View>
    </>
  );

  if (!result.ticket) {
    return <View style={style}>{content}</View>;
  }
  const { codeHash } = result.ticket;
  return (
    <Touchable
      aria-label={`${t('scanner.lastScan')}: ${heading}. ${summary}`}
      onPress={() => navigation.navigate('AttendeeDetail', { codeHash })}
      style={style}
    >
      {content}
      <ChevronRightIcon size={20} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  icon: { padding: SPACING.md, borderRadius: RADII.input },
  texts: { flex: 1 },
});
