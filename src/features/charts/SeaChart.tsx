import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ChartEvents, Framing, Scene } from '../../map/scene';

type Props = ChartEvents & {
  /** Drawn over the skipper's own layers. */
  scene: Scene;
  /** Null while there is nothing to show yet. */
  framing: Framing | null;
  /** A picture with no controls or gestures, always on our own plot: for the alarm. */
  still?: boolean;
};

/** Fills its parent. Its children, such as status chips, stack at the top left. */
export function SeaChart({ children }: PropsWithChildren<Props>) {
  return <View style={{ flex: 1 }}>{children}</View>;
}
