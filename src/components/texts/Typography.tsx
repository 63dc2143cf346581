import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../../hooks/use-colors';

type TextTone = 'text' | 'secondaryText' | 'accentText' | 'errorText';

interface TypographyProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  /** Overrides `tone` for text on a fill. */
  color?: string;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone = variant === 'caption' ? 'secondaryText' : 'text',
  color,
  isCentered,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[
        variants[variant],
        { color: color ?? colors[tone] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
