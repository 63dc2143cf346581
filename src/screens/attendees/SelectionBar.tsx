import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckInAction } from '../../../domain/schemas/check-in';
import type { Session } from '../../../domain/schemas/event';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { Typography } from '../../components/texts/Typography';
import { XIcon } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { SPACING } from '../../themes/theme';
import { BulkActionDialog } from './BulkActionDialog';

interface SelectionBarProps {
  session: Session;
  codeHashes: ReadonlySet<string>;
  onSelectAll(): void;
  onClear(): void;
}

export function SelectionBar({
  session,
  codeHashes,
  onSelectAll,
  onClear,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [action, setAction] = useState<CheckInAction | null>(null);
  return (
    <View style={[styles.bar, { borderColor: colors.separator }]}>
      <View style={styles.summary}>
        <IconButton Icon={XIcon} label={t('bulk.clear')} onPress={onClear} />
        <Typography variant="label" style={styles.count}>
          {t('bulk.selectedCount', { count: codeHashes.size })}
        </Typography>
        <PillButton
          variant="text"
          isCompact
          label={t('bulk.selectAll')}
          onPress={onSelectAll}
        />
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          <PillButton
            variant="secondary"
            label={t('attendee.actions.out')}
            onPress={() => setAction('out')}
          />
          <PillButton
            label={t('attendee.actions.in')}
            onPress={() => setAction('in')}
          />
        </ButtonRow>
      </View>
      {action && (
        <BulkActionDialog
          command={{ action, session, codeHashes: [...codeHashes] }}
          onCancel={() => setAction(null)}
          onDone={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: SPACING.xs,
  },
  count: { flexGrow: 1 },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
