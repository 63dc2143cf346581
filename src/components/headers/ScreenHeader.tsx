import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArrowLeftIcon } from '../../constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../texts/Typography';

interface ScreenHeaderProps extends PropsWithChildren {
  /** Shown unless the header has children. */
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  trailing,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? (
          <IconButton
            Icon={ArrowLeftIcon}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.center}>
        {children ?? (
          <Typography variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  side: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
