import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useCan, useStore } from '@/data';
import { Column, FormText, FormToggle, Halves, IconButton, Row, Rule, Sheet, Text, VERBATIM } from '@/ui';
import { ScanPanel } from '../../scanning';
import type { EditorForm } from './values';

interface Place {
  form: EditorForm;
  at: number;
  /** Tells this variant's fields from the others' for a screen reader. */
  title?: string;
}

type TextName = 'sku' | 'barcode' | 'priceCents' | 'costCents' | 'stock' | 'lowStockThreshold';

const field = ({ form, at, title }: Place, name: TextName, label: string) => ({
  control: form.control,
  name: `variants.${at}.${name}` as const,
  label,
  'aria-label': title ? `${label} of ${title}` : label,
});

/** The fields of a product that has no options. Its price stands at the top of the editor. */
export function OnlyVariantFields({ form }: { form: EditorForm }) {
  const place = { form, at: 0 };
  return (
    <>
      <StockFields {...place} />
      <FormText {...field(place, 'sku', 'SKU')} {...VERBATIM} />
      <RarerFields {...place} />
    </>
  );
}

export function VariantFields(place: Required<Place>) {
  const { form, at, title } = place;
  const [isOpened, setOpened] = useState(false);
  const errors = useFormState({ control: form.control, name: `variants.${at}` }).errors.variants?.[at];
  const isOpen = isOpened || !!errors?.barcode || !!errors?.costCents;
  return (
    <Column gap={3}>
      {at > 0 && <Rule />}
      <Row justify="space-between">
        <Text type="strong" ink="accent">
          {title}
        </Text>
        <IconButton
          label={`Barcode, cost and tracking of ${title}`}
          icon={isOpen ? ChevronUp : ChevronDown}
          ink="muted"
          onPress={() => setOpened(!isOpen)}
        />
      </Row>
      <FormText {...field(place, 'sku', 'SKU')} {...VERBATIM} />
      <StockFields {...place} withPrice />
      {isOpen && <RarerFields {...place} />}
    </Column>
  );
}

function StockFields({ withPrice, ...place }: Place & { withPrice?: boolean }) {
  const { form, at } = place;
  const { defaultThreshold } = useStore();
  const tracked = useWatch({ control: form.control, name: `variants.${at}.tracked` });
  const mayCount = useCan()('stock') || !form.getValues(`variants.${at}.id`);
  if (!tracked && !withPrice) return null;
  return (
    <Halves>
      {withPrice && <FormText {...field(place, 'priceCents', 'Price')} inputMode="decimal" />}
      {tracked && (
        <FormText
          {...field(place, 'stock', 'Stock')}
          inputMode="numeric"
          placeholder="0"
          editable={mayCount}
          selectTextOnFocus
        />
      )}
      {tracked && (
        <FormText
          {...field(place, 'lowStockThreshold', 'Low at')}
          inputMode="numeric"
          placeholder={String(defaultThreshold)}
          selectTextOnFocus
        />
      )}
    </Halves>
  );
}

function RarerFields(place: Place) {
  const { form, at } = place;
  const [isScanning, setScanning] = useState(false);
  function scanned(code: string) {
    form.setValue(`variants.${at}.barcode`, code, { shouldDirty: true });
    setScanning(false);
  }
  return (
    <>
      <FormText
        {...field(place, 'barcode', 'Barcode')}
        {...VERBATIM}
        trailing={
          <IconButton label="Scan its label" icon={ScanBarcode} ink="accent" onPress={() => setScanning(true)} />
        }
      />
      <FormText
        {...field(place, 'costCents', 'Cost')}
        hint="What one costs you. Clerks do not see it."
        inputMode="decimal"
      />
      <FormToggle
        control={form.control}
        name={`variants.${at}.tracked`}
        label="Track stock"
        hint="Turn it off for things like gift wrap or coffee."
      />
      {isScanning && (
        <Sheet title="Scan the barcode" onClose={() => setScanning(false)}>
          <ScanPanel onScan={scanned} />
        </Sheet>
      )}
    </>
  );
}
