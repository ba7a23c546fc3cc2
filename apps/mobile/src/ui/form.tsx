import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@retail-merchant/core';
import { useState } from 'react';
import {
  get,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { Choices, type ChoicesProps } from './Choices';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

interface FormOptions<Values extends FieldValues, Parsed> {
  /** Name the fields as the call's input does, and the server's errors find their fields too. */
  schema: z.ZodType<Parsed, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  save(parsed: NoInfer<Parsed>): Promise<unknown>;
}

/** A form that is checked by the contract's own rules, and that keeps what was typed whatever goes wrong. */
export function useSavingForm<Values extends FieldValues, Parsed>({
  schema,
  initial,
  save,
}: FormOptions<Values, Parsed>) {
  // `useForm` changes one object in place, so the compiler would keep its first `isSaving` and `isEdited` for good.
  'use no memo';
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues: initial });
  const [failure, setFailure] = useState<string>();

  async function trySaving(parsed: Parsed) {
    setFailure(undefined);
    try {
      await save(parsed);
    } catch (error) {
      const fields = Object.entries((error instanceof Refusal && error.data?.fields) || {});
      const typedIn = fields.filter(([path]) => typeof get(form.getValues(), path) === 'string');
      typedIn.forEach(([path, message], at) =>
        form.setError(path as FieldPath<Values>, { message }, { shouldFocus: at === 0 }),
      );
      if (typedIn.length === 0) setFailure((error as Error).message);
    }
  }

  return {
    form,
    control: form.control,
    submit: () => form.handleSubmit(trySaving, () => setFailure(undefined))(),
    isSaving: form.formState.isSubmitting,
    isEdited: form.formState.isDirty,
    /** What went wrong, where it belongs to no one field. */
    failure,
  };
}

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange'>;

export function FormSelect<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<SelectFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return <SelectField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormChoices<Values extends FieldValues, Parsed>({
  control,
  name,
  onChosen,
  ...props
}: Bound<Values, Parsed> & Unbound<ChoicesProps<string>> & { onChosen?(): void }) {
  const { field } = useController({ control, name });
  function choose(value: string) {
    if (value !== field.value) onChosen?.();
    field.onChange(value);
  }
  return <Choices {...props} value={field.value} onChange={choose} />;
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<DateFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return <DateField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormToggle<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed> & Unbound<ToggleProps>) {
  const { field } = useController({ control, name });
  return <Toggle {...props} value={field.value} onChange={field.onChange} />;
}
