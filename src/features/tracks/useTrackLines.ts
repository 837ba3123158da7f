import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import type { LatLon } from '../../lib/geo/sphere';
import { runsAfter } from '../../lib/tracks/line';
import type { Line } from '../../map/scene';
import { readDrawnTrack } from '../../services/db/tracks';
import { useRecorder } from '../../store/tracks';

const linesOf = (name: string, ink: Line['ink'], runs: readonly (readonly LatLon[])[] = []): Line[] =>
  runs.map((points, i) => ({ id: `${name} ${i}`, points, ink, widthDp: 3 }));

/** From its stored line, never from its points. */
export function useSavedTrack(id: string | null) {
  const drawn = useRecords('tracks', readDrawnTrack, id);
  return useMemo(
    () => drawn && { track: drawn.track, lines: linesOf('track', 'caution', drawn.line.runs) },
    [drawn],
  );
}

/** Only the last few minutes change with each fix. */
export function useRecordingLines(): Line[] {
  const line = useRecorder(({ recording }) => recording?.line);
  const tail = useRecorder(({ recording }) => recording?.tail);
  const settled = useMemo(() => linesOf('recording', 'accent', line?.runs), [line]);
  return useMemo(
    () => [...settled, ...linesOf('tail', 'accent', line && tail && runsAfter(line, tail))],
    [settled, line, tail],
  );
}
