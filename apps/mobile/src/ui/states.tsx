import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS, SIZE, space, useColors } from './theme';

export function Loading() {
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label="Loading" color={useColors().accent} />
    </View>
  );
}

interface EmptyProps {
  icon: IconShape;
  title: string;
  hint?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: EmptyProps) {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.emblem}>
        <Icon of={icon} ink="accent" size="large" />
      </View>
      <View style={styles.words}>
        <Text type="title" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text ink="muted" align="center">
            {hint}
          </Text>
        )}
      </View>
      {!!children && <View style={styles.words}>{children}</View>}
    </View>
  );
}

/** What a query looks like from a screen. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): unknown;
}

/** Shows the data once there is any, and until then that it is loading or why it is not. */
export function Loaded<Data>({ from, children }: { from: Loadable<Data>; children: (data: Data) => ReactNode }) {
  if (from.data !== undefined) return children(from.data);
  if (!from.error) return <Loading />;
  return (
    <Empty icon={CloudAlert} title="This could not be loaded" hint={from.error.message}>
      <Button label="Retry" kind="secondary" busy={from.isFetching} onPress={from.refetch} />
    </Empty>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space(4), padding: space(6) },
  emblem: { padding: space(4), borderRadius: RADIUS, backgroundColor: colors.accentFill },
  words: { width: '100%', maxWidth: SIZE.tile * 2, gap: space(2) },
}));
