import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useColors } from '../../hooks/use-colors';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh(): Promise<unknown>;
}

/** Forwards its other props, because a ScrollView on Android passes itself as the child. */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps) {
  const colors = useColors();
  const { runAction, isRunning } = useAsyncAction();
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={() => runAction(onRefresh)}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
