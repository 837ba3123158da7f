import pTimeout from 'p-timeout';

/** Runs jobs one at a time, in order. One that fails, or hangs past the limit, does not hold up the next. */
export function createQueue(limitMs: number) {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const done = tail.then(() => pTimeout(job(), { milliseconds: limitMs }));
    tail = done.catch(() => {});
    return done;
  };
}
