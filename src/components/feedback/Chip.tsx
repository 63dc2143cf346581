import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING, type Fill } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface ChipProps {
  label: string;
  fill?: Fill;
}

export function Chip({ label, fill }: ChipProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: fill?.background ?? colors.track },
      ]}
    >
      <Typography variant="small" color={fill?.text}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    marginVertical: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.input,
  },
});
