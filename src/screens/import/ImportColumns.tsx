import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
} from '../../../domain/schemas/import';
import { PillButton } from '../../components/buttons/PillButton';
import type { Option } from '../../components/inputs/option';
import { Section } from '../../components/layout/Section';
import { OptionRow } from '../../components/list-rows/OptionRow';
import { RowGroup } from '../../components/list-rows/RowGroup';

type ColumnUse = ImportField | 'ignored';

interface ImportColumnsProps {
  columns: ImportColumn[];
  isNameMissing: boolean;
  onChange(mapping: ColumnMapping): void;
}

/** Gives the column at columnIndex its new use, and takes that use from every other column. */
function reassignColumn(
  columns: ImportColumn[],
  columnIndex: number,
  use: ColumnUse,
): ColumnMapping {
  const mapping: ColumnMapping = [];
  for (const { index, field } of columns) {
    mapping[index] = field === use ? null : field;
  }
  mapping[columnIndex] = use === 'ignored' ? null : use;
  return mapping;
}

export function ImportColumns({
  columns,
  isNameMissing,
  onChange,
}: ImportColumnsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const usedColumns = columns.filter(column => column.field);
  const visibleColumns = isExpanded || isNameMissing ? columns : usedColumns;
  const hiddenCount = columns.length - visibleColumns.length;
  const options: Option<ColumnUse>[] = [
    ...IMPORT_FIELDS.map(value => ({ value, label: t(`fields.${value}`) })),
    { value: 'ignored', label: t('import.ignored') },
  ];

  return (
    <Section title={t('import.columns')}>
      <RowGroup>
        {visibleColumns.map(({ index, header, sampleValue, field }) => (
          <OptionRow
            key={index}
            title={
              header || t('import.unnamedColumn', { columnNumber: index + 1 })
            }
            subtitle={sampleValue}
            options={options}
            value={field ?? 'ignored'}
            onChange={use => onChange(reassignColumn(columns, index, use))}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <PillButton
          variant="text"
          label={t('import.showIgnored', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
