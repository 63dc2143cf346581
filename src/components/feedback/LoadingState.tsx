import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface LoadingStateProps {
  text?: string;
}

export function LoadingState({ text }: LoadingStateProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <Typography tone="secondaryText" isCentered>
        {text ?? t('common.loading')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
