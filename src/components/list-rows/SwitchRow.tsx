import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { FILLS } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const colors = useColors();
  const trailing = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        thumbColor={FILLS.white.background}
        trackColor={{
          true: FILLS.green.background,
          false: colors.secondaryText,
        }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent trailing={trailing} {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
