/** Things in time order, cut into runs wherever more than `gapMs` lies between two. */
export function cutAtGaps<Timed extends { t: number }>(items: readonly Timed[], gapMs: number): Timed[][] {
  const starts = items.flatMap(({ t }, i) => (t - (items[i - 1]?.t ?? -Infinity) > gapMs ? [i] : []));
  return starts.map((start, i) => items.slice(start, starts[i + 1]));
}
