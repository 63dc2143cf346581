import { ShareIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAdapters } from '../../hooks/use-services';
import { FailureNotice } from '../feedback/FailureNotice';
import { PillButton } from './PillButton';

interface ShareButtonProps {
  label: string;
  text: string;
}

export function ShareButton({ label, text }: ShareButtonProps) {
  const { shareSheet } = useAdapters();
  const { runAction, failureCode } = useAsyncAction();
  return (
    <>
      <FailureNotice failureCode={failureCode} />
      <PillButton
        Icon={ShareIcon}
        label={label}
        onPress={() => runAction(() => shareSheet.shareText(text))}
      />
    </>
  );
}
