import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Loaded, Loading, type Loadable } from './states';

interface ListProps<Item> {
  keyOf(item: Item): string;
  row(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  columns?: number;
  onEndReached?: () => void;
}

/** An iPhone's number pad has no key that closes it. */
const KEYBOARD_DISMISS = Platform.select({ ios: 'on-drag' as const });

/** Draws only the rows in view, however many there are. */
export function List<Item>({
  items,
  keyOf,
  row,
  header,
  footer,
  empty,
  columns,
  onEndReached,
}: ListProps<Item> & { items: readonly Item[] }) {
  if (items.length === 0 && empty && !header) return empty;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => row(item)}
      numColumns={columns}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS}
      // New rows arrive at the top, and should be seen arriving.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const SHORT_ROWS = 20;

/** For lists that are short as a rule, such as a cart. Measuring which rows are in view costs more than drawing a few. */
export function ShortList<Item>(
  props: Pick<ListProps<Item>, 'keyOf' | 'row' | 'header' | 'footer'> & { items: readonly Item[] },
) {
  const { items, keyOf, row, header, footer } = props;
  if (items.length > SHORT_ROWS) return <List {...props} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode={KEYBOARD_DISMISS}>
      {header}
      {items.map((item) => (
        <Fragment key={keyOf(item)}>{row(item)}</Fragment>
      ))}
      {footer}
    </ScrollView>
  );
}

export interface Paged<Item> extends Loadable<Item[]> {
  loadMore(): void;
  isLoadingMore: boolean;
}

/** A list from the server, with its loading, error and empty states, that fetches the next page near its end. */
export function PagedList<Item>({ from, ...props }: ListProps<Item> & { from: Paged<Item>; empty: ReactElement }) {
  return (
    <Loaded from={from}>
      {(items) => (
        <List items={items} onEndReached={from.loadMore} footer={from.isLoadingMore ? <Loading /> : null} {...props} />
      )}
    </Loaded>
  );
}
