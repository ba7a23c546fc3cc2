import { LIMITS } from '@retail-merchant/core';
import type { Product } from '@retail-merchant/core/catalog';
import { countOf, foldLoosely } from '@retail-merchant/core/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat, useList, useSnapshot, useStore } from '@/data';
import {
  Button,
  FormText,
  goBack,
  Loaded,
  Notice,
  Page,
  Suggestions,
  Screen,
  Section,
  toast,
  useLeaveGuard,
  useSavingForm,
} from '@/ui';
import { OptionFields } from './OptionFields';
import { PhotoField } from './PhotoField';
import { useSaveProduct } from './useSaveProduct';
import { useVariants } from './useVariants';
import { editorSchema, valuesOf, type EditorForm } from './values';
import { OnlyVariantFields, VariantFields } from './VariantFields';

export function EditProductScreen({ id }: { id: string }) {
  const product = useSnapshot('products.get', { id });
  if (product.data) return <ProductEditor opened={product.data} />;
  return (
    <Screen title="Edit product" back="/products">
      <Loaded from={product}>{() => null}</Loaded>
    </Screen>
  );
}

export function ProductEditor({ opened }: { opened?: Product }) {
  const { currency } = useStore();
  const format = useFormat();
  const [{ schema, initial }] = useState(() => ({ schema: editorSchema(currency), initial: valuesOf(opened, format) }));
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

const SUGGESTED_CATEGORIES = 6;

/** Offers the categories in use, so that one is not spelled three ways. */
function CategoryField({ form }: { form: EditorForm }) {
  const typed = useWatch({ control: form.control, name: 'category' });
  const known = useList('products.categories', { limit: LIMITS.pageRows }).data ?? [];
  const offered = known.filter(({ name }) => name !== typed && foldLoosely(name).includes(foldLoosely(typed)));
  return (
    <>
      <FormText control={form.control} name="category" label="Category" />
      <Suggestions
        of={offered.slice(0, SUGGESTED_CATEGORIES).map(({ name }) => name)}
        onPick={(name) => form.setValue('category', name, { shouldDirty: true })}
      />
    </>
  );
}
