import pTimeout from 'p-timeout';

const LAST_CHANCE_MS = 500;

/** Rejects if `work` hangs. A suspended process wakes with every timer overdue, so the last moment counts afresh. */
export const within = <Result>(limitMs: number, work: Promise<Result>): Promise<Result> =>
  pTimeout(work, {
    milliseconds: limitMs - LAST_CHANCE_MS,
    fallback: () => pTimeout(work, { milliseconds: LAST_CHANCE_MS, message: `No answer in ${limitMs} ms` }),
  });

/** Runs jobs one at a time, in order. One that fails, or hangs past the limit, does not hold up the next. */
export function createQueue(limitMs: number) {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const done = tail.then(() => within(limitMs, job()));
    tail = done.catch(() => {});
    return done;
  };
}
