import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SIZE, space } from './theme';

/** Frames the camera's picture, with a window to aim by. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label="Camera" style={styles.frame}>
      {children}
      <View style={styles.window} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { height: SIZE.viewfinder, overflow: 'hidden', backgroundColor: colors.band },
  window: {
    position: 'absolute',
    top: space(6),
    bottom: space(6),
    width: SIZE.tile * 1.75,
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: colors.accentFill,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
}));
