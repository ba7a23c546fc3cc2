import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { INKS, makeStyles, TYPE, type Ink } from './theme';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  type?: keyof typeof TYPE;
  ink?: Ink;
  align?: 'center' | 'right';
  /** Tabular figures that never shrink or wrap, for money and counts. */
  figure?: boolean;
}

export function Text({ type = 'body', ink = 'text', align, figure, ...props }: TextProps) {
  const style = [styles[type], figure ? styles.figure : styles.words, useInks()[ink], align && styles[align]];
  return <NativeText maxFontSizeMultiplier={2} style={style} {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  figure: { fontVariant: ['tabular-nums'] },
  words: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useInks = makeStyles((colors) => Object.fromEntries(INKS.map((ink) => [ink, { color: colors[ink] }])));
