import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { SPACING } from '../../themes/theme';
import { Typography } from './Typography';

interface IconTextProps {
  Icon: IconComponent;
  text: string;
}

export function IconText({ Icon, text }: IconTextProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon size={15} color={colors.secondaryText} />
      </View>
      <Typography variant="caption" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
