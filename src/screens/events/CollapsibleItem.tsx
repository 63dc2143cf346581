import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Touchable } from '../../components/buttons/Touchable';
import { RowContent } from '../../components/list-rows/RowContent';
import {
  ChevronDownIcon,
  ChevronUpIcon,
  TrashIcon,
} from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';

interface CollapsibleItemProps extends PropsWithChildren {
  /** An item with a blank name is new, and starts expanded. */
  name: string;
  placeholderName: string;
  summary: string;
  hasError: boolean;
  removeLabel: string;
  onRemove?(): void;
}

/** A ticket type or session in the Event Editor. An error expands it. */
export function CollapsibleItem({
  name,
  placeholderName,
  summary,
  hasError,
  removeLabel,
  onRemove,
  children,
}: CollapsibleItemProps) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(name === '');
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <View style={[styles.item, { borderColor: colors.track }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={{ backgroundColor: colors.card }}
      >
        <RowContent
          title={name || placeholderName}
          subtitle={summary}
          trailing={<Chevron size={20} color={colors.secondaryText} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          {children}
          {onRemove && (
            <PillButton
              variant="dangerText"
              Icon={TrashIcon}
              label={removeLabel}
              onPress={onRemove}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  fields: { gap: SPACING.md, padding: SPACING.md },
});
