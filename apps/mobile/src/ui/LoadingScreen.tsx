import type { Href } from 'expo-router';
import { Screen } from './Screen';
import { Loaded, type Loadable } from './states';

/** Stands in for a screen that cannot be drawn without its data, until that comes or fails. */
export function LoadingScreen({ title, back, from }: { title: string; back: Href; from: Loadable<unknown> }) {
  return (
    <Screen title={title} back={back}>
      <Loaded from={from}>{() => null}</Loaded>
    </Screen>
  );
}
