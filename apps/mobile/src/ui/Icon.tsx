import type { LucideIcon } from 'lucide-react-native';
import { SIZE, useColors, type Ink } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would put all of them in the bundle. */
export type IconShape = LucideIcon;

export function Icon({
  of: Shape,
  ink = 'muted',
  size = 'regular',
}: {
  of: IconShape;
  ink?: Ink;
  size?: keyof typeof SIZE.icon;
}) {
  return <Shape color={useColors()[ink]} size={SIZE.icon[size]} aria-hidden style={{ flexShrink: 0 }} />;
}
