import { ChoiceRow } from '../list-rows/ChoiceRow';
import { RowGroup } from '../list-rows/RowGroup';
import type { Option } from './option';

interface CheckboxGroupProps {
  options: Option[];
  values: string[];
  onChange(values: string[]): void;
}

export function CheckboxGroup({
  options,
  values,
  onChange,
}: CheckboxGroupProps) {
  function toggleValue(toggledValue: string) {
    onChange(
      values.includes(toggledValue)
        ? values.filter(value => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <RowGroup>
      {options.map(({ value, label, description }) => (
        <ChoiceRow
          key={value}
          role="checkbox"
          title={label}
          subtitle={description}
          isChecked={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </RowGroup>
  );
}
