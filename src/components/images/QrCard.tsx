import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useColors } from '../../hooks/use-colors';
import { FILLS, RADII, SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface QrCardProps {
  payload: string;
  title: string;
  subtitle: string;
  caption: string;
}

/** A ticket, badge or invite. It is black on white in both themes, so that a camera can read it. */
export function QrCard({ payload, title, subtitle, caption }: QrCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { text } = FILLS.white;
  return (
    <View style={[styles.card, { borderColor: colors.separator }]}>
      <Typography variant="heading" color={text} isCentered>
        {title}
      </Typography>
      <Typography color={text} isCentered>
        {subtitle}
      </Typography>
      <View
        accessible
        role="img"
        aria-label={t('common.qrCode')}
        style={styles.code}
      >
        <QRCode value={payload} size={220} quietZone={SPACING.xl} />
      </View>
      <Typography variant="caption" color={text} isCentered>
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
    backgroundColor: FILLS.white.background,
  },
  code: { alignItems: 'center' },
});
