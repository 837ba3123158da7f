import type { Fix } from '../lib/fix/fix';

export type FixSource = 'task' | 'screen' | 'practice';

/** Something that must go on with no screen mounted, and in a runtime that may last for one fix. */
export type Duty = {
  /** Reads its stored state. Called once in each runtime, before anything else. */
  restore: () => Promise<void>;
  /** While any duty says yes, the one location task runs. Call `refreshFixSupply` when the answer changes. */
  wantsFixes?: () => boolean;
  /** Each sampled fix, weak ones too, in order. It may be late: see `isFresh`. */
  onFix?: (fix: Fix, source: FixSource) => Promise<void>;
  /** Gets each fix at once, without waiting for its last to finish; and storage counts as unread until it is restored. */
  vital?: boolean;
  /** At launch and on each return to the foreground. */
  onReturn?: () => Promise<void>;
};

/** Filled by `startUp.ts`, so that the duties and the fix pipeline need not import each other. */
export const duties: Duty[] = [];
