import { useTranslation } from 'react-i18next';
import type { AttendanceCounts } from '../../../domain/schemas/event';
import { Typography } from './Typography';

interface CountTextProps {
  counts: AttendanceCounts;
  variant?: 'label' | 'title';
}

export function CountText({ counts, variant = 'label' }: CountTextProps) {
  const { t } = useTranslation();
  const { checkedInCount, expectedCount } = counts;
  return (
    <Typography
      variant={variant}
      aria-label={t('counts.label', { checkedInCount, expectedCount })}
    >
      {t('counts.ratio', { checkedInCount, expectedCount })}
    </Typography>
  );
}
