import { variantsMatching } from '@retail-merchant/core/catalog';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { useIsFocused } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { callServer, useList } from '@/data';
import { buzz } from '@/device/buzz';
import { KeyboardScanner } from '@/device/KeyboardScanner';
import { ask, BandContent, Column, Empty, IconButton, Row, SearchField, toast, toastFailure } from '@/ui';
import { ScanPanel, useScannerAwareField } from '../scanning';

/** Where several variants share a code, the person says which. */
async function whichOf(matches: ListedVariant[]) {
  if (matches.length < 2) return matches[0];
  const answers = matches.map((variant) => ({ label: `${variantName(variant)} (${variant.sku})`, value: variant }));
  return ask({ title: 'Which one is it?', message: 'These share that barcode.', answers });
}

const lookUp = async (code: string) => (await callServer('variants.lookup', { code })).items;

interface FinderOptions {
  onScanned(variant: ListedVariant): void;
  /** Lists the whole catalog while nothing is typed. */
  listsAll?: boolean;
}

/** Finds a variant by search, by camera or by a keyboard-type scanner. The screen places `bar` and `camera`. */
export function useVariantFinder({ onScanned, listsAll = false }: FinderOptions) {
  const [search, setSearch] = useState('');
  const [isScanning, setScanning] = useState(false);
  const isFocused = useIsFocused();
  const isSearching = search.trim() !== '';
  const products = useList('products.list', { search }, { enabled: listsAll || isSearching, keepPrevious: true });

  async function take(code: string, onUnknown: () => void) {
    try {
      const matches = await lookUp(code);
      if (matches.length === 0) return onUnknown();
      const variant = await whichOf(matches);
      if (!variant) return;
      clearSearch();
      onScanned(variant);
    } catch (error) {
      buzz('error');
      toastFailure(error);
    }
  }

  const scan = (code: string) =>
    void take(code, () => {
      buzz('error');
      toast({ tone: 'danger', title: `No product has the code ${code}` });
    });

  // Enter after typing takes an exact SKU, and otherwise leaves the results standing.
  const field = useScannerAwareField({
    onTyped: setSearch,
    onScan: scan,
    onEnter: (text) => void take(text, () => undefined),
  });

  function clearSearch() {
    setSearch('');
    field.forgetDraft();
  }

  const bar = (
    <BandContent>
      <Row gap={2}>
        <Column grow>
          <SearchField label="Search name, SKU or barcode" value={field.draft ?? search} {...field.props} />
        </Column>
        <IconButton
          label={isScanning ? 'Stop scanning' : 'Scan'}
          icon={isScanning ? X : ScanBarcode}
          onPress={() => setScanning(!isScanning)}
        />
      </Row>
      {isFocused && <KeyboardScanner onScan={scan} />}
    </BandContent>
  );

  return {
    bar,
    camera: isScanning && <ScanPanel onScan={scan} />,
    results: { ...products, data: products.data?.flatMap((product) => variantsMatching(product, search)) },
    isSearching,
    scan,
    clearSearch,
  };
}

export function NoMatch() {
  return <Empty icon={Search} title="Nothing matches" hint="Try fewer words, or part of the SKU." />;
}
