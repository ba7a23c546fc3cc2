import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useColors, type Ink } from './theme';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  type?: keyof typeof TYPE;
  ink?: Ink;
  align?: 'center' | 'right';
  /** Tabular figures that never shrink or wrap, for money and counts. */
  figure?: boolean;
}

export function Text({ type = 'body', ink = 'text', align, figure, ...props }: TextProps) {
  const color = useColors()[ink];
  const style = [styles[type], figure ? styles.figure : styles.words, { color, textAlign: align }];
  return <NativeText maxFontSizeMultiplier={2} style={style} {...props} />;
}

const styles = StyleSheet.create({ ...TYPE, figure: { fontVariant: ['tabular-nums'] }, words: { flexShrink: 1 } });
