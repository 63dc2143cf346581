import { ChoiceRow } from '../list-rows/ChoiceRow';
import { RowGroup } from '../list-rows/RowGroup';
import type { Option } from './option';

interface RadioGroupProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <RowGroup role="radiogroup">
      {options.map(option => (
        <ChoiceRow
          key={option.value}
          role="radio"
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
