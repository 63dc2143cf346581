import { useTheme } from '@react-navigation/native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../themes/theme';

export function useColors(): Colors {
  return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}
