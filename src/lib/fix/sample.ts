import { FIX_INTERVAL_MS, FRESH_MS, isFix, isUsable, type Fix, type Report } from './fix';

/** Without slack, a gap of 4.98 s would become one of 10 s. */
const LEAST_GAP_MS = 0.9 * FIX_INTERVAL_MS;

type Sampler = { lastT: number; usableT: number };
export const FRESH_SAMPLER: Sampler = { lastT: -Infinity, usableT: -Infinity };

/** Thins a batch to one fix in 5 s, oldest first. A weak fix never takes a usable one's turn. */
export function sampleFixes(
  sampler: Sampler,
  reports: readonly Report[],
): { sampler: Sampler; fixes: Fix[] } {
  let { lastT, usableT } = sampler;
  const fixes: Fix[] = [];
  for (const fix of reports.filter(isFix).sort((a, b) => a.t - b.t)) {
    if (fix.t <= lastT || fix.t - (isUsable(fix) ? usableT : lastT) < LEAST_GAP_MS) continue;
    lastT = fix.t;
    if (isUsable(fix)) usableT = fix.t;
    fixes.push(fix);
  }
  return { sampler: { lastT, usableT }, fixes };
}

/** A report dated a little ahead is taken as of now. One far ahead is dropped: it would block those after it. */
export const notAfter = (now: number, reports: readonly Report[]): Report[] =>
  reports.filter(({ t }) => t <= now + FRESH_MS).map((report) => ({ ...report, t: Math.min(report.t, now) }));
