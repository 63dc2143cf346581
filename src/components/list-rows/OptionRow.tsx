import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../inputs/option';
import { RadioGroup } from '../inputs/RadioGroup';
import { Dialog } from '../modals/Dialog';
import { Typography } from '../texts/Typography';
import { LinkRow } from './LinkRow';
import type { RowContentProps } from './RowContent';

interface OptionRowProps<Value> extends RowContentProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the selected option, and opens a dialog to change it. */
export function OptionRow<Value extends string>({
  options,
  value,
  onChange,
  ...contentProps
}: OptionRowProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <LinkRow onPress={() => setIsOpen(true)} {...contentProps}>
        <Typography variant="label" tone="accentText">
          {options.find(option => option.value === value)?.label}
        </Typography>
      </LinkRow>
      {isOpen && (
        <Dialog
          title={contentProps.title}
          closeLabel={t('common.cancel')}
          onClose={() => setIsOpen(false)}
        >
          <RadioGroup options={options} value={value} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}
