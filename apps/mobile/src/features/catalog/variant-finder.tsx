import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { useIsFocused } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useMemo, useState } from 'react';
import { useDevice, useDeviceCatalog, useIsOnline } from '@/data';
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

const RESULTS_PER_PAGE = 60;

interface FinderOptions {
  /** False where the screen shows something else until there is a search, which saves sorting the catalog. */
  listsAll?: boolean;
  onScanned(variant: ListedVariant): void;
}

/** Finds a variant by search, by camera or by a keyboard-type scanner. The screen places `bar` and `camera`. */
export function useVariantFinder({ listsAll = true, onScanned }: FinderOptions) {
  const [search, setSearch] = useState('');
  const [isScanning, setScanning] = useState(false);
  const isFocused = useIsFocused();
  const isSearching = search.trim() !== '';
  const device = useDevice();
  const catalog = useDeviceCatalog((view) => (isSearching || listsAll ? view : undefined));
  const [limit, setLimit] = useState(RESULTS_PER_PAGE);
  const found = useMemo(
    () => (catalog?.isComplete ? catalog.search(search, limit) : undefined),
    [catalog, search, limit],
  );

  async function lookUp(code: string) {
    const { isComplete, lookUp: known } = device.catalog.getState();
    // A product that was added a moment ago may not have arrived yet.
    if (!isComplete || (known(code).length === 0 && useIsOnline.getState())) await device.sync();
    return device.catalog.getState().lookUp(code);
  }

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
    // As a transition, so that drawing results never holds up a scanner's next key.
    onPause: (text) => startTransition(() => setSearch(text)),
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
    results: {
      data: found,
      error: catalog?.failure ?? null,
      isFetching: false,
      refetch: device.sync,
      loadMore: () => void (found?.length === limit && setLimit(limit + RESULTS_PER_PAGE)),
      isLoadingMore: false,
    },
    isSearching,
    scan,
    clearSearch,
  };
}

export function NoMatch() {
  return <Empty icon={Search} title="Nothing matches" hint="Try fewer words, or part of the SKU." />;
}
