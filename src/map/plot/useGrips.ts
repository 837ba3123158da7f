import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { fromWorld, toWorld } from '../../lib/tiles/mercator';
import type { RendererProps } from '../renderer';
import type { Scene } from '../scene';
import type { Grip } from './fingers';

/** A dropped marker waits this long for the scene to move it, and then goes where the scene says. */
const AWAIT_SCENE_MS = 250;

export function useGrips(markers: Scene['markers'], onMarkerDragEnd: RendererProps['onMarkerDragEnd']) {
  const grips = useSharedValue<readonly Grip[]>([]);
  const held = useSharedValue<Grip | null>(null);
  const letGo = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    grips.set(
      (markers ?? []).filter(({ draggable }) => draggable).map(({ id, at }) => ({ id, ...toWorld(at) })),
    );
  }, [grips, markers]);
  useEffect(() => () => clearTimeout(letGo.current), []);

  const onDrop = useLatestCallback((grip: Grip) => {
    onMarkerDragEnd(grip.id, fromWorld(grip));
    clearTimeout(letGo.current);
    letGo.current = setTimeout(() => held.set(null), AWAIT_SCENE_MS);
  });

  return { grips, held, onDrop };
}
