import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useOpenSheets } from './open-sheets';

const REFOCUS_MS = 500;

/** A phone gives key presses only to a text field, so an unseen one listens whenever no other has the focus. */
export function KeyboardScanner({ onScan }: { onScan(code: string): void }) {
  const input = useRef<TextInput>(null);
  // Under a sheet it would take the focus from the sheet's own fields and from a screen reader.
  const isCovered = useOpenSheets((ids) => ids.length > 0);
  useEffect(() => {
    if (isCovered) return;
    const listen = () => {
      if (!TextInput.State.currentlyFocusedInput() && !Keyboard.isVisible()) input.current?.focus();
    };
    const timer = setInterval(listen, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [isCovered]);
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
