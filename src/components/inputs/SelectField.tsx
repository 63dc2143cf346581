import { Keyboard, StyleSheet, View } from 'react-native';
import { ChevronDownIcon, type IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox } from './InputBox';

interface SelectFieldProps extends FieldFrameProps {
  Icon: IconComponent;
  valueText: string;
  onPress(): void;
}

/** An input whose value is chosen in a picker. */
export function SelectField({
  Icon,
  valueText,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const colors = useColors();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText}`}
        onPress={openPicker}
        style={styles.control}
      >
        <InputBox Icon={Icon} hasError={Boolean(frameProps.errorText)}>
          <Typography style={styles.value}>{valueText}</Typography>
          <View style={styles.chevron}>
            <ChevronDownIcon size={20} color={colors.secondaryText} />
          </View>
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADII.input },
  value: { flex: 1, padding: SPACING.md },
  chevron: { paddingEnd: SPACING.md },
});
