import { StyleSheet } from 'react-native';
import { SPACING } from '../../themes/theme';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  spaced: { gap: SPACING.lg, paddingTop: SPACING.md },
});

/** The props of a screen's ScrollView. */
export const SCROLL_PROPS = {
  contentContainerStyle: [styles.content, styles.spaced],
  keyboardShouldPersistTaps: 'handled' as const,
};

/** The props of a screen's FlatList. Rows space themselves, because a gap distorts virtualized offsets. */
export const LIST_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
