import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CameraOffIcon } from '../../constants/icons';
import { useAdapters } from '../../hooks/use-services';

interface CameraProblemProps {
  /** False means that the camera is missing or failed to start. */
  isDenied: boolean;
  onRetry(): void;
}

export function CameraProblem({ isDenied, onRetry }: CameraProblemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemUi } = useAdapters();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always"
    >
      <EmptyState
        Icon={CameraOffIcon}
        title={t(isDenied ? 'scanner.deniedTitle' : 'scanner.unavailableTitle')}
        message={t(
          isDenied ? 'scanner.deniedMessage' : 'scanner.unavailableMessage',
        )}
      >
        {isDenied ? (
          <PillButton
            label={t('scanner.openSettings')}
            onPress={() => systemUi.openAppSettings()}
          />
        ) : (
          <PillButton label={t('common.retry')} onPress={onRetry} />
        )}
        <PillButton
          variant="text"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
