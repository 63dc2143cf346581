import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar } from 'react-native';
import { TriangleAlertIcon } from '../../constants/icons';
import { PillButton } from '../buttons/PillButton';
import { Screen } from '../layout/Screen';
import { SCROLL_PROPS } from '../layout/scroll-props';
import { EmptyState } from './EmptyState';

interface FatalErrorViewProps {
  cause: 'crash' | 'startup' | 'newerFormat';
  onRetry(): void;
}

/** Always dark, because it renders outside the store that holds the theme setting. */
export function FatalErrorView({ cause, onRetry }: FatalErrorViewProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusBar barStyle="light-content" />
      <ScrollView {...SCROLL_PROPS}>
        <EmptyState
          Icon={TriangleAlertIcon}
          title={t('fatalError.title')}
          message={t(`fatalError.${cause}`)}
        >
          <PillButton label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
