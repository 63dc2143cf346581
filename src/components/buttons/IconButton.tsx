import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { RADII, type Fill } from '../../themes/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  Icon: IconComponent;
  label: string;
  fill?: Fill;
  onPress(): void;
}

export function IconButton({ Icon, label, fill, onPress }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill?.background }]}
    >
      <Icon size={22} color={fill?.text ?? colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
