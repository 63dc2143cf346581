import { useTranslation } from 'react-i18next';
import { CloudOffIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface RequestStateProps {
  hasFailed: boolean;
  onRetry(): Promise<unknown>;
}

/** Stands in for server data that has not arrived: it is loading, or its request failed. */
export function RequestState({ hasFailed, onRetry }: RequestStateProps) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  if (!hasFailed) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      Icon={CloudOffIcon}
      title={t('common.loadFailed')}
      message={t('failures.offline')}
    >
      <PillButton
        label={t('common.retry')}
        isLoading={isRunning}
        onPress={() => runAction(onRetry)}
      />
    </EmptyState>
  );
}
