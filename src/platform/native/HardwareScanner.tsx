import { useEffect, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import type { HardwareScannerProps } from '../hardware-scanner';

/** These types stop the input method from composing or correcting the text. */
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/**
 * The native input ignores clear() once the next code has begun to arrive, so its
 * text can hold several codes. A code is the text that follows the submitted prefix.
 */
export function HardwareScanner({
  isActive,
  onCodeScanned,
}: HardwareScannerProps) {
  const inputRef = useRef<TextInput>(null);
  const submittedPrefixRef = useRef('');
  const isReceivingCodeRef = useRef(false);
  const [submitCount, setSubmitCount] = useState(0);

  // clear() takes effect only after TextInput has rendered the last change event.
  useEffect(() => {
    if (!isReceivingCodeRef.current) {
      inputRef.current?.clear();
    }
  }, [submitCount]);

  function handleChangeText(text: string) {
    const prefix = submittedPrefixRef.current;
    const isAppended = text.length > prefix.length && text.startsWith(prefix);
    if (!isAppended) {
      submittedPrefixRef.current = '';
    }
    isReceivingCodeRef.current = true;
  }

  function handleSubmit({
    nativeEvent: { text },
  }: TextInputSubmitEditingEvent) {
    const scannedText = text.slice(submittedPrefixRef.current.length);
    submittedPrefixRef.current = text;
    isReceivingCodeRef.current = false;
    setSubmitCount(count => count + 1);
    if (scannedText) {
      onCodeScanned(scannedText);
    }
  }

  if (!isActive) {
    return null;
  }
  return (
    <TextInput
      ref={inputRef}
      testID="hardware-scanner-input"
      style={styles.input}
      autoFocus
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      accessible={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      onChangeText={handleChangeText}
      onSubmitEditing={handleSubmit}
      onBlur={() => inputRef.current?.focus()}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view whose size is zero.
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
