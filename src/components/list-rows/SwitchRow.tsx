import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const colors = useColors();
  const trackColor = isOn ? colors.accentText : colors.separator;
  const thumbColor = isOn ? colors.background : colors.secondaryText;
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: trackColor },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent trailing={indicator} {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
