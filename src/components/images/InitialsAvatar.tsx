import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII } from '../../themes/theme';
import { Typography } from '../texts/Typography';

export const AVATAR_SIZE = 40;

interface InitialsAvatarProps {
  name: string;
  isLarge?: boolean;
}

/** Returns the first code point of the first word and of the last word. */
function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function InitialsAvatar({ name, isLarge }: InitialsAvatarProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors.track },
      ]}
    >
      <Typography
        variant={isLarge ? 'title' : 'label'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  large: { width: 64, height: 64 },
});
