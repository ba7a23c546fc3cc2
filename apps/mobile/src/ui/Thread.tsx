import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Paged } from './List';
import { Loaded } from './states';
import { makeStyles, RADIUS, space } from './theme';

interface ThreadProps<Item> {
  /** Newest first. */
  from: Paged<Item>;
  row(item: Item): ReactElement;
  empty: ReactElement;
}

/** A list that starts at its foot, and fetches older pages toward its head. */
export function Thread<Item extends { id: string }>({ from, row, empty }: ThreadProps<Item>) {
  const styles = useStyles();
  return (
    <Loaded from={from}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlatList
            inverted
            data={items}
            renderItem={({ item }) => row(item)}
            onEndReached={from.loadMore}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.thread}
          />
        )
      }
    </Loaded>
  );
}

export function Bubble({ side, children }: { side: 'theirs' | 'ours' | 'automatic'; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[side]]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  thread: { padding: space(3) },
  bubble: {
    maxWidth: '85%',
    gap: space(1),
    marginVertical: space(1),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderRadius: RADIUS * 2,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.surface, borderBottomLeftRadius: 2 },
  ours: { alignSelf: 'flex-end', backgroundColor: colors.accentFill, borderBottomRightRadius: 2 },
  automatic: { alignSelf: 'flex-end', borderStyle: 'dashed', borderColor: colors.outline, borderBottomRightRadius: 2 },
}));
