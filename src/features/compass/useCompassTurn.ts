import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { wrapSigned } from '../../lib/geo/sphere';
import type { Heading } from '../../lib/mob/heading';
import { watchHeading } from '../../services/device/compass';
import { useFixSupply } from '../../store/position';

/** Long enough to smooth Android's raw heading. */
const TURN_MS = 300;

/** The bearing that is at the top of the compass, and what it is taken from. Turning draws no React frame. */
export function useCompassTurn(cogDeg: number | null) {
  const upDeg = useSharedValue(0);
  const targetDeg = useRef(0);
  const [north, setNorth] = useState<Heading['north']>();
  const access = useFixSupply((supply) => supply.access);
  // The heading is that of the phone's top edge, which is not the top of a screen turned sideways.
  const { width, height } = useWindowDimensions();
  const upright = height >= width;

  const turnTo = useCallback(
    (deg: number) => {
      targetDeg.current += wrapSigned(deg - targetDeg.current);
      upDeg.set(withTiming(targetDeg.current, { duration: TURN_MS }));
    },
    [upDeg],
  );

  // Without location the system's heading stays silent, so it is asked again when access changes.
  useEffect(() => {
    if (!upright) return;
    const stop = watchHeading((heading) => {
      setNorth(heading?.north);
      if (heading) turnTo(heading.deg);
    });
    return () => {
      stop();
      setNorth(undefined);
    };
  }, [access, upright, turnTo]);

  useEffect(() => {
    if (!north) turnTo(cogDeg ?? 0);
  }, [north, cogDeg, turnTo]);

  return { upDeg, reference: north ?? (cogDeg === null ? 'north' : 'course') } as const;
}
