import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

const REFOCUS_MS = 500;

/** A phone gives key presses only to a text field, so an unseen one listens whenever no other has the focus. */
export function KeyboardScanner({ onScan }: { onScan(code: string): void }) {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    const listen = () => {
      if (!TextInput.State.currentlyFocusedInput() && !Keyboard.isVisible()) input.current?.focus();
    };
    const timer = setInterval(listen, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <TextInput
      ref={input}
      testID="keyboard-scanner"
      aria-hidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text.trim()) onScan(text.trim());
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
