import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

export interface FieldFrameProps {
  label?: string;
  helpText?: string;
  errorText?: string;
}

/** Shows a label above an input, and its error or help text below it. */
export function FieldFrame({
  label,
  helpText,
  errorText,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <View style={styles.frame}>
      {label ? <Typography variant="label">{label}</Typography> : null}
      {children}
      {errorText ? (
        <Typography variant="caption" tone="errorText" role="alert">
          {errorText}
        </Typography>
      ) : null}
      {helpText && !errorText ? (
        <Typography variant="caption">{helpText}</Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
});
