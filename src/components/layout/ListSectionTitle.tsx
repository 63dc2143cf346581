import { StyleSheet } from 'react-native';
import { SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface ListSectionTitleProps {
  title: string;
}

export function ListSectionTitle({ title }: ListSectionTitleProps) {
  return (
    <Typography variant="heading" role="heading" style={styles.title}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
});
