import type { Fix } from '../fix/fix';
import { NAUTICAL_MILE_M } from '../units/measures';
import { extendLine, NO_LINE, type TrackLine } from './line';
import { stepOdometer, stopOdometer, ZERO_ODOMETER, type Odometer, type Tally } from './odometer';
import type { Track } from './track';

/** Five minutes of fixes are thinned at a time. */
const TAIL_FIXES = 60;

/** `tail` holds the believed fixes that are not in `line` yet. */
export type Recording = { track: Track; odometer: Odometer; line: TrackLine; tail: readonly Fix[] };
export type RecordingStep = { recording: Recording; believed: readonly Fix[] };

export const newRecording = (id: string, name: string, startedAt: number): Recording => ({
  track: { id, name, startedAt, endedAt: null, distanceNm: 0, state: 'recording' },
  odometer: ZERO_ODOMETER,
  line: NO_LINE,
  tail: [],
});

function advance(before: Recording, { odometer, believed }: Tally, foldAt: number): RecordingStep {
  const tail = [...before.tail, ...believed];
  const drawn = tail.length >= foldAt ? { line: extendLine(before.line, tail), tail: [] } : { tail };
  const track = { ...before.track, distanceNm: odometer.distanceM / NAUTICAL_MILE_M };
  return { recording: { ...before, ...drawn, track, odometer }, believed };
}

/** Null for a fix that changes nothing. */
export function recordFix(before: Recording, fix: Fix): RecordingStep | null {
  const tally = stepOdometer(before.odometer, fix);
  return tally.odometer === before.odometer ? null : advance(before, tally, TAIL_FIXES);
}

export function endRecording(before: Recording, endedAt: number): RecordingStep {
  const track: Track = { ...before.track, endedAt, state: 'saved' };
  return advance({ ...before, track }, stopOdometer(before.odometer), 0);
}
