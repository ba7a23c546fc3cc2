import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InDetailPane } from './Screen';
import { makeStyles, SIZE, space, useIsWide } from './theme';

/** Opens a row beside its list on a wide screen, and as its own screen on a phone. Either way it has a URL. */
export function useOpenRow(hrefOf: (id: string) => Href) {
  const isWide = useIsWide();
  const { open } = useLocalSearchParams<{ open?: string }>();
  return {
    openId: (isWide && open) || undefined,
    open: (id: string) => (isWide ? router.setParams({ open: id }) : router.push(hrefOf(id))),
  };
}

interface ListDetailProps {
  children: ReactNode;
  /** The open row's screen, if one is open. */
  detail: ReactNode;
  placeholder: ReactNode;
}

export function ListDetail({ children, detail, placeholder }: ListDetailProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.list : styles.rest}>{children}</View>
      {isWide && (
        <View style={styles.rest}>
          {!detail && <View style={styles.emptyBand} />}
          <InDetailPane value>{detail || placeholder}</InDetailPane>
        </View>
      )}
    </View>
  );
}

/** Work on the left, and what it adds up to on the right. */
export function WithSidePane({ children, pane }: { children: ReactNode; pane: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.rest}>{children}</View>
      {!!pane && <View style={styles.side}>{pane}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  list: { width: '45%', maxWidth: SIZE.pane, borderRightWidth: 1, borderColor: colors.rule },
  side: {
    width: '50%',
    maxWidth: SIZE.pane,
    borderLeftWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  rest: { flex: 1, minWidth: 0 },
  emptyBand: { height: space(15), backgroundColor: colors.band },
}));
