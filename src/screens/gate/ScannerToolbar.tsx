import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { SessionCountText } from '../../components/texts/SessionCountText';
import {
  FlashlightIcon,
  FlashlightOffIcon,
  UsersIcon,
} from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { FILLS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../themes/theme';

interface ScannerToolbarProps {
  sessionId: string;
  hasCamera: boolean;
  isTorchOn: boolean;
  onChangeTorch(isTorchOn: boolean): void;
}

export function ScannerToolbar({
  sessionId,
  hasCamera,
  isTorchOn,
  onChangeTorch,
}: ScannerToolbarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.toolbar}>
      <View style={[styles.count, { backgroundColor: colors.card }]}>
        <UsersIcon size={20} color={colors.accentText} />
        <SessionCountText sessionId={sessionId} variant="title" />
      </View>
      {hasCamera && (
        <IconButton
          Icon={isTorchOn ? FlashlightIcon : FlashlightOffIcon}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          fill={
            isTorchOn
              ? FILLS.green
              : { background: colors.card, text: colors.text }
          }
          onPress={() => onChangeTorch(!isTorchOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
