import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row } from './layout';
import { PagedList, type Paged } from './List';
import { Badge } from './Pill';
import { Text } from './Text';
import { inkOf, makeStyles, RADIUS, SIZE, space, type Tone } from './theme';
import { Touch } from './Touch';

interface GridProps<Item> {
  from: Paged<Item>;
  keyOf(item: Item): string;
  tile(item: Item): ReactElement;
  empty: ReactElement;
}

/** As many columns of tiles as there is room for. */
export function Grid<Item>({ tile, ...list }: GridProps<Item>) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, SIZE.column));
  const columns = Math.max(1, Math.floor(width / (SIZE.tile * window.fontScale)));
  return (
    <View style={styles.grid} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <PagedList
        key={columns}
        {...list}
        columns={columns}
        row={(item) => <View style={styles.cell}>{tile(item)}</View>}
      />
    </View>
  );
}

interface TileProps {
  onPress(): unknown;
  /** How many are picked. It is drawn over the tile, so that a tap never moves the grid. */
  picked?: number;
  children: ReactNode;
}

export function Tile({ onPress, picked = 0, children }: TileProps) {
  const styles = useStyles();
  return (
    <Touch onPress={() => onPress()} style={[styles.tile, picked > 0 && styles.selected]}>
      {children}
      {picked > 0 && (
        <View role="img" aria-label={`${picked} picked`} style={styles.picked}>
          <Badge count={picked} upTo={9999} />
        </View>
      )}
    </Touch>
  );
}

interface CountTileProps {
  label: string;
  count: string;
  icon: IconShape;
  /** Set where the count calls for attention. */
  tone?: Tone | undefined;
  onPress(): unknown;
}

export function CountTile({ label, count, icon, tone, onPress }: CountTileProps) {
  return (
    <View style={useStyles().share}>
      <Tile onPress={onPress}>
        <Row justify="space-between" gap={1} wrap>
          <Text type="title" ink={tone ? inkOf(tone) : 'text'} figure>
            {count}
          </Text>
          <Icon of={icon} ink={inkOf(tone ?? 'neutral')} size="small" />
        </Row>
        <Text type="caption" ink="muted">
          {label}
        </Text>
      </Tile>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flex: 1, paddingHorizontal: space(2), paddingTop: space(2) },
  cell: { flexGrow: 1, padding: space(1) },
  share: { flexGrow: 1, flexBasis: space(24) },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space(2),
    padding: space(3),
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  picked: { position: 'absolute', top: space(1), left: space(1) },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
