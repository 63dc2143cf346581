import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../redux/failure-code';
import { Notice } from './Notice';

export type FailureTexts = Partial<Record<FailureCode, string>>;

interface FailureNoticeProps {
  failureCode: FailureCode | null;
  /** Replace the general text of a code. */
  texts?: FailureTexts;
}

export function FailureNotice({ failureCode, texts }: FailureNoticeProps) {
  const { t } = useTranslation();
  if (!failureCode) {
    return null;
  }
  // A newer server can send a code that has no text here.
  const generalText = t([`failures.${failureCode}`, 'failures.unexpected']);
  return <Notice isError text={texts?.[failureCode] ?? generalText} />;
}
