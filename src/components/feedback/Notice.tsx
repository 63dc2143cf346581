import { StyleSheet, View } from 'react-native';
import { CircleAlertIcon, InfoIcon } from '../../constants/icons';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface NoticeProps {
  text: string;
  isError?: boolean;
}

export function Notice({ text, isError }: NoticeProps) {
  const colors = useColors();
  const color = isError ? colors.errorText : colors.secondaryText;
  const Icon = isError ? CircleAlertIcon : InfoIcon;
  useAnnouncement(isError ? text : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors.card }]}>
      <Icon size={19} color={color} />
      <Typography variant="caption" color={color} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1 },
});
