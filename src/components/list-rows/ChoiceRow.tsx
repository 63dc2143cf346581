import { Touchable } from '../buttons/Touchable';
import { ChoiceIcon } from './ChoiceIcon';
import { RowContent, type RowContentProps } from './RowContent';

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...contentProps
}: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <RowContent
        leading={<ChoiceIcon role={role} isChecked={isChecked} />}
        {...contentProps}
      />
    </Touchable>
  );
}
