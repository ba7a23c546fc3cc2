import type { Product } from '@retail-merchant/core/catalog';
import { countOf } from '@retail-merchant/core/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat, useSnapshot, useStore } from '@/data';
import {
  Button,
  FormSelect,
  FormText,
  goBack,
  LoadingScreen,
  Notice,
  Page,
  Screen,
  Section,
  toast,
  useLeaveGuard,
  useSavingForm,
} from '@/ui';
import { CategorySuggestions, useTaxRateChoices } from '../fields';
import { OptionFields } from './OptionFields';
import { PhotoField } from './PhotoField';
import { useSaveProduct } from './useSaveProduct';
import { useVariants } from './useVariants';
import { editorSchema, valuesOf, type EditorForm } from './values';
import { OnlyVariantFields, VariantFields } from './VariantFields';

export function EditProductScreen({ id }: { id: string }) {
  const product = useSnapshot('products.get', { id });
  if (product.data) return <ProductEditor opened={product.data} />;
  return <LoadingScreen title="Edit product" back="/products" from={product} />;
}

export function ProductEditor({ opened }: { opened?: Product }) {
  const { currency, tax } = useStore();
  const taxRates = useTaxRateChoices();
  const format = useFormat();
  const [{ schema, initial }] = useState(() => ({
    schema: editorSchema(currency),
    initial: valuesOf(opened, format, tax),
  }));
  const [isUploading, setUploading] = useState(false);
  const saveProduct = useSaveProduct(opened);
  const { form, control, submit, isSaving, isEdited, failure } = useSavingForm({
    schema,
    initial,
    async save(draft) {
      const saved = await saveProduct(draft);
      if (!saved) return;
      toast({ title: `${saved.name} is saved` });
      leave(() => goBack('/products'));
    },
  });
  const leave = useLeaveGuard(isEdited);
  const variants = useVariants(form, initial);
  const isPlain = variants.fields.length === 1 && variants.fields[0]?.optionValues.length === 0;

  const footer = (
    <>
      <Notice>{failure}</Notice>
      <Button label={isUploading ? 'Uploading photos…' : 'Save'} busy={isSaving || isUploading} onPress={submit} />
    </>
  );
  return (
    <Screen title={opened ? 'Edit product' : 'New product'} back="/products" footer={footer}>
      <Page>
        <Section>
          <FormText control={control} name="name" label="Name" onChangeText={variants.followName} />
          {isPlain ? (
            <FormText
              key="own"
              control={control}
              name="variants.0.priceCents"
              label={`Price (${currency})`}
              inputMode="decimal"
            />
          ) : (
            <FormText
              key="base"
              control={control}
              name="basePrice"
              label={`Base price (${currency})`}
              hint="Variants follow it until you give them their own."
              inputMode="decimal"
              onChangeText={variants.followBasePrice}
            />
          )}
          {taxRates.length > 0 && <FormSelect control={control} name="taxRateId" label="Tax rate" choices={taxRates} />}
          <PhotoField form={form} onUploading={setUploading} />
          <CategoryField form={form} />
          <FormText control={control} name="description" label="Description" multiline />
        </Section>
        <OptionFields form={form} onChange={variants.setOptions} />
        {isPlain ? (
          <Section title="Stock and codes">
            <OnlyVariantFields key={variants.fields[0]?.key} form={form} />
          </Section>
        ) : (
          <Section title={countOf(variants.fields.length, 'variant')}>
            {variants.fields.map(({ key, optionValues, sku }, at) => (
              <VariantFields key={key} form={form} at={at} title={optionValues.join(' / ') || sku} />
            ))}
          </Section>
        )}
      </Page>
    </Screen>
  );
}

function CategoryField({ form }: { form: EditorForm }) {
  const typed = useWatch({ control: form.control, name: 'category' });
  return (
    <>
      <FormText control={form.control} name="category" label="Category" />
      <CategorySuggestions typed={typed} onPick={(name) => form.setValue('category', name, { shouldDirty: true })} />
    </>
  );
}
