import { ActivityIndicator } from 'react-native';
import { ChevronRightIcon } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { Touchable } from '../buttons/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

interface LinkRowProps extends RowContentProps {
  isLoading?: boolean;
  onPress(): void;
}

export function LinkRow({ isLoading, onPress, ...contentProps }: LinkRowProps) {
  const { secondaryText } = useColors();
  const trailing = isLoading ? (
    <ActivityIndicator color={secondaryText} />
  ) : (
    <ChevronRightIcon size={20} color={secondaryText} />
  );
  return (
    <Touchable aria-busy={isLoading} onPress={onPress}>
      <RowContent trailing={trailing} {...contentProps} />
    </Touchable>
  );
}
