import { contract, LIMITS } from '@retail-merchant/core';
import { variantsMatching } from '@retail-merchant/core/catalog';
import type { DraftLine } from '@retail-merchant/core/chat';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { callServer, useFormat, useList } from '@/data';
import {
  Chip,
  Column,
  FormSheet,
  FormText,
  ListRow,
  Notice,
  PagedList,
  Row,
  Rule,
  SearchField,
  Sheet,
  Stepper,
  useSavingForm,
} from '@/ui';
import { NoMatch, VariantRow } from '../../catalog';

/** A changed line, or null where it is taken out. */
export function DraftLineRow({ line, onChange }: { line: DraftLine; onChange(line: DraftLine | null): void }) {
  const { money } = useFormat();
  const { said, qty, candidates, doubt } = line;
  const [variant] = candidates;
  const name = variant ? variantName(variant) : said;
  const setQuantity = (wanted: number) => onChange({ ...line, qty: Math.min(wanted || 1, LIMITS.unitsPerLine) });
  return (
    <>
      <ListRow
        title={name}
        subtitle={
          variant &&
          [
            money(variant.priceCents),
            variant.tracked && variant.stock < qty && `only ${variant.stock} in stock`,
            said && `“${said}”`,
          ]
            .filter(Boolean)
            .join(' · ')
        }
        trailing={
          variant && (
            <Stepper
              of={name}
              value={String(qty)}
              onChangeText={(text) => setQuantity(Math.abs(parseInt(text, 10)))}
              onStep={(step) => (qty + step === 0 ? onChange(null) : setQuantity(qty + step))}
            />
          )
        }
      />
      {doubt && (
        <>
          <Column pad={3} gap={2}>
            <Notice tone="warning">{doubt}</Notice>
            <Row gap={2} wrap>
              {candidates.map((candidate) => (
                <Chip
                  key={candidate.id}
                  icon={candidate === variant ? Check : undefined}
                  label={variantName(candidate)}
                  onPress={() => onChange({ ...line, candidates: [candidate], doubt: null })}
                />
              ))}
              <Chip label="Leave it out" onPress={() => onChange(null)} />
            </Row>
          </Column>
          <Rule />
        </>
      )}
    </>
  );
}

export function ItemSheet({
  title = 'Add item',
  onPick,
  onClose,
}: {
  title?: string | undefined;
  onPick(variant: ListedVariant): void;
  onClose(): void;
}) {
  const [search, setSearch] = useState('');
  const products = useList('products.list', { search }, { keepPrevious: true });
  function pick(variant: ListedVariant) {
    onPick(variant);
    onClose();
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Column pad={4}>
        <SearchField label="Search name, SKU or barcode" value={search} onChangeText={setSearch} />
      </Column>
      <PagedList
        from={{ ...products, data: products.data?.flatMap((product) => variantsMatching(product, search)) }}
        keyOf={(variant) => variant.id}
        empty={<NoMatch />}
        row={(variant) => <VariantRow variant={variant} onPress={() => pick(variant)} />}
      />
    </Sheet>
  );
}

export function PasteSheet({
  customerId,
  onRead,
  onClose,
}: {
  customerId: string | undefined;
  onRead(lines: DraftLine[]): void;
  onClose(): void;
}) {
  const form = useSavingForm({
    schema: contract['chat.draftOrder'].input,
    initial: { text: '', customerId },
    async save(request) {
      onRead((await callServer('chat.draftOrder', request)).items);
      onClose();
    },
  });
  return (
    <FormSheet title="Paste a list" action="Read it" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="text"
        label="List"
        placeholder="2 red tees medium and a blue mug"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
