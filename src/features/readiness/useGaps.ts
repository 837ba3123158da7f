import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { create } from 'zustand';
import { useAnchor } from '../../store/anchor';

const useNoted = create<{ untilT: number | null }>(() => ({ untilT: null }));

const lengthMs = (gap: { t: number; untilT: number }) => gap.untilT - gap.t;

/** The time that this watch has gone unwatched, or null. It is `news` until the skipper has noted it. */
export function useGaps() {
  const gaps = useAnchor((anchor) => anchor.events).filter((event) => event.kind === 'gap');
  const notedT = useNoted((noted) => noted.untilT);
  const longest = maxBy(gaps, lengthMs);
  const untilT = gaps.at(-1)?.untilT ?? null;
  if (!longest) return null;
  const note = () => useNoted.setState({ untilT });
  return { count: gaps.length, totalMs: sumBy(gaps, lengthMs), longest, news: untilT !== notedT, note };
}
