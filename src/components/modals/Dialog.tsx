import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { ButtonRow } from '../buttons/ButtonRow';
import { PillButton } from '../buttons/PillButton';
import { Typography } from '../texts/Typography';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  closeLabel?: string;
  /** A button beside the close button. */
  action?: ReactNode;
  /** Prevents closing while an action that cannot be cancelled is running. */
  isBusy?: boolean;
  onClose(): void;
}

/** A centred dialog that is visible while it is mounted. */
export function Dialog({
  title,
  message,
  closeLabel,
  action,
  isBusy,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dialogStyle = {
    backgroundColor: colors.dialog,
    borderColor: colors.separator,
    marginTop: insets.top + SPACING.lg,
    marginBottom: insets.bottom + SPACING.lg,
  };

  function requestClose() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.dialog, dialogStyle]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Typography variant="heading" role="heading" isCentered>
              {title}
            </Typography>
            {message ? (
              <Typography tone="secondaryText" isCentered>
                {message}
              </Typography>
            ) : null}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ButtonRow>
              <PillButton
                variant="secondary"
                label={closeLabel ?? t('common.ok')}
                disabled={isBusy}
                onPress={onClose}
              />
              {action}
            </ButtonRow>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderRadius: RADII.dialog,
    overflow: 'hidden',
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  buttons: { padding: SPACING.lg },
});
