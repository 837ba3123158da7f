import type { PressureReading } from './reading';
import { presentFall, type Fall } from './storm';
import { changeIn3h, TENDENCY_MS } from './tendency';

/** What the readings say, worked out whenever they change, so that a restart need read nothing else. */
export type Outlook = {
  latest: PressureReading | null;
  changeHpa: number | null;
  fall: Fall | null;
  /** The last reading that a warning has covered. A fall that had begun by then is not announced again. */
  warnedT: number | null;
};

export const NO_OUTLOOK: Outlook = { latest: null, changeHpa: null, fall: null, warnedT: null };

/** After 3 h, none of what a reading looked back on is the last 3 h any more. */
const stillTells = (t: number, now: number) => Math.abs(now - t) <= TENDENCY_MS;

export const warningAt = ({ fall }: Pick<Outlook, 'fall'>, now: number) =>
  fall && stillTells(fall.toT, now) ? fall : null;

export const changeAt = ({ latest, changeHpa }: Outlook, now: number) =>
  latest && stillTells(latest.t, now) ? changeHpa : null;

/** `readings` are oldest first. `announce` is a fall that the skipper has not yet been told of. */
export function reviewReadings(
  { warnedT }: Outlook,
  readings: readonly PressureReading[],
  stormDropHpa: number,
  now: number,
): { outlook: Outlook; announce: Fall | null } {
  const latest = readings.at(-1) ?? null;
  const fall = presentFall(readings, stormDropHpa);
  const warning = warningAt({ fall }, now);
  // A time still to come means that the clock has been put back.
  const told = !!warning && warnedT !== null && warnedT >= warning.sinceT && warnedT <= now;
  return {
    outlook: {
      latest,
      changeHpa: latest && changeIn3h(latest, readings),
      fall,
      warnedT: warning?.toT ?? warnedT,
    },
    announce: told ? null : warning,
  };
}
