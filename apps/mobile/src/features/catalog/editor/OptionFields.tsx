import { LIMITS } from '@retail-merchant/core';
import { combinationCount, productFields } from '@retail-merchant/core/catalog';
import { indexBy } from '@retail-merchant/core/collections';
import { fold } from '@retail-merchant/core/text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { newId } from '@/device/ids';
import { Button, Chip, Column, FormText, IconButton, Row, Rule, Section } from '@/ui';
import type { EditorForm, EditorValues } from './values';

type Options = EditorValues['options'];

const EXAMPLES = [
  { name: 'Size', values: 'S, M, L' },
  { name: 'Color', values: 'Red, Blue' },
  { name: 'Style', values: 'Plain, Striped' },
];

// A comma between digits is a decimal mark, as in size 38,5.
const splitValues = (typed: string) =>
  typed
    .split(/,(?!\d)|(?<!\d),/)
    .map((value) => value.trim())
    .filter(Boolean);

export function OptionFields({ form, onChange }: { form: EditorForm; onChange(options: Options): void }) {
  const { control } = form;
  const options = useWatch({ control, name: 'options' });
  const changed = (at: number, change: Partial<Options[number]>) =>
    form.getValues('options').map((option, position) => (position === at ? { ...option, ...change } : option));

  function addValues(at: number) {
    const { values, nextValue } = form.getValues(`options.${at}`);
    const typed = splitValues(nextValue).filter((value) => !values.some((known) => fold(known) === fold(value)));
    const next = changed(at, { values: [...values, ...indexBy(typed, fold).values()], nextValue: '' });
    const message =
      combinationCount(next) > LIMITS.variantsPerProduct
        ? `That would make ${combinationCount(next)} variants. A product can have at most ${LIMITS.variantsPerProduct}.`
        : productFields.optionValue.array().safeParse(typed).error?.issues[0]?.message;
    if (message) form.setError(`options.${at}.nextValue`, { message });
    else onChange(next);
  }

  return (
    <Section
      title="Options"
      hint="For a product that comes in sizes, colors or styles. Each combination gets its own SKU and stock."
    >
      {options.map(({ key, values }, at) => (
        <Column key={key} gap={3}>
          <FormText
            control={control}
            name={`options.${at}.name`}
            label={`Option ${at + 1}`}
            placeholder={EXAMPLES[at]?.name}
            trailing={
              <IconButton
                label={`Remove option ${at + 1}`}
                icon={Trash}
                ink="muted"
                onPress={() => onChange(form.getValues('options').filter((option) => option.key !== key))}
              />
            }
          />
          <FormText
            control={control}
            name={`options.${at}.nextValue`}
            label="Values"
            aria-label={`Values of option ${at + 1}`}
            placeholder={EXAMPLES[at]?.values}
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => addValues(at)}
            trailing={
              <IconButton label={`Add to option ${at + 1}`} icon={Plus} ink="accent" onPress={() => addValues(at)} />
            }
          />
          {values.length > 0 && (
            <Row gap={2} wrap>
              {values.map((value) => (
                <Chip
                  key={value}
                  removable
                  label={value}
                  onPress={() => onChange(changed(at, { values: values.filter((other) => other !== value) }))}
                />
              ))}
            </Row>
          )}
          {at < LIMITS.optionsPerProduct - 1 && <Rule />}
        </Column>
      ))}
      {options.length < LIMITS.optionsPerProduct && (
        <Button
          kind="quiet"
          icon={Plus}
          label="Add option"
          onPress={() =>
            onChange([...form.getValues('options'), { key: newId(), name: '', values: [], nextValue: '' }])
          }
        />
      )}
    </Section>
  );
}
