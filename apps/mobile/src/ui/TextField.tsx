import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, RADIUS, SIZE, space, TYPE, useColors } from './theme';

interface FieldFrameProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

/** A label above a control, and its error or hint beside it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap={1.5}>
      <Text type="label">{label}</Text>
      {children}
      {!!(error ?? hint) && (
        <Text type="caption" ink={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A field with no label over it, which must then be named with `aria-label`. */
export function Input({ leading, trailing, invalid, ...props }: InputProps) {
  const [styles, colors] = [useInputStyles(), useColors()];
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        props.editable === false && styles.locked,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldFrameProps & InputProps;

export function TextField({ label, hint, error, ...input }: TextFieldProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input aria-label={label} invalid={!!error} {...input} />
    </FieldFrame>
  );
}

/** For codes, addresses and passwords, which a keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function SearchField({ label, ...input }: { label: string } & InputProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      maxLength={200}
      {...VERBATIM}
      leading={<Icon of={Search} />}
      trailing={
        !!input.value && (
          <IconButton label="Clear search" icon={X} ink="muted" onPress={() => input.onChangeText?.('')} />
        )
      }
      {...input}
    />
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  locked: { backgroundColor: colors.sunken, borderColor: colors.rule },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: space(3), marginRight: -space(1) },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    // The box shows focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: space(22), paddingTop: space(3), textAlignVertical: 'top' },
}));
